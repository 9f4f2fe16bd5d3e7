import { createSeededRandom } from "../test/seededRandom";
import { sampleValues } from "./random";

test("a sample has the requested number of distinct values", () => {
  expect(new Set(sampleValues([1, 2, 3, 4, 5], 3, createSeededRandom(1))).size).toBe(3);
});

test.each([0, 1 - Number.EPSILON])(
  "an oversized sample with random number %d is a permutation",
  (randomNumber) => {
    expect(sampleValues([1, 2, 3], 10, () => randomNumber).sort()).toEqual([1, 2, 3]);
  },
);

test("sampling does not mutate its argument", () => {
  const values = [1, 2, 3];
  sampleValues(values, 3, () => 0.9);
  expect(values).toEqual([1, 2, 3]);
});

test.each(["abc", "acb", "bac", "bca", "cab", "cba"])(
  "one shuffle in six gives the order %s",
  (expectedOrder) => {
    const getRandomNumber = createSeededRandom(1);
    const orders = Array.from({ length: 12_000 }, () =>
      sampleValues([..."abc"], 3, getRandomNumber).join(""),
    );
    const matchCount = orders.filter((order) => order === expectedOrder).length;
    expect(Math.abs(matchCount - 2000)).toBeLessThan(150);
  },
);
