import { getOpeningBid, parseHand } from "@tenace/bridge-engine";
import type { Item } from "@tenace/content";
import { getLocalDay } from "./calendar";
import type { Grade } from "./grading";
import { findItemByKey, getAttemptItemKey, isGeneratedHandKey } from "./items";
import type { Attempt, DayTotal, ItemTotal, Progress, RuleTotal } from "./progress";
import { upsertRecord } from "./records";
import { applyReviewChange, getReviewChange } from "./reviewSchedule";
import { addToTally } from "./tally";

const MAX_ATTEMPT_COUNT = 500;

export function createAttempt(
  item: Item,
  grade: Grade,
  context: Pick<Attempt, "id" | "at" | "mode">,
): Attempt {
  const isGenerated = isGeneratedHandKey(item.id);
  return {
    ...context,
    itemId: isGenerated ? null : item.id,
    generatedHand: isGenerated ? item.id : null,
    chosen: grade.chosen,
    correct: grade.isCorrect,
  };
}

function updateItemTotals(
  totals: readonly ItemTotal[],
  { itemId, correct, at }: Attempt,
): readonly ItemTotal[] {
  if (itemId === null) return totals;
  return upsertRecord(
    totals,
    (total) => total.itemId === itemId,
    (total) => ({ itemId, ...addToTally(total, correct), lastAnsweredAt: at }),
  );
}

function updateRuleTotals(totals: readonly RuleTotal[], attempt: Attempt): readonly RuleTotal[] {
  const item = findItemByKey(getAttemptItemKey(attempt));
  if (item?.kind !== "bid") return totals;
  const { ruleId } = getOpeningBid(parseHand(item.hand));
  return upsertRecord(
    totals,
    (total) => total.ruleId === ruleId,
    (total) => ({ ruleId, ...addToTally(total, attempt.correct) }),
  );
}

function updateDayTotals(
  totals: readonly DayTotal[],
  { correct, at }: Attempt,
): readonly DayTotal[] {
  const day = getLocalDay(at);
  return upsertRecord(
    totals,
    (total) => total.day === day,
    (total) => ({ day, ...addToTally(total, correct), isMarked: total?.isMarked ?? false }),
  );
}

export function recordAttempt(progress: Progress, attempt: Attempt): Progress {
  return {
    ...progress,
    attempts: progress.attempts.concat(attempt).slice(-MAX_ATTEMPT_COUNT),
    reviewEntries: applyReviewChange(
      progress.reviewEntries,
      getReviewChange(progress.reviewEntries, attempt),
    ),
    itemTotals: updateItemTotals(progress.itemTotals, attempt),
    ruleTotals: updateRuleTotals(progress.ruleTotals, attempt),
    dayTotals: updateDayTotals(progress.dayTotals, attempt),
  };
}
