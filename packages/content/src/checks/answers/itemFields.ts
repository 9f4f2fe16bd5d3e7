import * as engine from "@tenace/bridge-engine";
import type { ChoiceItem, SuitLayout } from "../../schema";

export function requireField<Field extends keyof ChoiceItem>(
  item: ChoiceItem,
  field: Field,
): NonNullable<ChoiceItem[Field]> {
  const value = item[field];
  if (!value) throw new Error(`Assertion "${item.assertion?.type}" needs the field "${field}"`);
  return value;
}

export function listLayoutCards({ suit, holdings }: SuitLayout): engine.Card[] {
  return Object.values(holdings).flatMap((ranks) => engine.parseHolding(suit, ranks));
}

function listIllustrationCards(item: ChoiceItem): readonly engine.Card[] {
  if (item.suitLayout) return listLayoutCards(item.suitLayout);
  return item.cards ?? engine.parseHand(requireField(item, "hand"));
}

export function getShownCards(item: ChoiceItem, suit?: engine.Suit): engine.Hand {
  const cards = engine.sortCards(listIllustrationCards(item));
  return suit ? engine.getSuitCards(cards, suit) : cards;
}

export function getShownLengths(item: ChoiceItem): engine.SuitLengths {
  return engine.getHandMetrics(getShownCards(item)).lengths;
}
