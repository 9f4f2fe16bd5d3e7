import { findItemQuiz } from "@tenace/content";
import { addDays, DAYS_PER_WEEK, type Day, listDays } from "./calendar";
import { isGeneratedHandKey } from "./items";
import type { Progress, ReviewEntry } from "./progress";
import { compareTimestamps } from "./records";

const FREE_RECENT_MISS_COUNT = 10;

/** Both lists are ordered by `dueAt`. */
export interface ReviewQueue {
  readonly dueEntries: readonly ReviewEntry[];
  readonly upcomingEntries: readonly ReviewEntry[];
}

export interface ForecastDay {
  readonly day: Day;
  readonly dueCount: number;
}

/** Returns the entries of the 10 most recently missed free items. */
function listFreeEntries(entries: readonly ReviewEntry[]): ReviewEntry[] {
  const freeEntries = entries.filter(
    ({ itemKey }) => !isGeneratedHandKey(itemKey) && findItemQuiz(itemKey)?.tier === "free",
  );
  const recentMisses = [...freeEntries]
    .sort((first, second) => compareTimestamps(first.lastMissedAt, second.lastMissedAt))
    .slice(-FREE_RECENT_MISS_COUNT);
  return freeEntries.filter((entry) => recentMisses.includes(entry));
}

export function getReviewQueue(progress: Progress, today: Day, hasPlus: boolean): ReviewQueue {
  const entries = hasPlus ? progress.reviewEntries : listFreeEntries(progress.reviewEntries);
  const dueCount = entries.findLastIndex(({ dueAt }) => dueAt <= today) + 1;
  return { dueEntries: entries.slice(0, dueCount), upcomingEntries: entries.slice(dueCount) };
}

/** Counts the entries that fall due on each of the seven days after `today`. */
export function getReviewForecast(
  upcomingEntries: readonly ReviewEntry[],
  today: Day,
): ForecastDay[] {
  const dueCountsByDay = new Map<Day, number>();
  for (const { dueAt } of upcomingEntries)
    dueCountsByDay.set(dueAt, (dueCountsByDay.get(dueAt) ?? 0) + 1);
  return listDays(addDays(today, 1), DAYS_PER_WEEK).map((day) => ({
    day,
    dueCount: dueCountsByDay.get(day) ?? 0,
  }));
}
