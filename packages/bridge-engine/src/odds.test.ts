import { calculateBreakProbability } from "./odds";

test.each([
  [1, 1, 52],
  [2, 0, 48],
  [2, 1, 78],
  [3, 0, 22],
  [2, 2, 40.7],
  [3, 1, 49.74],
  [4, 0, 9.57],
  [3, 2, 67.83],
  [4, 1, 28.26],
  [5, 0, 3.91],
  [3, 3, 35.53],
  [4, 2, 48.45],
  [4, 3, 62.17],
])("a %i-%i break has a chance of %d percent", (firstLength, secondLength, percent) => {
  expect(100 * calculateBreakProbability(firstLength, secondLength)).toBeCloseTo(percent, 2);
});

test("the order of the lengths does not matter", () => {
  expect(calculateBreakProbability(1, 4)).toBeCloseTo(calculateBreakProbability(4, 1), 10);
});

test.each([0, 1, 6, 13])("the probabilities of the breaks of %i cards total 1", (missingCount) => {
  let total = 0;
  for (let shorterLength = 0; shorterLength <= missingCount / 2; shorterLength++) {
    total += calculateBreakProbability(missingCount - shorterLength, shorterLength);
  }
  expect(total).toBeCloseTo(1, 10);
});

test.each([
  [-1, 3],
  [2.5, 2],
  [7, 7],
])("the lengths %d and %d are rejected and named", (firstLength, secondLength) => {
  expect(() => calculateBreakProbability(firstLength, secondLength)).toThrow(
    `received ${firstLength} and ${secondLength}`,
  );
});
