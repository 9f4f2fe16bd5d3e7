import { formatCall } from "./auction";
import { isMajor, SUITS, type Suit } from "./cards";
import { formatShape, getHandMetrics, type HandMetrics, isBalanced } from "./evaluation";
import type { Hand } from "./hands";
import { describeCount, describeSuitLength } from "./names";
import {
  getOpeningBid,
  isInNotrumpRange,
  type OpeningBid,
  type OpeningCall,
  parseOpeningCall,
} from "./openingRules";

type SuitOpening = Exclude<OpeningCall, "Pass" | "1NT">;

function getBidSuit(call: SuitOpening): Suit {
  return call[1] as Suit;
}

function describeRule({ lengths }: HandMetrics, { call, ruleId }: OpeningBid): string {
  const bid = formatCall(call);
  switch (ruleId) {
    case "too-few-points":
      return "pass: it takes 12 to open";
    case "balanced-notrump":
      return "open 1NT, which shows a balanced 15 to 17 with no five-card major";
    case "five-card-major":
      return `open your ${describeCount(Math.max(lengths.S, lengths.H))}-card major, ${bid}`;
    case "two-long-majors":
      return lengths.S === lengths.H
        ? `open the higher of your two equally long majors, ${bid}`
        : `open the longer of your two majors, ${bid}`;
    case "longer-minor":
      return `open your longer minor, ${bid}, as you have no five-card major`;
    case "three-card-minors":
    case "equal-long-minors":
      return `open ${bid}: you have no five-card major and ${describeCount(lengths.C)} cards in each minor`;
  }
}

function explainWrongNotrump({ points, lengths }: HandMetrics): string {
  if (!isInNotrumpRange(points)) {
    return `1NT promises 15 to 17 points, so this hand is too ${points < 15 ? "weak" : "strong"} for it.`;
  }
  if (isBalanced(lengths)) return "You have the points for 1NT, but the major comes first.";
  const shortSuit = SUITS.find((suit) => lengths[suit] < 2);
  const shortness = shortSuit
    ? describeSuitLength(shortSuit, lengths[shortSuit])
    : "more than one two-card suit";
  return `1NT promises a balanced hand, and you have ${shortness}.`;
}

function explainWrongSuit(
  { lengths }: HandMetrics,
  chosenCall: SuitOpening,
  correctCall: OpeningCall,
): string {
  const bid = formatCall(chosenCall);
  const suit = getBidSuit(chosenCall);
  const holding = describeSuitLength(suit, lengths[suit]);

  if (correctCall === "Pass") return `${bid} would promise partner a stronger hand.`;
  if (isMajor(suit) && lengths[suit] < 5) {
    return `${bid} promises at least ${describeSuitLength(suit, 5)}, and you have ${holding}.`;
  }
  if (correctCall === "1NT") {
    return `${bid} could be anything from 12 to 21 points, and this hand has a more exact bid.`;
  }

  const correctSuit = getBidSuit(correctCall);
  const correctHolding = describeSuitLength(correctSuit, lengths[correctSuit]);
  if (isMajor(correctSuit) && !isMajor(suit)) {
    return `${bid} would hide your ${correctHolding}, and a long major comes first.`;
  }
  if (lengths[suit] < lengths[correctSuit]) {
    return `${bid} names the shorter suit: you have ${holding} and ${correctHolding}.`;
  }
  return isMajor(suit)
    ? `Your hearts are long enough for ${bid}, but they can wait for your next turn.`
    : `Your minors are the same length, and ${bid} is the choice with ${suit === "C" ? "three" : "four or more"} of each.`;
}

function explainWrongCall(
  metrics: HandMetrics,
  chosenCall: OpeningCall,
  correctCall: OpeningCall,
): string {
  if (chosenCall === "Pass") return "Pass only with under 12 points.";
  if (chosenCall === "1NT") return explainWrongNotrump(metrics);
  return explainWrongSuit(metrics, chosenCall, correctCall);
}

/** Returns learner-facing text that says why `chosenCall` is right or wrong for `hand`. */
export function explainOpeningBid(hand: Hand, chosenCall: OpeningCall): string {
  const metrics = getHandMetrics(hand);
  const opening = getOpeningBid(hand);
  const points = `${metrics.points} high-card point${metrics.points === 1 ? "" : "s"}`;
  const reason = `With ${points} and ${formatShape(metrics.lengths)} shape, ${describeRule(metrics, opening)}.`;
  if (parseOpeningCall(chosenCall) === opening.call) return reason;
  return `${explainWrongCall(metrics, chosenCall, opening.call)} ${reason}`;
}
