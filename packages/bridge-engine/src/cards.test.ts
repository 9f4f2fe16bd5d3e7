import { parseCards } from "../test/notation";
import {
  DECK,
  findDuplicateCard,
  getCardPoints,
  getRankValue,
  getSuitCards,
  isHonor,
  isMajor,
  parseCard,
  SUITS,
  sortCards,
} from "./cards";

test("the deck has 52 distinct cards", () => {
  expect(DECK).toHaveLength(52);
  expect(new Set(DECK).size).toBe(52);
});

describe("parseCard", () => {
  test("accepts every card of the deck", () => {
    expect(DECK.map(parseCard)).toEqual(DECK);
  });

  test.each(["QS", "S10", "S1", "sq", "S", ""])("rejects %p and names it", (text) => {
    expect(() => parseCard(text)).toThrow(`received "${text}"`);
  });
});

test("rank values run from 14 for the ace down to 2", () => {
  expect(parseCards("HA HK HQ HJ HT H9 H2").map(getRankValue)).toEqual([14, 13, 12, 11, 10, 9, 2]);
});

test.each([
  ["SA", 4],
  ["HK", 3],
  ["DQ", 2],
  ["CJ", 1],
  ["ST", 0],
  ["H2", 0],
] as const)("%s counts %i HCP", (card, points) => {
  expect(getCardPoints(card)).toBe(points);
});

test("the honors are the ace through the ten", () => {
  expect(getSuitCards(DECK, "D").filter(isHonor)).toEqual(parseCards("DA DK DQ DJ DT"));
});

test("the majors are spades and hearts", () => {
  expect(SUITS.filter(isMajor)).toEqual(["S", "H"]);
});

describe("sortCards", () => {
  test("orders by suit, then by descending rank", () => {
    expect(sortCards(parseCards("CA H9 S2 HT D5 HA"))).toEqual(parseCards("S2 HA HT H9 D5 CA"));
  });

  test("does not mutate its argument", () => {
    const cards = parseCards("C2 SA");
    sortCards(cards);
    expect(cards).toEqual(["C2", "SA"]);
  });
});

describe("findDuplicateCard", () => {
  test("returns a card that appears twice", () => {
    expect(findDuplicateCard(parseCards("SA H4 D4 H4"))).toBe("H4");
  });

  test("returns undefined for distinct cards", () => {
    expect(findDuplicateCard(parseCards("S4 H4 D4"))).toBeUndefined();
  });
});
