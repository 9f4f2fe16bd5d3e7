import type { Tally } from "./progress";

export const EMPTY_TALLY: Tally = { answerCount: 0, correctCount: 0 };

export function addToTally(
  { answerCount, correctCount }: Tally = EMPTY_TALLY,
  isCorrect: boolean,
): Tally {
  return { answerCount: answerCount + 1, correctCount: correctCount + (isCorrect ? 1 : 0) };
}

export function sumTallies(tallies: readonly Tally[]): Tally {
  let answerCount = 0;
  let correctCount = 0;
  for (const tally of tallies) {
    answerCount += tally.answerCount;
    correctCount += tally.correctCount;
  }
  return { answerCount, correctCount };
}

/** Returns a fraction from 0 to 1, and 0 when there are no answers. */
export function getAccuracy({ answerCount, correctCount }: Tally): number {
  return answerCount === 0 ? 0 : correctCount / answerCount;
}
