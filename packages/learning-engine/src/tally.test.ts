import { getAccuracy } from "./tally";

test.each([
  [8, 10, 0.8],
  [0, 3, 0],
  [0, 0, 0],
])("%i correct of %i is an accuracy of %d", (correctCount, answerCount, accuracy) => {
  expect(getAccuracy({ answerCount, correctCount })).toBe(accuracy);
});
