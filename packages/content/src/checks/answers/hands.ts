import * as engine from "@tenace/bridge-engine";
import type { AssertionOf } from "../../assertionSchema";
import type { ChoiceItem } from "../../schema";
import { getShownCards, getShownLengths } from "./itemFields";
import { findUniqueMatch, findUniqueMaximum } from "./selection";

function formatSuit(suit: engine.Suit): string {
  return `${engine.SUIT_NAMES[suit]}s`;
}

export function findHighestCard(cards: engine.Hand): string {
  return engine.formatCard(findUniqueMaximum(cards, engine.getRankValue));
}

export function findLowestCard(cards: engine.Hand): string {
  return engine.formatCard(findUniqueMaximum(cards, (card) => -engine.getRankValue(card)));
}

export function findHighestUnplayedCard(playedCards: engine.Hand, suit: engine.Suit): string {
  return findHighestCard(
    engine.getSuitCards(engine.DECK, suit).filter((card) => !playedCards.includes(card)),
  );
}

export function findHonorCard(cards: engine.Hand): string {
  return engine.formatCard(findUniqueMatch(cards, engine.isHonor));
}

export function findLongestSuit(
  item: ChoiceItem,
  suits: readonly engine.Suit[] = engine.SUITS,
): string {
  return formatSuit(findUniqueMaximum(suits, (suit) => getShownLengths(item)[suit]));
}

export function findStrongestSuit(item: ChoiceItem): string {
  return formatSuit(
    findUniqueMaximum(engine.SUITS, (suit) =>
      engine.countHighCardPoints(getShownCards(item, suit)),
    ),
  );
}

export function findSuitOfLength(item: ChoiceItem, length: number): string {
  return formatSuit(
    findUniqueMatch(engine.SUITS, (suit) => getShownLengths(item)[suit] === length),
  );
}

export function findFitSuit(item: ChoiceItem, partnerLengths: Partial<engine.SuitLengths>): string {
  const fitSuits = engine.listFitSuits(getShownLengths(item), partnerLengths);
  return formatSuit(findUniqueMatch(engine.SUITS, (suit) => fitSuits.includes(suit)));
}

export function describePointsAndBalance(item: ChoiceItem): string {
  const { points, lengths } = engine.getHandMetrics(getShownCards(item));
  return `${points} points, ${engine.isBalanced(lengths) ? "balanced" : "unbalanced"}`;
}

/** Counts the cards of `suit`, or the high-card points when `suit` is undefined. */
function countLengthOrPoints(cards: engine.Hand, suit: engine.Suit | undefined): number {
  return suit ? engine.getSuitCards(cards, suit).length : engine.countHighCardPoints(cards);
}

export function calculateCombinedCount(
  item: ChoiceItem,
  { suit, partnerCount }: AssertionOf<"combinedCount">,
): number {
  return countLengthOrPoints(getShownCards(item), suit) + partnerCount;
}

export function calculateRemainingCount(
  item: ChoiceItem,
  { suit, statedCounts = [], total }: AssertionOf<"remainingCount">,
): number {
  const shownCount = countLengthOrPoints(getShownCards(item), suit);
  const statedCount = statedCounts.reduce((sum, count) => sum + count, 0);
  return (total ?? countLengthOrPoints(engine.DECK, suit)) - shownCount - statedCount;
}
