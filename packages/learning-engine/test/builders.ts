import { getFirstItem, getTopicQuiz } from "@tenace/content/test/catalogItems";
import {
  type Attempt,
  type Day,
  EMPTY_PROGRESS,
  isGeneratedHandKey,
  type Progress,
  type ReviewEntry,
  recordAttempt,
  type Timestamp,
} from "../src";

export const YESTERDAY = "2027-01-12";
export const TODAY = "2027-01-13";
export const TOMORROW = "2027-01-14";

export const FREE_ITEM_ID = getFirstItem(getTopicQuiz("card")).id;
export const GENERATED_HAND = "S:AKJ52 H:K4 D:Q73 C:962";

/** Returns `minuteCount` minutes after local noon on `day`. */
export function createTimestamp(day: Day, minuteCount = 0): Timestamp {
  const time = new Date(`${day}T12:00`);
  time.setMinutes(minuteCount);
  return time.toISOString();
}

export function createCorrectAttempt(
  itemKey: string,
  day: Day = TODAY,
  overrides: Partial<Attempt> = {},
): Attempt {
  const isGenerated = isGeneratedHandKey(itemKey);
  return {
    id: "attempt",
    itemId: isGenerated ? null : itemKey,
    generatedHand: isGenerated ? itemKey : null,
    chosen: "1S",
    correct: true,
    at: createTimestamp(day),
    mode: "lesson",
    ...overrides,
  };
}

export function createMiss(
  itemKey: string,
  day: Day = TODAY,
  overrides: Partial<Attempt> = {},
): Attempt {
  return createCorrectAttempt(itemKey, day, { correct: false, ...overrides });
}

/** Returns a miss for each of `itemKeys`, one minute apart. */
export function createMisses(itemKeys: readonly string[], day: Day): Attempt[] {
  return itemKeys.map((itemKey, index) =>
    createMiss(itemKey, day, { at: createTimestamp(day, index) }),
  );
}

export function recordAttempts(attempts: readonly Attempt[], progress = EMPTY_PROGRESS): Progress {
  return attempts.reduce(recordAttempt, progress);
}

export function createProgress(overrides: Partial<Progress>): Progress {
  return { ...EMPTY_PROGRESS, ...overrides };
}

/** By default, a free item that was missed yesterday and is due today. */
export function createReviewEntry(overrides: Partial<ReviewEntry> = {}): ReviewEntry {
  return {
    itemKey: FREE_ITEM_ID,
    stage: 0,
    dueAt: TODAY,
    lastResult: false,
    createdAt: createTimestamp(YESTERDAY),
    lastMissedAt: createTimestamp(YESTERDAY),
    ...overrides,
  };
}

export function listItemKeys(entries: readonly ReviewEntry[]): string[] {
  return entries.map(({ itemKey }) => itemKey);
}
