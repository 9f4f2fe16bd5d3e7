import { parseCards } from "../test/notation";
import { findPlayedCard, getTrickWinner, getWinningCard } from "./tricks";

describe("a trick led by West", () => {
  test.each([
    ["the highest card of the suit led", "D4 DK DA D2", null, "E"],
    ["the ten over the nine", "D9 DT D3 D2", null, "N"],
    ["the lead when nobody follows", "C2 SA HA DA", null, "W"],
    ["the lowest trump over an ace", "D4 DK H2 DA", "H", "E"],
    ["an overruff", "D4 H3 DA H5", "H", "S"],
    ["a ruff that is underruffed", "D4 H9 H3 DA", "H", "N"],
    ["the highest trump when trump is led", "H4 SA HQ H5", "H", "E"],
    ["the highest card so far when incomplete", "D4 DK", "S", "N"],
  ] as const)("goes to %s", (_, cards, trump, winner) => {
    expect(getTrickWinner({ leader: "W", cards: parseCards(cards) }, trump)).toBe(winner);
  });

  test("has no winning card while it is empty", () => {
    expect(() => getWinningCard({ leader: "W", cards: [] }, null)).toThrow("received 0");
  });

  test.each([
    ["W", "D4"],
    ["N", "DK"],
    ["E", undefined],
  ] as const)("after two cards, %s has played %p", (seat, card) => {
    expect(findPlayedCard({ leader: "W", cards: ["D4", "DK"] }, seat)).toBe(card);
  });
});
