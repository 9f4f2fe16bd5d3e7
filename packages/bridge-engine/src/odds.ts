import { HAND_SIZE } from "./hands";

function countCombinations(setSize: number, subsetSize: number): number {
  let count = 1;
  for (let index = 1; index <= subsetSize; index++) {
    count = (count * (setSize - subsetSize + index)) / index;
  }
  return count;
}

/**
 * Returns the probability, before any card is played, that the opponents' cards in a suit
 * divide `firstLength` and `secondLength`, either way around.
 */
export function calculateBreakProbability(firstLength: number, secondLength: number): number {
  const missingCount = firstLength + secondLength;
  const areLengthsValid = [firstLength, secondLength].every(
    (length) => Number.isInteger(length) && length >= 0,
  );
  if (!areLengthsValid || missingCount > HAND_SIZE) {
    throw new Error(
      `Expected two suit lengths that total at most 13; received ${firstLength} and ${secondLength}`,
    );
  }
  const unseenCount = 2 * HAND_SIZE;
  const layoutCount =
    countCombinations(missingCount, firstLength) *
    countCombinations(unseenCount - missingCount, HAND_SIZE - firstLength);
  const orderCount = firstLength === secondLength ? 1 : 2;
  return (orderCount * layoutCount) / countCombinations(unseenCount, HAND_SIZE);
}
