import { calculateDuplicateScore, getContractCategory } from "./scoring";

/** Returns the score when not vulnerable, then when vulnerable. */
function calculateScores(contract: string, declarerTrickCount: number): number[] {
  return [false, true].map((isVulnerable) =>
    calculateDuplicateScore({ contract, isVulnerable, declarerTrickCount }),
  );
}

type ScoreRow = [contract: string, trickCount: number, score: number, vulnerableScore: number];

const SCORE_TABLES: Record<string, ScoreRow[]> = {
  "part-scores": [
    ["1C", 7, 70, 70],
    ["1NT", 7, 90, 90],
    ["2H", 8, 110, 110],
    ["2NT", 9, 150, 150],
    ["3S", 10, 170, 170],
    ["4D", 10, 130, 130],
    ["1C", 13, 190, 190],
  ],
  games: [
    ["3NT", 9, 400, 600],
    ["3NT", 10, 430, 630],
    ["4H", 10, 420, 620],
    ["4S", 12, 480, 680],
    ["5C", 11, 400, 600],
    ["5D", 12, 420, 620],
  ],
  slams: [
    ["6C", 12, 920, 1370],
    ["6S", 12, 980, 1430],
    ["6H", 13, 1010, 1460],
    ["6NT", 12, 990, 1440],
    ["7D", 13, 1440, 2140],
    ["7S", 13, 1510, 2210],
    ["7NT", 13, 1520, 2220],
  ],
  "doubled contracts": [
    ["1CX", 7, 140, 140],
    ["2DX", 8, 180, 180],
    ["1NTX", 8, 280, 380],
    ["2HX", 8, 470, 670],
    ["3CX", 9, 470, 670],
    ["3NTX", 9, 550, 750],
    ["4SX", 11, 690, 990],
    ["6HX", 12, 1210, 1660],
  ],
  "redoubled contracts": [
    ["1CXX", 7, 230, 230],
    ["1HXX", 7, 520, 720],
    ["1NTXX", 13, 1760, 3160],
    ["4SXX", 11, 1080, 1480],
    ["7NTXX", 13, 2280, 2980],
  ],
  undertricks: [
    ["4S", 9, -50, -100],
    ["3NT", 6, -150, -300],
    ["7NT", 0, -650, -1300],
  ],
  "doubled undertricks": [
    ["4SX", 9, -100, -200],
    ["4SX", 8, -300, -500],
    ["4SX", 7, -500, -800],
    ["4SX", 6, -800, -1100],
    ["4SX", 5, -1100, -1400],
  ],
  "redoubled undertricks": [
    ["4SXX", 9, -200, -400],
    ["4SXX", 6, -1600, -2200],
    ["7NTXX", 0, -7000, -7600],
  ],
};

describe.each(Object.entries(SCORE_TABLES))("%s", (_, rows) => {
  test.each(rows)(
    "%s with %i tricks scores %i, or %i vulnerable",
    (contract, trickCount, score, vulnerableScore) => {
      expect(calculateScores(contract, trickCount)).toEqual([score, vulnerableScore]);
    },
  );
});

test.each([-1, 14, 9.5, Number.NaN])(
  "the declarerTrickCount %d is rejected and named",
  (trickCount) => {
    expect(() => calculateScores("3NT", trickCount)).toThrow(`received ${trickCount}`);
  },
);

test.each([
  ["Part-score", ["2NT", "3S", "4D", "2DX"]],
  ["Game", ["3NT", "4H", "5C", "5NT", "2HX"]],
  ["Small slam", ["6C", "6NT"]],
  ["Grand slam", ["7C", "7NT"]],
])("the category %p includes %j", (category, contracts) => {
  expect(new Set(contracts.map(getContractCategory))).toEqual(new Set([category]));
});
