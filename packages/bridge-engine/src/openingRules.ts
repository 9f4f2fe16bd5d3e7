import { getHandMetrics, type HandMetrics, hasFiveCardMajor, isNotrumpShape } from "./evaluation";
import { formatHand, HAND_SIZE, type Hand } from "./hands";

export const OPENING_CALLS = ["Pass", "1C", "1D", "1H", "1S", "1NT"] as const;
export type OpeningCall = (typeof OPENING_CALLS)[number];

/** Stored progress refers to these ids, so they never change. */
export const OPENING_RULE_IDS = [
  "too-few-points",
  "balanced-notrump",
  "five-card-major",
  "two-long-majors",
  "longer-minor",
  "three-card-minors",
  "equal-long-minors",
] as const;
export type OpeningRuleId = (typeof OPENING_RULE_IDS)[number];

export const OPENING_RULE_NAMES: Record<OpeningRuleId, string> = {
  "too-few-points": "pass under 12",
  "balanced-notrump": "15–17 balanced",
  "five-card-major": "five-card major",
  "two-long-majors": "two long majors",
  "longer-minor": "longer minor",
  "three-card-minors": "3-3 minors",
  "equal-long-minors": "equal long minors",
};

export const MIN_OPENING_POINTS = 12;
export const MAX_OPENING_POINTS = 21;

export interface OpeningBid {
  readonly call: OpeningCall;
  readonly ruleId: OpeningRuleId;
}

export function parseOpeningCall(text: string): OpeningCall {
  const call = OPENING_CALLS.find((openingCall) => openingCall === text);
  if (!call) throw new Error(`Expected one of ${OPENING_CALLS.join(", ")}; received "${text}"`);
  return call;
}

export function isInNotrumpRange(points: number): boolean {
  return points >= 15 && points <= 17;
}

/** Throws above 21 points, where none of the six calls is right. */
export function applyOpeningRules({ points, lengths }: HandMetrics): OpeningBid {
  if (points > MAX_OPENING_POINTS) {
    throw new Error(`The opening rules cover 0 to ${MAX_OPENING_POINTS} HCP; received ${points}`);
  }
  if (points < MIN_OPENING_POINTS) return { call: "Pass", ruleId: "too-few-points" };
  if (isInNotrumpRange(points) && isNotrumpShape(lengths)) {
    return { call: "1NT", ruleId: "balanced-notrump" };
  }
  if (hasFiveCardMajor(lengths)) {
    return {
      call: lengths.S >= lengths.H ? "1S" : "1H",
      ruleId: lengths.S >= 5 && lengths.H >= 5 ? "two-long-majors" : "five-card-major",
    };
  }
  if (lengths.D !== lengths.C) {
    return { call: lengths.D > lengths.C ? "1D" : "1C", ruleId: "longer-minor" };
  }
  return lengths.C === 3
    ? { call: "1C", ruleId: "three-card-minors" }
    : { call: "1D", ruleId: "equal-long-minors" };
}

export function getOpeningBid(hand: Hand): OpeningBid {
  if (hand.length !== HAND_SIZE) {
    throw new Error(`Hand "${formatHand(hand)}" has ${hand.length} cards; expected ${HAND_SIZE}`);
  }
  return applyOpeningRules(getHandMetrics(hand));
}
