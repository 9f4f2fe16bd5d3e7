import fc from "fast-check";
import { handArbitrary, PROPERTY_OPTIONS } from "../test/arbitraries";
import { parseCards } from "../test/notation";
import { formatHand, parseHand, parseHolding, parsePartialHand } from "./hands";

describe("parseHand", () => {
  test("reads the four holdings", () => {
    expect(parseHand("S:AKJ52 H:K4 D:QT3 C:962")).toEqual(
      parseCards("SA SK SJ S5 S2 HK H4 DQ DT D3 C9 C6 C2"),
    );
  });

  test("reads back any formatted hand", () => {
    fc.assert(
      fc.property(handArbitrary, (hand) => {
        expect(parseHand(formatHand(hand))).toEqual(hand);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ["S:AKJ52 H:K4 D:Q73 C:96", 12],
    ["S:AKJ52 H:K4 D:Q73 C:9632", 14],
  ])("rejects %s for its %i cards", (text, cardCount) => {
    expect(() => parseHand(text)).toThrow(`"${text}" has ${cardCount} cards`);
  });

  test.each([
    "",
    "AKJ52 K4 Q73 962",
    "H:K4 S:AKJ52 D:Q73 C:962",
    "S:AKJ5432 H:K43 D:Q73",
    "S:AKJ5432 H:K43 D:Q73 C:",
  ])("rejects the malformed text %p and names it", (text) => {
    expect(() => parseHand(text)).toThrow(`received "${text}"`);
  });

  test("names a repeated card", () => {
    expect(() => parseHand("S:AKJ52 H:KK D:Q73 C:962")).toThrow("repeats the card HK");
  });

  test("names an invalid rank and its holding", () => {
    expect(() => parseHand("S:AK105 H:K4 D:Q73 C:962")).toThrow(/"S:AK105".*"1"/);
  });
});

test("parsePartialHand reads an ending with voids", () => {
  expect(parsePartialHand("S:- H:A2 D:- C:7")).toEqual(["HA", "H2", "C7"]);
});

test("parseHolding sorts ranks from highest to lowest", () => {
  expect(parseHolding("C", "5AQ")).toEqual(["CA", "CQ", "C5"]);
});

test("formatHand writes T for a ten and a hyphen for a void", () => {
  expect(formatHand(parseCards("SA ST D2 C9"))).toBe("S:AT H:- D:2 C:9");
});
