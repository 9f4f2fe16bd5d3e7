import fc from "fast-check";
import { openingHandArbitrary, PROPERTY_OPTIONS } from "../test/arbitraries";
import { type Hand, parseHand } from "./hands";
import { explainOpeningBid } from "./openingExplanations";
import { OPENING_CALLS, type OpeningCall } from "./openingRules";

function listExplanations(hand: Hand): string[] {
  return OPENING_CALLS.map((call) => explainOpeningBid(hand, call));
}

test("any hand has six distinct explanations", () => {
  fc.assert(
    fc.property(openingHandArbitrary, (hand) => {
      expect(new Set(listExplanations(hand)).size).toBe(6);
    }),
    PROPERTY_OPTIONS,
  );
});

test("no explanation contains file notation or a missing value", () => {
  fc.assert(
    fc.property(openingHandArbitrary, (hand) => {
      expect(listExplanations(hand).join(" ")).not.toMatch(/undefined|NaN|\b1[CDHS]\b/);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(OPENING_CALLS)("the explanation of %s names the HCP, the shape and the rule", (call) => {
  expect(explainOpeningBid(parseHand("S:AKJ52 H:K4 D:Q73 C:962"), call)).toMatch(
    /13 high-card points.*5-3-3-2.*five-card major, 1♠/,
  );
});

test.each([
  ["S:AKJ52 H:K4 D:873 C:962", "Pass", /pass.*12/],
  ["S:KQ7 H:AJ2 D:KQ83 C:954", "1NT", /balanced 15 to 17/],
  ["S:4 H:AKJ952 D:KQ3 C:962", "1H", /six-card major, 1♥/],
  ["S:J8752 H:AKQ94 D:K3 C:6", "1S", /higher.*majors, 1♠/],
  ["S:AKQ52 H:KJ9742 D:3 C:6", "1H", /longer.*majors, 1♥/],
  ["S:KQ7 H:A62 D:KQ83 C:954", "1D", /longer minor, 1♦/],
  ["S:KQ74 H:J62 D:AK8 C:954", "1C", /1♣.*three cards in each minor/],
  ["S:K7 H:2 D:Q9854 C:AKJ63", "1D", /1♦.*five cards in each minor/],
] as const)("with %s, the correct call %s is explained by its rule", (hand, call, rule) => {
  expect(explainOpeningBid(parseHand(hand), call)).toMatch(rule);
});

test.each([
  ["S:8643 H:AQ92 D:K5 C:AJ7", "Pass", /Pass only with under 12/],
  ["S:8643 H:AQ92 D:K5 C:AJ7", "1D", /^1♦.*two diamonds and three clubs/],
  ["S:8643 H:AQ92 D:K5 C:AJ7", "1H", /^1♥.*five hearts.*you have four hearts/],
  ["S:8643 H:AQ92 D:K5 C:AJ7", "1NT", /^1NT.*15 to 17.*too weak.*14 high-card points/],
  ["S:AKJ52 H:K4 D:873 C:962", "1S", /^1♠.*stronger hand/],
  ["S:KQ7 H:AJ2 D:KQ83 C:954", "1D", /^1♦.*more exact bid/],
  ["S:KQ74 H:2 D:KQ83 C:AQ54", "1NT", /^1NT.*balanced.*one heart/],
  ["S:KQ H:A2 D:KQ832 C:Q754", "1NT", /^1NT.*balanced.*more than one two-card suit/],
  ["S:Q9742 H:4 D:AKQJ65 C:K", "1D", /^1♦.*five spades.*major comes first/],
  ["S:AKQ52 H:KJ9742 D:3 C:6", "1S", /^1♠.*five spades and six hearts/],
  ["S:J8752 H:AKQ94 D:K3 C:6", "1H", /hearts are long enough for 1♥/],
  ["S:KQ74 H:J62 D:AK8 C:954", "1D", /1♦ is the choice with four or more/],
  ["S:KQ7 H:62 D:9854 C:AKJ3", "1C", /1♣ is the choice with three/],
] as const)("with %s, the wrong call %s gets its own reason", (hand, call, reason) => {
  expect(explainOpeningBid(parseHand(hand), call)).toMatch(reason);
});

test("a three-card 1♦ opening is never said to promise four diamonds", () => {
  const explanations = listExplanations(parseHand("S:KQ74 H:AJ62 D:K83 C:95"));
  expect(explanations.join(" ")).not.toMatch(/1♦ promises|four (or more )?diamonds/);
});

describe("5-3-3-2 with a major and 16 HCP", () => {
  const hand = parseHand("S:KQ7 H:KQ832 D:A2 C:Q54");

  test("1NT is wrong because the major comes first", () => {
    expect(explainOpeningBid(hand, "1NT")).toContain("the major comes first");
  });

  test("the shape is never called unbalanced", () => {
    expect(listExplanations(hand).join(" ")).not.toMatch(
      /unbalanced|not balanced|promises a balanced/,
    );
  });
});

test("one point is singular", () => {
  expect(explainOpeningBid(parseHand("S:J743 H:862 D:953 C:742"), "Pass")).toContain(
    "1 high-card point and",
  );
});

test("a call outside the six openings is rejected and named", () => {
  const hand = parseHand("S:AKJ52 H:K4 D:Q73 C:962");
  expect(() => explainOpeningBid(hand, "2S" as OpeningCall)).toThrow('received "2S"');
});
