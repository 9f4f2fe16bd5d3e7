import { parseHand } from "./hands";
import {
  describeCard,
  describeCount,
  describeSuitLength,
  formatCard,
  formatHandWithSymbols,
} from "./names";

test.each([
  ["SQ", "♠Q"],
  ["HT", "♥10"],
  ["D2", "♦2"],
  ["CA", "♣A"],
] as const)("%s is shown as %s", (card, text) => {
  expect(formatCard(card)).toBe(text);
});

test.each([
  ["SQ", "queen of spades"],
  ["HT", "10 of hearts"],
  ["DJ", "jack of diamonds"],
  ["CA", "ace of clubs"],
] as const)("%s is spoken as %p", (card, text) => {
  expect(describeCard(card)).toBe(text);
});

test("a hand is shown with suit symbols, 10 for a ten and a dash for a void", () => {
  expect(formatHandWithSymbols(parseHand("S:AKT52 H:- D:Q732 C:9642"))).toBe(
    "♠AK1052 ♥— ♦Q732 ♣9642",
  );
});

test.each([
  [0, "no"],
  [1, "one"],
  [10, "ten"],
  [11, "11"],
])("the count %i is written %p", (count, text) => {
  expect(describeCount(count)).toBe(text);
});

test.each([
  ["H", 0, "no hearts"],
  ["C", 1, "one club"],
  ["S", 5, "five spades"],
] as const)("suit %s with length %i is %p", (suit, length, text) => {
  expect(describeSuitLength(suit, length)).toBe(text);
});
