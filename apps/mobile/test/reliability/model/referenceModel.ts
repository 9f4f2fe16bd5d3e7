// The product rules, restated without the learning engine, the gate or dayjs. Only the catalog's
// data is shared with the app.
import { LESSONS, QUIZZES, ROOMS } from "@tenace/content";
import type { Device } from "./device";
import { DUE_ITEM, FREE_PATHS, type Observation, PLUS_PATHS, type System } from "./system";

const DAY_MS = 24 * 60 * 60 * 1000;
const INTERVAL_DAYS_BY_STAGE: Record<number, number> = { 1: 1, 2: 3, 3: 7, 4: 14, 5: 30 };
const OFFLINE_TRUST_DAYS = 7;
const FREE_MISS_COUNT = 10;
const DAILY_ITEM_COUNT = 10;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Returns the local date as a count of days since 1970-01-01. */
function getDayNumber({ nowMs, timeZone }: Device): number {
  // The Swedish locale formats a date as "YYYY-MM-DD".
  const dateFormat = dateFormats.get(timeZone) ?? new Intl.DateTimeFormat("sv", { timeZone });
  dateFormats.set(timeZone, dateFormat);
  return Date.parse(dateFormat.format(nowMs)) / DAY_MS;
}

function formatDayNumber(dayNumber: number): string {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

function listInstalledItems() {
  return QUIZZES.flatMap(({ roomId, tier, loadPack }) =>
    loadPack().items.map(({ id }) => ({ id, roomId, tier })),
  );
}

function createEmptyProgress() {
  return {
    entries: new Map<string, { stage: number; dueDay: number; missedAtMs: number }>(),
    answerTimesMs: new Map<string, number>(),
    bestScores: new Map<string, number>(),
    startedRoomIds: new Set<string | undefined>(),
    streak: { current: 0, longest: 0, lastDay: Number.NEGATIVE_INFINITY },
    timedBest: null as Observation["timedBest"],
    lifetimeTally: { answerCount: 0, correctCount: 0 },
  };
}

export function createReferenceModel(device: Device): System {
  let installedItems = listInstalledItems();
  let progress = createEmptyProgress();
  let storeBehavior = "succeed";
  let ownedProduct: string | null = null;
  let pendingProduct: string | null = null;
  let cachedPlan = { product: null as string | null, checkedAtMs: 0 };

  function cachePlan(): void {
    cachedPlan = { product: ownedProduct, checkedAtMs: device.nowMs };
  }

  function refreshEntitlement(): void {
    if (storeBehavior !== "unreachable") cachePlan();
  }

  function grantProduct(productId: string): void {
    if (ownedProduct !== "lifetime") ownedProduct = productId;
    pendingProduct = null;
    cachePlan();
  }

  function hasPlus(): boolean {
    if (cachedPlan.product === null) return false;
    if (cachedPlan.product === "lifetime") return true;
    return Math.abs(device.nowMs - cachedPlan.checkedAtMs) <= OFFLINE_TRUST_DAYS * DAY_MS;
  }

  function filterUnlocked<Value extends { tier: string }>(values: readonly Value[]) {
    return hasPlus() ? values : values.filter(({ tier }) => tier === "free");
  }

  function getUnlockedItemIds(): Set<string> {
    return new Set(filterUnlocked(installedItems).map(({ id }) => id));
  }

  function markToday(): void {
    const today = getDayNumber(device);
    const { streak } = progress;
    if (today <= streak.lastDay) return;
    streak.current = today === streak.lastDay + 1 ? streak.current + 1 : 1;
    streak.longest = Math.max(streak.longest, streak.current);
    streak.lastDay = today;
  }

  function listRecentFreeEntries() {
    const freeItemIds = getUnlockedItemIds();
    return [...progress.entries]
      .filter(([itemKey]) => freeItemIds.has(itemKey))
      .sort(([, first], [, second]) => second.missedAtMs - first.missedAtMs)
      .slice(0, FREE_MISS_COUNT);
  }

  function listDueItemKeys(today: number): string[] {
    const entries = hasPlus() ? [...progress.entries] : listRecentFreeEntries();
    return entries.filter(([, { dueDay }]) => dueDay <= today).map(([itemKey]) => itemKey);
  }

  /** In lesson order, alternating between the started rooms. */
  function listUnseenItemIds(): string[] {
    const startedRoomIds = filterUnlocked(ROOMS)
      .map(({ id }) => id)
      .filter((roomId) => progress.startedRoomIds.has(roomId));
    return (startedRoomIds.length > 0 ? startedRoomIds : ["card"])
      .flatMap((roomId) =>
        filterUnlocked(installedItems)
          .filter((item) => item.roomId === roomId && !progress.answerTimesMs.has(item.id))
          .map(({ id }, indexInRoom) => ({ id, indexInRoom })),
      )
      .sort((first, second) => first.indexInRoom - second.indexInRoom)
      .map(({ id }) => id);
  }

  function listLeastRecentItemIds(): string[] {
    const unlockedItemIds = getUnlockedItemIds();
    return [...progress.answerTimesMs]
      .filter(([itemKey]) => unlockedItemIds.has(itemKey))
      .sort(([, firstMs], [, secondMs]) => firstMs - secondMs)
      .map(([itemKey]) => itemKey);
  }

  function listDailyItems(dueCount: number): string[] {
    const items = [...Array(dueCount).fill(DUE_ITEM), ...listUnseenItemIds()];
    return (items.length > 0 ? items : listLeastRecentItemIds()).slice(0, DAILY_ITEM_COUNT);
  }

  function getRoomPercent(roomId: string): number {
    const coreLessons = LESSONS.filter((lesson) => lesson.roomId === roomId && !lesson.isExtra);
    const completedLessons = coreLessons.filter(({ id }) => progress.bestScores.has(id));
    return Math.round((100 * completedLessons.length) / coreLessons.length);
  }

  return {
    answerItem(itemKey, isCorrect, mode) {
      progress.lifetimeTally.answerCount += 1;
      if (isCorrect) progress.lifetimeTally.correctCount += 1;
      progress.answerTimesMs.set(itemKey, device.nowMs);
      progress.startedRoomIds.add(installedItems.find(({ id }) => id === itemKey)?.roomId);

      const today = getDayNumber(device);
      const entry = progress.entries.get(itemKey);
      if (!isCorrect) {
        progress.entries.set(itemKey, { stage: 0, dueDay: today + 1, missedAtMs: device.nowMs });
      } else if (entry && entry.dueDay <= today && (mode === "review" || mode === "daily")) {
        entry.stage += 1;
        const intervalDays = INTERVAL_DAYS_BY_STAGE[entry.stage];
        if (intervalDays) entry.dueDay = today + intervalDays;
        else progress.entries.delete(itemKey);
      }
    },
    completeLesson(lessonId, score) {
      progress.bestScores.set(lessonId, Math.max(score, progress.bestScores.get(lessonId) ?? 0));
      progress.startedRoomIds.add(LESSONS.find(({ id }) => id === lessonId)?.roomId);
      markToday();
    },
    completeDaily: markToday,
    completeTimedRun({ answerCount, correctCount }) {
      if (correctCount <= (progress.timedBest?.score ?? 0)) return;
      progress.timedBest = { score: correctCount, accuracy: correctCount / answerCount };
    },
    resetProgress() {
      progress = createEmptyProgress();
    },
    setStoreBehavior(behavior) {
      storeBehavior = behavior;
    },
    purchaseProduct(productId) {
      if (storeBehavior === "succeed") grantProduct(productId);
      if (storeBehavior === "pending") pendingProduct = productId;
    },
    approvePendingPurchase() {
      if (pendingProduct) grantProduct(pendingProduct);
    },
    endPlan() {
      ownedProduct = null;
    },
    refreshEntitlement,
    restartApp() {
      const previousItems = installedItems;
      installedItems = listInstalledItems();
      const installedItemIds = new Set(installedItems.map(({ id }) => id));
      for (const { id } of previousItems) {
        if (!installedItemIds.has(id)) progress.entries.delete(id);
      }
      refreshEntitlement();
    },
    getObservation() {
      const today = getDayNumber(device);
      const dueItemKeys = listDueItemKeys(today).sort();
      const { current, longest, lastDay } = progress.streak;
      return {
        unlockedPaths: hasPlus() ? [...FREE_PATHS, ...PLUS_PATHS] : FREE_PATHS,
        streak: { current: lastDay < today - 1 ? 0 : current, longest },
        reviewEntries: Object.fromEntries(
          [...progress.entries].map(([itemKey, { stage, dueDay }]) => [
            itemKey,
            { stage, dueAt: formatDayNumber(dueDay) },
          ]),
        ),
        dueItemKeys,
        dailyItems: listDailyItems(dueItemKeys.length),
        bestScores: Object.fromEntries(progress.bestScores),
        roomPercents: ROOMS.map(({ id }) => getRoomPercent(id)),
        timedBest: progress.timedBest,
        lifetimeTally: progress.lifetimeTally,
      };
    },
  };
}
