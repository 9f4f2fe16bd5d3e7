import { type Card, getRank, getRankValue, getSuitCards, isHonor, type Suit } from "./cards";
import { formatHand, type Hand } from "./hands";

function getRankGap(higherCard: Card, lowerCard: Card): number {
  return getRankValue(higherCard) - getRankValue(lowerCard);
}

function startsSequence(card: Card, nextCard: Card): boolean {
  return isHonor(card) && getRankGap(card, nextCard) === 1;
}

/**
 * Returns the standard opening lead from the `suit` holding of `hand`. Returns null where
 * teachers differ: an honor from ace-king, and three small cards.
 */
export function getStandardLead(hand: Hand, suit: Suit, trump: Suit | null): Card | null {
  const [first, second, third, fourth] = getSuitCards(hand, suit);
  if (!first) throw new Error(`Hand "${formatHand(hand)}" has no card in suit ${suit}`);
  if (!second) return first;

  const hasAceKing = getRank(second) === "K";
  const topCard = hasAceKing ? null : first;
  if (!third) return topCard;

  const hasTouchingTopCards = startsSequence(first, second);
  const isSolidOrBrokenSequence = hasTouchingTopCards && getRankGap(second, third) <= 2;
  if (isSolidOrBrokenSequence || (hasTouchingTopCards && !fourth)) return topCard;

  const hasTouchingHonors = hasTouchingTopCards && isHonor(second);
  if (trump !== null && (hasTouchingHonors || getRank(first) === "A")) return topCard;

  // An interior sequence starts at the second card (KJT) or the third (AQT9).
  if (startsSequence(second, third)) return second;
  if (fourth && startsSequence(third, fourth)) return third;

  return fourth ?? (isHonor(first) ? third : null);
}
