import type { Suit } from "./cards";
import { parseHand, parseHolding } from "./hands";
import { getStandardLead } from "./leads";

function getLeadRank(holding: string, trump: Suit | null): string | null {
  return getStandardLead(parseHolding("H", holding), "H", trump)?.[1] ?? null;
}

describe.each([
  ["notrump", null],
  ["a suit", "S"],
] as const)("against %s", (_, trump) => {
  test.each([
    ["KQJ4", "K"],
    ["QJT", "Q"],
    ["JT952", "J"],
    ["T984", "T"],
    ["KQT5", "K"],
    ["QJ963", "Q"],
    ["JT84", "J"],
  ])("the solid or broken sequence %s leads %s", (holding, rank) => {
    expect(getLeadRank(holding, trump)).toBe(rank);
  });

  test.each([
    ["KJT4", "J"],
    ["KT952", "T"],
    ["QT9", "T"],
  ])("the interior sequence %s leads %s", (holding, rank) => {
    expect(getLeadRank(holding, trump)).toBe(rank);
  });

  test.each([
    ["7", "7"],
    ["83", "8"],
    ["K5", "K"],
  ])("the short suit %s leads its top card", (holding, rank) => {
    expect(getLeadRank(holding, trump)).toBe(rank);
  });

  test.each([
    ["K863", "3"],
    ["QT742", "4"],
    ["KJ8652", "6"],
  ])("the long suit %s leads fourth best", (holding, rank) => {
    expect(getLeadRank(holding, trump)).toBe(rank);
  });

  test.each([
    ["K73", "3"],
    ["QT4", "4"],
  ])("three to an honor, %s, leads low", (holding, rank) => {
    expect(getLeadRank(holding, trump)).toBe(rank);
  });

  test.each([
    ["KQ4", "K"],
    ["QJ3", "Q"],
    ["JT5", "J"],
    ["T94", "T"],
  ])("the touching top cards of the three-card suit %s lead %s", (holding, rank) => {
    expect(getLeadRank(holding, trump)).toBe(rank);
  });

  test.each(["AK", "AK4", "AKQ4", "AKJ52", "852", "987"])(
    "%s has no undisputed lead",
    (holding) => {
      expect(getLeadRank(holding, trump)).toBeNull();
    },
  );
});

test.each([
  ["KQ742", "4", "K"],
  ["QJ63", "3", "Q"],
  ["A8642", "4", "A"],
  ["A73", "3", "A"],
  ["AJT52", "J", "A"],
  ["AQJ63", "Q", "A"],
  ["AQT94", "T", "A"],
  ["AK742", "4", null],
])("%s leads %p against notrump and %p against a suit", (holding, notrumpRank, suitRank) => {
  expect([getLeadRank(holding, null), getLeadRank(holding, "S")]).toEqual([notrumpRank, suitRank]);
});

test("a lead from a void is rejected, naming the hand and the suit", () => {
  const text = "S:AKT52 H:- D:Q732 C:9642";
  expect(() => getStandardLead(parseHand(text), "H", null)).toThrow(
    `"${text}" has no card in suit H`,
  );
});
