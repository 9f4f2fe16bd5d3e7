import { getExtraSet, getTopicQuiz } from "@tenace/content/test/catalogItems";
import type { FakeStoreBehavior } from "@tenace/dev/fakeBilling";
import type { DrillMode, Tally } from "@tenace/learning-engine";
import type { ProductId } from "@/billing/billing";

/** Stands for any due item in `Observation.dailyItems`, since their order is unspecified. */
export const DUE_ITEM = "due";

export const FREE_PATHS = ["/daily", "/room/card", `/lesson/${getTopicQuiz("card").id}`];
export const PLUS_PATHS = [
  "/endless",
  "/review",
  "/timed",
  "/advanced",
  "/room/conventions",
  `/lesson/${getExtraSet("card").id}`,
];

/** What a learner can find out from the screens. Days are "YYYY-MM-DD". */
export interface Observation {
  readonly unlockedPaths: readonly string[];
  readonly streak: { current: number; longest: number };
  readonly reviewEntries: Record<string, { stage: number; dueAt: string }>;
  /** Sorted alphabetically. */
  readonly dueItemKeys: readonly string[];
  readonly dailyItems: readonly string[];
  readonly bestScores: Record<string, number>;
  readonly roomPercents: readonly number[];
  readonly timedBest: { score: number; accuracy: number } | null;
  readonly lifetimeTally: Tally;
}

/** The operations that both the app and the reference model implement. */
export interface System {
  answerItem(itemKey: string, isCorrect: boolean, mode: DrillMode): void;
  completeLesson(lessonId: string, score: number): void;
  completeDaily(): void;
  completeTimedRun(tally: Tally): void;
  resetProgress(): void;
  setStoreBehavior(behavior: FakeStoreBehavior): void;
  purchaseProduct(productId: ProductId): Promise<void> | void;
  approvePendingPurchase(): void;
  /** Ends the plan at the store, which does not notify the app. */
  endPlan(): void;
  /** Asks the store for the entitlement, as a foreground or a restore does. */
  refreshEntitlement(): Promise<void> | void;
  restartApp(): Promise<void> | void;
  getObservation(): Observation;
}
