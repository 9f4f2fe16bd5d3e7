import { parseLengths } from "../test/notation";
import { DECK } from "./cards";
import {
  countHighCardPoints,
  formatShape,
  getHandMetrics,
  isBalanced,
  isNotrumpShape,
} from "./evaluation";
import { parseHand } from "./hands";

test("a metrics holds the points and the length of each suit", () => {
  expect(getHandMetrics(parseHand("S:AKJ52 H:K4 D:Q73 C:962"))).toEqual({
    points: 13,
    lengths: { S: 5, H: 2, D: 3, C: 3 },
  });
});

test.each([
  ["S:T987 H:T98 D:T98 C:T98", 0],
  ["S:AKQJT98765432 H:- D:- C:-", 10],
  ["S:AKQJ H:AKQ D:AKQ C:AKQ", 37],
])("%s has %i HCP", (hand, points) => {
  expect(countHighCardPoints(parseHand(hand))).toBe(points);
});

test("the deck has 40 HCP", () => {
  expect(countHighCardPoints(DECK)).toBe(40);
});

test.each([
  ["2=3=5=3", "5-3-3-2"],
  ["2=0=10=1", "10-2-1-0"],
])("%s has the shape %s", (lengths, shape) => {
  expect(formatShape(parseLengths(lengths))).toBe(shape);
});

describe("isBalanced", () => {
  test.each(["3=3=4=3", "4=4=3=2", "3=2=3=5", "5=3=3=2"])("accepts %s", (lengths) => {
    expect(isBalanced(parseLengths(lengths))).toBe(true);
  });

  test.each(["4=4=4=1", "2=2=5=4", "2=2=3=6", "5=4=4=0"])("rejects %s", (lengths) => {
    expect(isBalanced(parseLengths(lengths))).toBe(false);
  });
});

describe("isNotrumpShape", () => {
  test.each(["4=3=3=3", "4=4=3=2", "3=2=5=3", "3=2=3=5"])("accepts %s", (lengths) => {
    expect(isNotrumpShape(parseLengths(lengths))).toBe(true);
  });

  test.each(["5=3=3=2", "3=5=3=2", "2=2=5=4"])("rejects %s", (lengths) => {
    expect(isNotrumpShape(parseLengths(lengths))).toBe(false);
  });
});
