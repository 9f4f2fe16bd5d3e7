import { getRankValue, getSuitCards, isHonor, SUITS, type Suit } from "./cards";
import {
  getHandMetrics,
  getShape,
  type HandMetrics,
  hasFiveCardMajor,
  isBalanced,
} from "./evaluation";
import type { Hand } from "./hands";
import { describeSuitLength, SUIT_SYMBOLS } from "./names";
import { isInNotrumpRange, MIN_OPENING_POINTS } from "./openingRules";

/** A good suit has two of the top three honors, or three of the top five. */
function isGoodSuit(hand: Hand, suit: Suit): boolean {
  const honors = getSuitCards(hand, suit).filter(isHonor);
  return honors.length >= 3 || honors.filter((card) => getRankValue(card) >= 12).length >= 2;
}

function getWeakHandNote(hand: Hand, { points, lengths }: HandMetrics): string | null {
  const preemptSuit = SUITS.find((suit) => lengths[suit] >= 7);
  if (preemptSuit) {
    return `With ${describeSuitLength(preemptSuit, lengths[preemptSuit])} and few points, many partnerships consider a preempt at the three level or higher.`;
  }
  const [longestLength = 0, secondLength = 0] = getShape(lengths);
  if (points + longestLength + secondLength >= 20) {
    return "Many partnerships open this hand by the Rule of 20: its points and the lengths of its two longest suits add up to 20 or more.";
  }
  const sixCardSuit = SUITS.find((suit) => lengths[suit] === 6 && isGoodSuit(hand, suit));
  if (!sixCardSuit) return null;
  return sixCardSuit === "C"
    ? "With six good clubs and few points, some partnerships open 3♣, a preempt."
    : `With a good six-card suit, many partnerships open 2${SUIT_SYMBOLS[sixCardSuit]}, a weak two.`;
}

/** Returns learner-facing text where common practice differs from the beginner rules, else null. */
export function getPartnershipNote(hand: Hand): string | null {
  const metrics = getHandMetrics(hand);
  const { points, lengths } = metrics;
  if (points < MIN_OPENING_POINTS) return getWeakHandNote(hand, metrics);
  if (isBalanced(lengths) && (points === 20 || points === 21)) {
    return "With this shape and 20 or 21 points, most partnerships open 2NT.";
  }
  if (!hasFiveCardMajor(lengths)) return null;
  if (isBalanced(lengths) && isInNotrumpRange(points)) {
    return "Many partnerships open 1NT with this shape and strength, even with a five-card major.";
  }
  if (Math.max(lengths.D, lengths.C) > Math.max(lengths.S, lengths.H)) {
    return "Many partnerships open the longer minor first and show the major afterward.";
  }
  return null;
}
