import { findItem } from "@tenace/content";
import { addDays, getLocalDay } from "./calendar";
import { getAttemptItemKey, isGeneratedHandKey } from "./items";
import type { Attempt, Progress, ReviewEntry } from "./progress";

/** Indexed by stage. */
export const REVIEW_INTERVAL_DAYS = [1, 1, 3, 7, 14, 30] as const;

const MAX_GENERATED_REVIEW_COUNT = 5000;

export type ReviewChange =
  | { readonly kind: "unchanged" }
  | {
      readonly kind: "scheduled";
      readonly previous: ReviewEntry | undefined;
      readonly entry: ReviewEntry;
    }
  | { readonly kind: "retired"; readonly previous: ReviewEntry };

/** A miss in any mode resets an entry. A correct answer to a due entry in Review or Daily advances it. */
export function getReviewChange(entries: readonly ReviewEntry[], attempt: Attempt): ReviewChange {
  const isReviewMode = attempt.mode === "review" || attempt.mode === "daily";
  if (attempt.correct && !isReviewMode) return { kind: "unchanged" };

  const itemKey = getAttemptItemKey(attempt);
  const today = getLocalDay(attempt.at);
  const previous = entries.find((entry) => entry.itemKey === itemKey);
  if (!attempt.correct) {
    const entry = {
      itemKey,
      stage: 0,
      dueAt: addDays(today, REVIEW_INTERVAL_DAYS[0]),
      lastResult: false,
      createdAt: previous?.createdAt ?? attempt.at,
      lastMissedAt: attempt.at,
    };
    return { kind: "scheduled", previous, entry };
  }
  if (!previous || previous.dueAt > today) return { kind: "unchanged" };

  const stage = previous.stage + 1;
  const intervalDays = REVIEW_INTERVAL_DAYS[stage];
  if (intervalDays === undefined) return { kind: "retired", previous };
  const entry = { ...previous, stage, dueAt: addDays(today, intervalDays), lastResult: true };
  return { kind: "scheduled", previous, entry };
}

function removeEntry(
  entries: readonly ReviewEntry[],
  entry: ReviewEntry | undefined,
): ReviewEntry[] {
  const remainingEntries = entries.slice();
  if (entry) remainingEntries.splice(entries.indexOf(entry), 1);
  return remainingEntries;
}

/** Returns the oldest generated hand when a new entry for `itemKey` would exceed their limit. */
function findEvictedEntry(
  entries: readonly ReviewEntry[],
  itemKey: string,
): ReviewEntry | undefined {
  if (entries.length < MAX_GENERATED_REVIEW_COUNT || !isGeneratedHandKey(itemKey)) return undefined;
  let generatedCount = 0;
  let oldestEntry: ReviewEntry | undefined;
  for (const entry of entries) {
    if (!isGeneratedHandKey(entry.itemKey)) continue;
    generatedCount += 1;
    if (!oldestEntry || entry.createdAt < oldestEntry.createdAt) oldestEntry = entry;
  }
  return generatedCount < MAX_GENERATED_REVIEW_COUNT ? undefined : oldestEntry;
}

export function applyReviewChange(
  entries: readonly ReviewEntry[],
  change: ReviewChange,
): readonly ReviewEntry[] {
  if (change.kind === "unchanged") return entries;
  if (change.kind === "retired") return removeEntry(entries, change.previous);

  const { previous, entry } = change;
  const updatedEntries = removeEntry(entries, previous ?? findEvictedEntry(entries, entry.itemKey));
  const insertionIndex = updatedEntries.findLastIndex(({ dueAt }) => dueAt <= entry.dueAt) + 1;
  updatedEntries.splice(insertionIndex, 0, entry);
  return updatedEntries;
}

/** Drops the review entries whose items have left the packs. */
export function dropOrphanedEntries(progress: Progress): Progress {
  const reviewEntries = progress.reviewEntries.filter(
    ({ itemKey }) => isGeneratedHandKey(itemKey) || findItem(itemKey),
  );
  return { ...progress, reviewEntries };
}
