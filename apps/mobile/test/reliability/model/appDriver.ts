import { ROOMS } from "@tenace/content";
import { createFakeBilling } from "@tenace/dev/fakeBilling";
import { recordSampleAnswer } from "@tenace/dev/sampleProgress";
import {
  buildDailySession,
  completeLesson,
  EMPTY_PROGRESS,
  findItemByKey,
  getCurrentStreak,
  getLocalDay,
  getReviewQueue,
  getRoomProgress,
  getStatistics,
  markDay,
  type Progress,
  recordTimedRun,
} from "@tenace/learning-engine";
import { listItemKeys } from "@tenace/learning-engine/test/builders";
import { BillingError, type Entitlement } from "@/billing/billing";
import { isEntitled, resolveGatedPath } from "@/billing/gate";
import { flushStorageCalls, launchStores } from "../appStores";
import type { Device } from "./device";
import { DUE_ITEM, FREE_PATHS, PLUS_PATHS, type System } from "./system";

export interface AppDriver extends System {
  hasPlus(): boolean;
  listDailyItemKeys(): readonly string[];
  listDueItemKeys(): string[];
}

/** Calls the engines, the persisted stores, the gate and `Billing` as the screens do, without React. */
export async function createAppDriver(device: Device): Promise<AppDriver> {
  const getNow = () => new Date(device.nowMs);
  const billing = createFakeBilling(getNow);
  let stores = await launchStores();
  billing.subscribeToEntitlement((entitlement) => stores.entitlement.state.setState(entitlement));

  const getToday = () => getLocalDay(getNow());
  const getProgress = () => stores.progress.state.getState();
  const hasPlus = () => isEntitled(stores.entitlement.state.getState(), getNow());
  const listDailyItemKeys = () => buildDailySession(getProgress(), getToday(), hasPlus()).itemKeys;
  const listDueItemKeys = () =>
    listItemKeys(getReviewQueue(getProgress(), getToday(), hasPlus()).dueEntries);

  function updateProgress(update: (progress: Progress) => Progress): void {
    stores.progress.state.setState(update);
  }

  async function cacheEntitlement(request: Promise<Entitlement>): Promise<void> {
    try {
      stores.entitlement.state.setState(await request);
    } catch (error) {
      if (!(error instanceof BillingError)) throw error;
    }
  }

  return {
    hasPlus,
    listDailyItemKeys,
    listDueItemKeys,
    answerItem(itemKey, isCorrect, mode) {
      const item = findItemByKey(itemKey);
      if (!item) throw new Error(`Mode "${mode}" served itemKey "${itemKey}", which is in no pack`);
      updateProgress((progress) => recordSampleAnswer(progress, item, isCorrect, getNow(), mode));
    },
    completeLesson: (lessonId, score) =>
      updateProgress((progress) => completeLesson(progress, lessonId, score, getNow())),
    completeDaily: () => updateProgress((progress) => markDay(progress, getToday())),
    completeTimedRun: (tally) =>
      updateProgress((progress) => recordTimedRun(progress, tally, getNow())),
    resetProgress: () => updateProgress(() => EMPTY_PROGRESS),
    setStoreBehavior: billing.setBehavior,
    purchaseProduct: (productId) => cacheEntitlement(billing.purchase(productId)),
    approvePendingPurchase: billing.approvePendingPurchase,
    endPlan: () => billing.setOwnedProduct(null),
    refreshEntitlement: () => cacheEntitlement(billing.getEntitlement()),
    async restartApp() {
      await flushStorageCalls();
      stores = await launchStores();
      await cacheEntitlement(billing.getEntitlement());
    },
    getObservation() {
      const progress = getProgress();
      const { streak, timedBest } = progress;
      const dueItemKeys = listDueItemKeys().sort();
      return {
        unlockedPaths: [...FREE_PATHS, ...PLUS_PATHS].filter(
          (path) => resolveGatedPath(path, hasPlus()) === path,
        ),
        streak: { current: getCurrentStreak(streak, getToday()), longest: streak.longest },
        reviewEntries: Object.fromEntries(
          progress.reviewEntries.map(({ itemKey, stage, dueAt }) => [itemKey, { stage, dueAt }]),
        ),
        dueItemKeys,
        dailyItems: listDailyItemKeys().map((key) => (dueItemKeys.includes(key) ? DUE_ITEM : key)),
        bestScores: Object.fromEntries(
          progress.lessons.map(({ lessonId, bestScore }) => [lessonId, bestScore]),
        ),
        roomPercents: ROOMS.map(({ id }) => getRoomProgress(progress, id).percent),
        timedBest: timedBest && { score: timedBest.score, accuracy: timedBest.accuracy },
        lifetimeTally: getStatistics(progress).lifetimeTally,
      };
    },
  };
}
