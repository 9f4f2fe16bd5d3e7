import { type RandomSource, sampleValues } from "@tenace/bridge-engine";
import { findRoom, type Item, isOpeningLead, QUIZZES } from "@tenace/content";
import type { Progress, Tally } from "./progress";
import { getAccuracy } from "./tally";

export const TIMED_DURATION_MS = 90_000;

const MAX_SHORT_PROMPT_LENGTH = 90;
const MAX_SHORT_OPTION_LENGTH = 16;
/** Excludes passes, so that a short completed auction qualifies. */
const MAX_SHORT_CALL_COUNT = 4;

function isShortItem(item: Item): boolean {
  if (item.kind === "bid") return true;
  const callCount = item.auction?.calls.filter((call) => call !== "Pass").length ?? 0;
  if (item.prompt.length > MAX_SHORT_PROMPT_LENGTH || callCount > MAX_SHORT_CALL_COUNT)
    return false;
  if (item.kind === "play") return isOpeningLead(item.diagram);
  return !item.diagram && item.options.every((option) => option.length <= MAX_SHORT_OPTION_LENGTH);
}

/** Returns the short items of the four beginner rooms, each once, in random order. */
export function shuffleTimedItems(getRandomNumber: RandomSource): Item[] {
  const items = QUIZZES.filter((quiz) => findRoom(quiz.roomId)?.tier === "free")
    .flatMap((quiz) => quiz.loadPack().items)
    .filter(isShortItem);
  return sampleValues(items, items.length, getRandomNumber);
}

function isNewTimedBest(progress: Progress, score: number): boolean {
  return score > (progress.timedBest?.score ?? 0);
}

export function recordTimedRun(progress: Progress, tally: Tally, now: Date): Progress {
  if (!isNewTimedBest(progress, tally.correctCount)) return progress;
  return {
    ...progress,
    timedBest: { score: tally.correctCount, accuracy: getAccuracy(tally), at: now.toISOString() },
  };
}
