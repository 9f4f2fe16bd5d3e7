// Reads format version 1 of stored progress. Records are stored as arrays without field names,
// which halves the document. serializeProgress.ts writes the fields in the same order.
import {
  getCardPoints,
  HAND_SIZE,
  MAX_OPENING_POINTS,
  OPENING_RULE_IDS,
  RANKS,
  SUITS,
} from "@tenace/bridge-engine";
import { z } from "zod";
import { isGeneratedHandKey } from "./items";
import { DRILL_MODES, type Progress, type ReviewEntry } from "./progress";
import { compareTimestamps } from "./records";
import { REVIEW_INTERVAL_DAYS } from "./reviewSchedule";

const textSchema = z.string();
const flagSchema = z.boolean();
const countSchema = z.int().min(0);
const daySchema = z.iso.date();
const timestampSchema = z.iso.datetime();
const stageSchema = countSchema.lt(REVIEW_INTERVAL_DAYS.length);

const storedProgressSchema = z.object({
  attempts: z.array(
    z.tuple([
      textSchema,
      textSchema.nullable(),
      textSchema.nullable(),
      textSchema,
      flagSchema,
      timestampSchema,
      z.enum(DRILL_MODES),
    ]),
  ),
  reviewEntries: z.array(
    z.tuple([textSchema, stageSchema, daySchema, flagSchema, timestampSchema, timestampSchema]),
  ),
  lessons: z.array(z.tuple([textSchema, countSchema, flagSchema, timestampSchema])),
  itemTotals: z.array(z.tuple([textSchema, countSchema, countSchema, timestampSchema])),
  ruleTotals: z.array(z.tuple([z.enum(OPENING_RULE_IDS), countSchema, countSchema])),
  dayTotals: z.array(z.tuple([daySchema, countSchema, countSchema, flagSchema])),
  streak: z.object({ current: countSchema, longest: countSchema, lastDay: daySchema.nullable() }),
  timedBest: z
    .object({ score: countSchema, accuracy: z.number().min(0).max(1), at: timestampSchema })
    .nullable(),
});

/** Matches a void, or distinct ranks in the order that `formatHand` writes. */
const HOLDING_PATTERN = `(?:-|(?=\\w)${RANKS.join("?")}?)`;
const HAND_PATTERN = new RegExp(`^${SUITS.map((suit) => `${suit}:${HOLDING_PATTERN}`).join(" ")}$`);
const POINTS_BY_RANK: Partial<Record<string, number>> = Object.fromEntries(
  RANKS.map((rank) => [rank, getCardPoints(`S${rank}`)]),
);

/** Checks the text directly, because `parseHand` is too slow for 5,000 entries at launch. */
function isGradableHand(hand: string): boolean {
  let cardCount = 0;
  let points = 0;
  for (let index = 0; index < hand.length; index += 1) {
    const rankPoints = POINTS_BY_RANK[hand.charAt(index)];
    if (rankPoints === undefined) continue;
    cardCount += 1;
    points += rankPoints;
  }
  return cardCount === HAND_SIZE && points <= MAX_OPENING_POINTS && HAND_PATTERN.test(hand);
}

/**
 * Orders `entries` by `dueAt`, and drops repeated keys and ungradable hands. Rejecting the document
 * instead would cost the learner all progress for one entry.
 */
function normalizeReviewEntries(entries: ReviewEntry[]): ReviewEntry[] {
  const seenItemKeys = new Set<string>();
  return entries
    .sort((first, second) => compareTimestamps(first.dueAt, second.dueAt))
    .filter(({ itemKey }) => {
      if (seenItemKeys.has(itemKey)) return false;
      seenItemKeys.add(itemKey);
      return !isGeneratedHandKey(itemKey) || isGradableHand(itemKey);
    });
}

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
  reviewEntries: normalizeReviewEntries(
    stored.reviewEntries.map(([itemKey, stage, dueAt, lastResult, createdAt, lastMissedAt]) => ({
      itemKey,
      stage,
      dueAt,
      lastResult,
      createdAt,
      lastMissedAt,
    })),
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
