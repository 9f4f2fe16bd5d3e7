import type { Progress } from "./progress";

/**
 * Records and lists are immutable, so their JSON is cached by identity. An answer then costs the
 * serialization of the few records that it changed, not of years of history.
 */
const jsonCache = new WeakMap<object, string>();

function cacheJson(value: object, json: string): string {
  jsonCache.set(value, json);
  return json;
}

function serializeRecords<Value extends object>(
  records: readonly Value[],
  fields: readonly (keyof Value)[],
): string {
  const serializeRecord = (record: Value): string =>
    jsonCache.get(record) ??
    cacheJson(record, JSON.stringify(fields.map((field) => record[field])));
  return (
    jsonCache.get(records) ?? cacheJson(records, `[${records.map(serializeRecord).join(",")}]`)
  );
}

/** Returns the JSON text that `progressSchema` reads. */
export function serializeProgress(progress: Progress): string {
  const sections: Record<keyof Progress, string> = {
    attempts: serializeRecords(progress.attempts, [
      "id",
      "itemId",
      "generatedHand",
      "chosen",
      "correct",
      "at",
      "mode",
    ]),
    reviewEntries: serializeRecords(progress.reviewEntries, [
      "itemKey",
      "stage",
      "dueAt",
      "lastResult",
      "createdAt",
      "lastMissedAt",
    ]),
    lessons: serializeRecords(progress.lessons, [
      "lessonId",
      "bestScore",
      "completed",
      "updatedAt",
    ]),
    itemTotals: serializeRecords(progress.itemTotals, [
      "itemId",
      "answerCount",
      "correctCount",
      "lastAnsweredAt",
    ]),
    ruleTotals: serializeRecords(progress.ruleTotals, ["ruleId", "answerCount", "correctCount"]),
    dayTotals: serializeRecords(progress.dayTotals, [
      "day",
      "answerCount",
      "correctCount",
      "isMarked",
    ]),
    streak: JSON.stringify(progress.streak),
    timedBest: JSON.stringify(progress.timedBest),
  };
  const members = Object.entries(sections).map(([name, json]) => `"${name}":${json}`);
  return `{${members.join(",")}}`;
}
