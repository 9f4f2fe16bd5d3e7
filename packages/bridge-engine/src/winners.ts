import { type Card, DECK, getSuitCards, SUITS, type Suit } from "./cards";
import type { Hand } from "./hands";

/**
 * Counts the tricks that a partnership can take in `suit` without losing the lead, on any break.
 * Entries and ruffs are ignored. `playedCards` are no longer held by anyone.
 */
export function countSuitWinners(
  hands: readonly [Hand, Hand],
  suit: Suit,
  playedCards: readonly Card[] = [],
): number {
  const heldCards = hands.flat();
  const remainingCards = getSuitCards(DECK, suit).filter((card) => !playedCards.includes(card));
  const opposingCards = remainingCards.filter((card) => !heldCards.includes(card));
  const longerLength = Math.max(...hands.map((hand) => getSuitCards(hand, suit).length));
  const [highestOpposingCard] = opposingCards;
  if (!highestOpposingCard) return longerLength;

  const topCardCount = remainingCards.indexOf(highestOpposingCard);
  const canExhaustOpponents = topCardCount >= opposingCards.length;
  return canExhaustOpponents ? longerLength : Math.min(topCardCount, longerLength);
}

export function countSureWinners(
  hands: readonly [Hand, Hand],
  playedCards: readonly Card[] = [],
): number {
  return SUITS.reduce((total, suit) => total + countSuitWinners(hands, suit, playedCards), 0);
}
