import { calculateImps, calculateMatchpoints } from "./comparison";

describe("calculateImps", () => {
  test.each([
    [0, 10, 0],
    [20, 40, 1],
    [50, 80, 2],
    [90, 120, 3],
    [130, 160, 4],
    [170, 210, 5],
    [220, 260, 6],
    [270, 310, 7],
    [320, 360, 8],
    [370, 420, 9],
    [430, 490, 10],
    [500, 590, 11],
    [600, 740, 12],
    [750, 890, 13],
    [900, 1090, 14],
    [1100, 1290, 15],
    [1300, 1490, 16],
    [1500, 1740, 17],
    [1750, 1990, 18],
    [2000, 2240, 19],
    [2250, 2490, 20],
    [2500, 2990, 21],
    [3000, 3490, 22],
    [3500, 3990, 23],
    [4000, 7600, 24],
  ])("converts %i to %i points into %i", (minDifference, maxDifference, imps) => {
    expect([minDifference, maxDifference].map(calculateImps)).toEqual([imps, imps]);
  });

  test("keeps the sign of a loss", () => {
    expect(calculateImps(-450)).toBe(-10);
  });

  test("returns positive zero for a loss of 10 points", () => {
    expect(calculateImps(-10)).toBe(0);
  });
});

test.each([
  [480, 4],
  [450, 3.5],
  [420, 2],
  [-50, 1],
  [-200, 0],
])("%i against 450, 420, 420 and -100 has a matchpoint score of %d", (score, matchpoints) => {
  expect(calculateMatchpoints(score, [450, 420, 420, -100])).toBe(matchpoints);
});
