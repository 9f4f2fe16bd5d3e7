import {
  countTricksToDefeat,
  countTricksToMake,
  formatContract,
  getTrumpSuit,
  parseContract,
} from "./contracts";

describe("parseContract", () => {
  test.each([
    ["3NT", 3, "NT", ""],
    ["4SX", 4, "S", "X"],
    ["1CXX", 1, "C", "XX"],
  ])("reads %s", (text, level, strain, doubling) => {
    expect(parseContract(text)).toEqual({ level, strain, doubling });
  });

  test.each(["0S", "8NT", "3N", "4SXXX", "4♠", "Pass", ""])("rejects %p and names it", (text) => {
    expect(() => parseContract(text)).toThrow(`received "${text}"`);
  });
});

test.each([
  ["3NT", "3NT"],
  ["4SX", "4♠ doubled"],
  ["1CXX", "1♣ redoubled"],
])("%s is shown as %p", (contract, text) => {
  expect(formatContract(contract)).toBe(text);
});

test.each([
  ["4HX", "H"],
  ["3NT", null],
])("the trump suit of %s is %p", (contract, trump) => {
  expect(getTrumpSuit(contract)).toBe(trump);
});

test.each([
  ["1C", 7],
  ["3NT", 9],
  ["4SX", 10],
  ["7NT", 13],
])("declarer makes %s with %i tricks", (contract, trickCount) => {
  expect(countTricksToMake(contract)).toBe(trickCount);
});

test.each([
  ["1C", 7],
  ["3NT", 5],
  ["4SX", 4],
  ["7NT", 1],
])("the defenders defeat %s with a trick count of %i", (contract, trickCount) => {
  expect(countTricksToDefeat(contract)).toBe(trickCount);
});
