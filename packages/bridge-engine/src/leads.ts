import { type Card, getRank, getRankValue, getSuitCards, isHonor, type Suit } from "./cards";
import { formatHand, type Hand } from "./hands";

function getRankGap(higherCard: Card, lowerCard: Card): number {
  return getRankValue(higherCard) - getRankValue(lowerCard);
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

  const hasTouchingTopCards = isHonor(first) && getRankGap(first, second) === 1;
  const isSolidOrBrokenSequence = hasTouchingTopCards && getRankGap(second, third) <= 2;
  if (isSolidOrBrokenSequence) return topCard;

  const hasTouchingHonors = hasTouchingTopCards && isHonor(second);
  if (trump !== null && (hasTouchingHonors || getRank(first) === "A")) return topCard;

  const isInteriorSequence = isHonor(second) && getRankGap(second, third) === 1;
  if (isInteriorSequence) return second;

  return fourth ?? (isHonor(first) ? third : null);
}
