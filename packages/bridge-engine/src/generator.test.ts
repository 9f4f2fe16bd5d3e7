import { createSeededRandom } from "../test/seededRandom";
import { countHighCardPoints, getHandMetrics } from "./evaluation";
import { generatePracticeHand } from "./generator";
import { formatHand, type Hand, parseHand } from "./hands";
import { getOpeningBid } from "./openingRules";

function generateHands(handCount: number, seed: number): Hand[] {
  const getRandomNumber = createSeededRandom(seed);
  return Array.from({ length: handCount }, () => generatePracticeHand(getRandomNumber));
}

describe("10,000 generated hands", () => {
  const hands = generateHands(10_000, 1);
  const calls = hands.map((hand) => getOpeningBid(hand).call);

  test("each have 13 distinct cards in display order", () => {
    expect(hands.map(formatHand).map(parseHand)).toEqual(hands);
  });

  test("range from 6 to 21 HCP", () => {
    const points = hands.map(countHighCardPoints);
    expect([Math.min(...points), Math.max(...points)]).toEqual([6, 21]);
  });

  test("are all different", () => {
    expect(new Set(hands.map(formatHand)).size).toBe(10_000);
  });

  test("include all six calls", () => {
    expect(new Set(calls)).toEqual(new Set(["Pass", "1C", "1D", "1H", "1S", "1NT"]));
  });

  test.each([
    ["Pass", 58, 62],
    ["1NT", 4, 6],
  ])("call %s in %i to %i percent of deals", (expectedCall, minPercent, maxPercent) => {
    const percent = (100 * calls.filter((call) => call === expectedCall).length) / calls.length;
    expect(percent).toBeGreaterThan(minPercent);
    expect(percent).toBeLessThan(maxPercent);
  });
});

test("equal seeds deal equal hands", () => {
  expect(generateHands(5, 7)).toEqual(generateHands(5, 7));
});

test("dealing continues until isAccepted is true", () => {
  const hand = generatePracticeHand(createSeededRandom(1), ({ lengths }) => lengths.H === 7);
  expect(getHandMetrics(hand).lengths.H).toBe(7);
});

test("an isAccepted that needs 22 HCP throws instead of looping forever", () => {
  expect(() => generatePracticeHand(createSeededRandom(1), ({ points }) => points >= 22)).toThrow(
    "No hand qualified",
  );
});
