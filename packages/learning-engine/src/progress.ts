import type { OpeningRuleId } from "@tenace/bridge-engine";
import type { Day } from "./calendar";

export const DRILL_MODES = ["lesson", "endless", "review", "timed", "daily"] as const;
export type DrillMode = (typeof DRILL_MODES)[number];

/** An ISO 8601 time in UTC. */
export type Timestamp = string;

/** Exactly one of `itemId` and `generatedHand` is set. */
export interface Attempt {
  readonly id: string;
  readonly itemId: string | null;
  readonly generatedHand: string | null;
  readonly chosen: string;
  readonly correct: boolean;
  readonly at: Timestamp;
  readonly mode: DrillMode;
}

export interface ReviewEntry {
  readonly itemKey: string;
  readonly stage: number;
  readonly dueAt: Day;
  readonly lastResult: boolean;
  readonly createdAt: Timestamp;
  readonly lastMissedAt: Timestamp;
}

export interface LessonProgress {
  readonly lessonId: string;
  readonly bestScore: number;
  readonly completed: boolean;
  readonly updatedAt: Timestamp;
}

export interface Streak {
  readonly current: number;
  readonly longest: number;
  readonly lastDay: Day | null;
}

export interface TimedBest {
  readonly score: number;
  /** From 0 to 1. */
  readonly accuracy: number;
  readonly at: Timestamp;
}

export interface Tally {
  readonly answerCount: number;
  readonly correctCount: number;
}

export interface ItemTotal extends Tally {
  readonly itemId: string;
  readonly lastAnsweredAt: Timestamp;
}

export interface RuleTotal extends Tally {
  readonly ruleId: OpeningRuleId;
}

export interface DayTotal extends Tally {
  readonly day: Day;
  /** Whether a lesson or a Daily session was completed on this day. */
  readonly isMarked: boolean;
}

export interface Progress {
  /** The latest attempts, oldest first. Figures come from the lifetime totals instead. */
  readonly attempts: readonly Attempt[];
  /** Ordered by `dueAt`. */
  readonly reviewEntries: readonly ReviewEntry[];
  readonly lessons: readonly LessonProgress[];
  readonly itemTotals: readonly ItemTotal[];
  readonly ruleTotals: readonly RuleTotal[];
  readonly dayTotals: readonly DayTotal[];
  readonly streak: Streak;
  readonly timedBest: TimedBest | null;
}

export const EMPTY_PROGRESS: Progress = {
  attempts: [],
  reviewEntries: [],
  lessons: [],
  itemTotals: [],
  ruleTotals: [],
  dayTotals: [],
  streak: { current: 0, longest: 0, lastDay: null },
  timedBest: null,
};
