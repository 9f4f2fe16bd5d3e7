import * as engine from "@tenace/bridge-engine";
import { getDiagramPosition } from "../../diagram";
import type { ChoiceItem } from "../../schema";
import { getFinalContract } from "./bidding";
import { getShownCards, requireField } from "./itemFields";
import { findUniqueMatch, findUniqueMaximum } from "./selection";

/** Returns the declaring side's hands, and the cards that nobody holds any longer. */
function getDeclaringSide(item: ChoiceItem): {
  hands: [engine.Hand, engine.Hand];
  playedCards: engine.Card[];
} {
  if (item.suitLayout) {
    const {
      suit,
      holdings: { N = "-", S = "-" },
    } = item.suitLayout;
    return { hands: [engine.parseHolding(suit, N), engine.parseHolding(suit, S)], playedCards: [] };
  }
  const diagram = requireField(item, "diagram");
  const { hands } = getDiagramPosition(diagram);
  const heldCards = Object.values(hands).flat();
  return {
    hands: [hands[diagram.declarer], hands[engine.getPartner(diagram.declarer)]],
    playedCards: engine.DECK.filter((card) => !heldCards.includes(card)),
  };
}

export function findTrickWinner(item: ChoiceItem): string {
  const trick = requireField(item, "trick");
  return engine.SEAT_NAMES[engine.getTrickWinner(trick, trick.trump)];
}

export function findWinningCard(item: ChoiceItem): string {
  const trick = requireField(item, "trick");
  return engine.formatCard(engine.getWinningCard(trick, trick.trump));
}

/** Returns "Any card", "Only the ♦6", or else the one option that is a legal card. */
export function describeLegalCards(item: ChoiceItem): string {
  const hand = getShownCards(item);
  const trick = requireField(item, "trick");
  // Only the hand of the seat to play affects legality, so every seat gets the shown hand.
  const position: engine.Position = {
    hands: engine.mapSeats(() => hand),
    trump: trick.trump,
    completedTricks: [],
    currentTrick: trick,
  };
  const legalCards = engine.getLegalCards(position).map(engine.formatCard);
  if (legalCards.length === hand.length) return "Any card";
  if (legalCards.length === 1) return `Only the ${legalCards[0]}`;
  return findUniqueMatch(item.options, (option) => legalCards.includes(option));
}

export function describeStandardLead(item: ChoiceItem, suit: engine.Suit): string {
  const trump = engine.getTrumpSuit(getFinalContract(item).contract);
  const lead = engine.getStandardLead(getShownCards(item), suit, trump);
  if (!lead) throw new Error(`Teachers differ on the lead from the holding in suit ${suit}`);
  return engine.formatCard(lead);
}

export function countSureWinners(item: ChoiceItem, suit?: engine.Suit): number {
  const { hands, playedCards } = getDeclaringSide(item);
  return suit
    ? engine.countSuitWinners(hands, suit, playedCards)
    : engine.countSureWinners(hands, playedCards);
}

export function countMissingCards(item: ChoiceItem, suit: engine.Suit): number {
  const { hands, playedCards } = getDeclaringSide(item);
  return engine.RANKS.length - engine.getSuitCards([...hands.flat(), ...playedCards], suit).length;
}

export function countEstablishedTricks(
  item: ChoiceItem,
  split?: readonly [number, number],
): number {
  const { suit } = requireField(item, "suitLayout");
  const missingCount = countMissingCards(item, suit);
  if (split && split[0] + split[1] !== missingCount) {
    throw new Error(`Expected a split of ${missingCount} cards; received ${split.join("-")}`);
  }
  return engine.countEstablishedTricks(
    getDeclaringSide(item).hands,
    suit,
    split && Math.max(...split),
  );
}

export function countHoldUps(item: ChoiceItem): number {
  const { suit } = requireField(item, "suitLayout");
  return engine.applyRuleOf7(engine.getSuitCards(getDeclaringSide(item).hands.flat(), suit).length);
}

/** North's only card in `item.suitLayout` is the fourth-best lead. */
export function countDeclarerCardsAboveLead(item: ChoiceItem): number {
  const { suit, holdings } = requireField(item, "suitLayout");
  const [lead, otherCard] = engine.parseHolding(suit, holdings.N ?? "-");
  if (!lead || otherCard) throw new Error(`Expected one card for N; received "${holdings.N}"`);
  return engine.applyRuleOf11(lead, getShownCards(item));
}

export function findLikeliestBreak(missingCount: number): string {
  const shorterLengths = Array.from(
    { length: Math.floor(missingCount / 2) + 1 },
    (_, length) => length,
  );
  const shorterLength = findUniqueMaximum(shorterLengths, (length) =>
    engine.calculateBreakProbability(missingCount - length, length),
  );
  return `${missingCount - shorterLength}-${shorterLength}`;
}
