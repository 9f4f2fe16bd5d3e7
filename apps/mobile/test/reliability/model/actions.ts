import { LESSONS } from "@tenace/content";
import type { FakeStoreBehavior } from "@tenace/dev/fakeBilling";
import fc from "fast-check";
import { PRODUCT_IDS, type ProductId } from "@/billing/billing";

/** Whether each answer is correct. The learner leaves a drill that has more items than results. */
export type Results = readonly boolean[];

export type Action =
  | { kind: "playLesson"; lessonId: string; results: Results }
  | { kind: "playDaily" | "playReview"; results: Results }
  | { kind: "playEndless" | "playTimed"; seed: number; results: Results }
  | { kind: "shiftClock"; hourCount: number }
  | { kind: "changeTimeZone"; timeZone: string }
  | { kind: "setStoreBehavior"; behavior: FakeStoreBehavior }
  | { kind: "purchaseProduct"; productId: ProductId }
  | { kind: "approvePendingPurchase" | "endPlan" | "refreshEntitlement" }
  | { kind: "restartApp" | "updatePacks" | "resetProgress" };

const MAX_RESULT_COUNT = 12;
const ALL_CORRECT: Results = Array(MAX_RESULT_COUNT).fill(true);

/** Both sides of the date line, offsets of 30 and 45 minutes, and daylight saving at midnight. */
export const timeZoneArbitrary = fc.constantFrom(
  "UTC",
  "America/New_York",
  "America/Santiago",
  "Europe/London",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
);

const results = fc.oneof(
  fc.constant(ALL_CORRECT),
  fc.array(fc.boolean(), { minLength: MAX_RESULT_COUNT, maxLength: MAX_RESULT_COUNT }),
  fc.array(fc.boolean(), { maxLength: MAX_RESULT_COUNT }),
);
/** Few seeds, so that hands and timed items recur within a sequence. */
const seed = fc.nat(3);
const lessonId = fc.constantFrom(...LESSONS.map(({ id }) => id));
const hourCount = fc.oneof(
  fc.constant(24),
  fc.integer({ min: -30, max: 50 }),
  fc.constantFrom(-8, -2, 2, 3, 6, 7, 14, 30, 180).map((dayCount) => dayCount * 24),
);
const behavior = fc.constantFrom("succeed", "unreachable", "pending", "cancel", "decline");

function defineAction(
  weight: number,
  kind: Action["kind"],
  fields: Record<string, fc.Arbitrary<unknown>> = {},
) {
  const arbitrary = fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true });
  return { weight, arbitrary: arbitrary as fc.Arbitrary<Action> };
}

const singleAction = fc.oneof(
  defineAction(8, "playLesson", { lessonId, results }),
  defineAction(8, "playDaily", { results }),
  defineAction(4, "playReview", { results }),
  defineAction(4, "playEndless", { seed, results }),
  defineAction(5, "playTimed", { seed, results }),
  defineAction(12, "shiftClock", { hourCount }),
  defineAction(4, "changeTimeZone", { timeZone: timeZoneArbitrary }),
  defineAction(3, "setStoreBehavior", { behavior }),
  defineAction(6, "purchaseProduct", { productId: fc.constantFrom(...PRODUCT_IDS) }),
  defineAction(2, "approvePendingPurchase"),
  defineAction(2, "endPlan"),
  defineAction(3, "refreshEntitlement"),
  defineAction(5, "restartApp"),
  defineAction(2, "updatePacks"),
  defineAction(1, "resetProgress"),
);

/** Six correct sessions at growing intervals. Independent actions would rarely retire an entry. */
const spacedSessions = fc
  .constantFrom("playDaily", "playReview")
  .map((kind) =>
    [1, 1, 3, 7, 14, 30].flatMap((dayCount): Action[] => [
      { kind: "shiftClock", hourCount: dayCount * 24 },
      { kind: "refreshEntitlement" },
      { kind, results: ALL_CORRECT },
    ]),
  );

export const actionsArbitrary: fc.Arbitrary<Action[]> = fc
  .array(
    fc.oneof({ weight: 60, arbitrary: singleAction }, { weight: 1, arbitrary: spacedSessions }),
    { minLength: 1, maxLength: 60, size: "max" },
  )
  .map((actions) => actions.flat());
