import {
  type Card,
  DECK,
  getRankValue,
  getSuit,
  getSuitCards,
  type Suit,
  sortCards,
} from "./cards";
import type { Hand } from "./hands";

/** Returns how many times declarer holds up an ace with `combinedLength` cards in the suit. */
export function applyRuleOf7(combinedLength: number): number {
  return Math.max(0, 7 - combinedLength);
}

/**
 * Returns how many cards above a fourth-best `lead` are in the one hand, besides the leader's,
 * that is not part of `visibleCards`.
 */
export function applyRuleOf11(lead: Card, visibleCards: readonly Card[]): number {
  const higherCards = getSuitCards(visibleCards, getSuit(lead)).filter(
    (card) => getRankValue(card) > getRankValue(lead),
  );
  return 11 - getRankValue(lead) - higherCards.length;
}

/**
 * Counts the tricks that a partnership takes by playing `suit` from the top, one high card a round,
 * when one opponent holds the `opposingLength` highest missing cards (by default, all of them).
 * Entries, blockages and finesses are ignored.
 */
export function countEstablishedTricks(
  hands: readonly [Hand, Hand],
  suit: Suit,
  opposingLength?: number,
): number {
  const heldCards = sortCards(getSuitCards(hands.flat(), suit));
  const opposingCards = getSuitCards(DECK, suit)
    .filter((card) => !heldCards.includes(card))
    .slice(0, opposingLength);
  const roundCount = Math.max(...hands.map((hand) => getSuitCards(hand, suit).length));
  const contestedCards = heldCards.slice(0, Math.min(roundCount, opposingCards.length));

  let loserCount = 0;
  for (const card of contestedCards) {
    // Each lost trick has used one of the opponent's top cards.
    const topOpposingCard = opposingCards[loserCount];
    if (topOpposingCard && getRankValue(topOpposingCard) > getRankValue(card)) loserCount += 1;
  }
  return roundCount - loserCount;
}
