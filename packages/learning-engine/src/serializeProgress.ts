import type { Progress } from "./progress";
import { serializeRecords } from "./serializeRecords";

/** Returns the JSON text that `progressSchema` reads. */
export function serializeProgress(progress: Progress): string {
  const sections: Record<keyof Progress, string> = {
    attempts: serializeRecords(progress.attempts, (attempt) => [
      attempt.id,
      attempt.itemId,
      attempt.generatedHand,
      attempt.chosen,
      attempt.correct,
      attempt.at,
      attempt.mode,
    ]),
    reviewEntries: serializeRecords(progress.reviewEntries, (entry) => [
      entry.itemKey,
      entry.stage,
      entry.dueAt,
      entry.lastResult,
      entry.createdAt,
      entry.lastMissedAt,
    ]),
    lessons: serializeRecords(progress.lessons, (lesson) => [
      lesson.lessonId,
      lesson.bestScore,
      lesson.completed,
      lesson.updatedAt,
    ]),
    itemTotals: serializeRecords(progress.itemTotals, (total) => [
      total.itemId,
      total.answerCount,
      total.correctCount,
      total.lastAnsweredAt,
    ]),
    ruleTotals: serializeRecords(progress.ruleTotals, (total) => [
      total.ruleId,
      total.answerCount,
      total.correctCount,
    ]),
    dayTotals: serializeRecords(progress.dayTotals, (total) => [
      total.day,
      total.answerCount,
      total.correctCount,
      total.isMarked,
    ]),
    streak: JSON.stringify(progress.streak),
    timedBest: JSON.stringify(progress.timedBest),
  };
  // `join` would copy the whole document once more than concatenation does.
  let members = "";
  for (const [name, json] of Object.entries(sections)) {
    members += `${members === "" ? "" : ","}"${name}":${json}`;
  }
  return `{${members}}`;
}
