// Reads format version 1 of stored progress. Records are stored as arrays without field names,
// which halves the document. serializeProgress.ts writes the fields in the same order.
import { OPENING_RULE_IDS } from "@tenace/bridge-engine";
import { z } from "zod";
import { DRILL_MODES, type Progress } from "./progress";
import { REVIEW_INTERVAL_DAYS } from "./reviewSchedule";

const text = z.string();
const flag = z.boolean();
const count = z.int().min(0);
const day = z.iso.date();
const timestamp = z.iso.datetime();
const stage = count.lt(REVIEW_INTERVAL_DAYS.length);

const storedProgressSchema = z.object({
  attempts: z.array(
    z.tuple([text, text.nullable(), text.nullable(), text, flag, timestamp, z.enum(DRILL_MODES)]),
  ),
  reviewEntries: z.array(z.tuple([text, stage, day, flag, timestamp, timestamp])),
  lessons: z.array(z.tuple([text, count, flag, timestamp])),
  itemTotals: z.array(z.tuple([text, count, count, timestamp])),
  ruleTotals: z.array(z.tuple([z.enum(OPENING_RULE_IDS), count, count])),
  dayTotals: z.array(z.tuple([day, count, count, flag])),
  streak: z.object({ current: count, longest: count, lastDay: day.nullable() }),
  timedBest: z
    .object({ score: count, accuracy: z.number().min(0).max(1), at: timestamp })
    .nullable(),
});

export const progressSchema: z.ZodType<Progress> = storedProgressSchema.transform((stored) => ({
  ...stored,
  attempts: stored.attempts.map(([id, itemId, generatedHand, chosen, correct, at, mode]) => ({
    id,
    itemId,
    generatedHand,
    chosen,
    correct,
    at,
    mode,
  })),
  reviewEntries: stored.reviewEntries.map(
    ([itemKey, stage, dueAt, lastResult, createdAt, lastMissedAt]) => ({
      itemKey,
      stage,
      dueAt,
      lastResult,
      createdAt,
      lastMissedAt,
    }),
  ),
  lessons: stored.lessons.map(([lessonId, bestScore, completed, updatedAt]) => ({
    lessonId,
    bestScore,
    completed,
    updatedAt,
  })),
  itemTotals: stored.itemTotals.map(([itemId, answerCount, correctCount, lastAnsweredAt]) => ({
    itemId,
    answerCount,
    correctCount,
    lastAnsweredAt,
  })),
  ruleTotals: stored.ruleTotals.map(([ruleId, answerCount, correctCount]) => ({
    ruleId,
    answerCount,
    correctCount,
  })),
  dayTotals: stored.dayTotals.map(([day, answerCount, correctCount, isMarked]) => ({
    day,
    answerCount,
    correctCount,
    isMarked,
  })),
}));
