import fc from "fast-check";
import { ALL_SUIT_LENGTHS, openingHandArbitrary, PROPERTY_OPTIONS } from "../test/arbitraries";
import { getHandMetrics, type HandMetrics } from "./evaluation";
import { parseHand, parsePartialHand } from "./hands";
import {
  applyOpeningRules,
  getOpeningBid,
  OPENING_CALLS,
  type OpeningCall,
  parseOpeningCall,
} from "./openingRules";

/** A reference model that states each call's requirements on their own, with no rule order. */
function listQualifyingCalls({ points, lengths: { S, H, D, C } }: HandMetrics): OpeningCall[] {
  const doubletonCount = [S, H, D, C].filter((length) => length === 2).length;
  const hasShortMajors = S <= 4 && H <= 4;
  const isBalanced = Math.min(S, H, D, C) >= 2 && doubletonCount <= 1;
  const isNotrump = points >= 15 && points <= 17 && isBalanced && hasShortMajors;
  const opensSuit = points >= 12 && !isNotrump;
  const requirements: Record<OpeningCall, boolean> = {
    Pass: points <= 11,
    "1C": opensSuit && hasShortMajors && (C > D || (C === 3 && D === 3)),
    "1D": opensSuit && hasShortMajors && (D > C || (D === C && D >= 4)),
    "1H": opensSuit && H >= 5 && H > S,
    "1S": opensSuit && S >= 5 && S >= H,
    "1NT": isNotrump,
  };
  return OPENING_CALLS.filter((call) => requirements[call]);
}

describe("getOpeningBid", () => {
  test.each([
    ["11 HCP", "S:AKJ52 H:K4 D:873 C:962", "Pass", "too-few-points"],
    ["12 HCP", "S:AKJ52 H:K4 D:J73 C:962", "1S", "five-card-major"],
    ["a balanced 14", "S:KQ7 H:A62 D:KQ83 C:954", "1D", "longer-minor"],
    ["a balanced 15", "S:KQ7 H:AJ2 D:KQ83 C:954", "1NT", "balanced-notrump"],
    ["a balanced 17", "S:KQ74 H:AJ62 D:KQ8 C:Q5", "1NT", "balanced-notrump"],
    ["a balanced 18", "S:KQ7 H:AJ2 D:KQ8 C:K954", "1C", "longer-minor"],
    ["a balanced 21", "S:AKQ H:AJ2 D:KJ8 C:K954", "1C", "longer-minor"],
    ["16 and 5-3-3-2 with a minor", "S:KQ7 H:A2 D:KQ832 C:Q54", "1NT", "balanced-notrump"],
    ["16 and 5-3-3-2 with a major", "S:KQ7 H:KQ832 D:A2 C:Q54", "1H", "five-card-major"],
    ["16 and 5-4-2-2", "S:KQ H:A2 D:KQ832 C:Q754", "1D", "longer-minor"],
    ["5-5 majors", "S:J8752 H:AKQ94 D:K3 C:6", "1S", "two-long-majors"],
    ["6-6 majors", "S:KJ8752 H:AKQ942 D:3 C:-", "1S", "two-long-majors"],
    ["five spades and six hearts", "S:AKQ52 H:KJ9742 D:3 C:6", "1H", "two-long-majors"],
    ["five hearts and five clubs", "S:4 H:Q9742 D:K3 C:AKJ65", "1H", "five-card-major"],
    ["a major and a longer minor", "S:Q9742 H:4 D:AKQJ65 C:K", "1S", "five-card-major"],
    ["4-4 majors and 3-2 minors", "S:KQ74 H:AJ62 D:K83 C:95", "1D", "longer-minor"],
    ["3-3 minors", "S:KQ74 H:J62 D:AK8 C:954", "1C", "three-card-minors"],
    ["4-4 minors", "S:KQ7 H:62 D:9854 C:AKJ3", "1D", "equal-long-minors"],
    ["5-5 minors", "S:K7 H:2 D:Q9854 C:AKJ63", "1D", "equal-long-minors"],
    ["6-6 minors", "S:7 H:- D:KQ9854 C:AKJ632", "1D", "equal-long-minors"],
  ])("with %s, %s calls %s", (_, hand, call, ruleId) => {
    expect(getOpeningBid(parseHand(hand))).toEqual({ call, ruleId });
  });

  test("returns the only call for which a hand qualifies", () => {
    fc.assert(
      fc.property(openingHandArbitrary, (hand) => {
        expect([getOpeningBid(hand).call]).toEqual(listQualifyingCalls(getHandMetrics(hand)));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("rejects 22 HCP and names the count", () => {
    expect(() => getOpeningBid(parseHand("S:AKQ H:AJ2 D:KQ8 C:K954"))).toThrow("received 22");
  });

  test("rejects a hand of 12 cards and names it", () => {
    const text = "S:AKJ52 H:K4 D:Q73 C:96";
    expect(() => getOpeningBid(parsePartialHand(text))).toThrow(`"${text}" has 12 cards`);
  });
});

test("every shape and point count has exactly one opening", () => {
  const profiles = ALL_SUIT_LENGTHS.flatMap((lengths) =>
    Array.from({ length: 22 }, (_, points) => ({ points, lengths })),
  );
  const mismatchedProfiles = profiles.filter(
    (metrics) => listQualifyingCalls(metrics).join() !== applyOpeningRules(metrics).call,
  );
  expect(profiles).toHaveLength(560 * 22);
  expect(mismatchedProfiles).toEqual([]);
});

describe("parseOpeningCall", () => {
  test.each(["Pass", "1C", "1D", "1H", "1S", "1NT"])("accepts %s", (text) => {
    expect(parseOpeningCall(text)).toBe(text);
  });

  test.each(["2C", "1♠", "pass"])("rejects %p and names it", (text) => {
    expect(() => parseOpeningCall(text)).toThrow(`received "${text}"`);
  });
});
