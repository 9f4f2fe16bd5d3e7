import { type Card, getLegalCards, getSeatToPlay, OPENING_CALLS } from "@tenace/bridge-engine";
import { getDiagramPosition, type Item, type PlayItem } from "../src";

/** Returns every answer that a learner can give to `item`. */
export function listAnswers(item: Item): readonly string[] {
  if (item.kind === "mc") return item.options;
  return item.kind === "bid" ? OPENING_CALLS : getLegalCards(getDiagramPosition(item.diagram));
}

export function listIllegalCards({ diagram }: PlayItem): Card[] {
  const position = getDiagramPosition(diagram);
  const legalCards = getLegalCards(position);
  return position.hands[getSeatToPlay(position)].filter((card) => !legalCards.includes(card));
}
