import {
  findItem,
  findItemQuiz,
  findLesson,
  type Lesson,
  QUIZZES,
  ROOMS,
  type RoomId,
} from "@tenace/content";
import { type Day, getLocalDay } from "./calendar";
import type { Progress } from "./progress";
import { compareTimestamps } from "./records";
import { getReviewQueue } from "./reviewQueue";

export const DAILY_ITEM_COUNT = 10;

/** `itemKeys` holds due items, then unseen ones; with neither, the items answered longest ago. */
export interface DailySession {
  readonly itemKeys: readonly string[];
  readonly dueCount: number;
  readonly unseenCount: number;
}

function isAccessible(lesson: Lesson | undefined, hasPlus: boolean): lesson is Lesson {
  return lesson !== undefined && (hasPlus || lesson.tier === "free");
}

function listStartedRoomIds(progress: Progress, hasPlus: boolean): RoomId[] {
  const visitedRoomIds = new Set([
    ...progress.lessons.map(({ lessonId }) => findLesson(lessonId)?.roomId),
    ...progress.itemTotals.map(({ itemId }) => findItemQuiz(itemId)?.roomId),
  ]);
  const startedRooms = ROOMS.filter(
    (room) => visitedRoomIds.has(room.id) && (hasPlus || room.tier === "free"),
  );
  return startedRooms.length > 0 ? startedRooms.map((room) => room.id) : ["card"];
}

/** Stops loading packs once the room can fill a session. */
function listUnseenRoomItemIds(
  roomId: RoomId,
  seenItemIds: ReadonlySet<string>,
  hasPlus: boolean,
): string[] {
  const itemIds: string[] = [];
  for (const quiz of QUIZZES) {
    if (itemIds.length >= DAILY_ITEM_COUNT) break;
    if (quiz.roomId !== roomId || !isAccessible(quiz, hasPlus)) continue;
    for (const { id } of quiz.loadPack().items) {
      if (!seenItemIds.has(id)) itemIds.push(id);
    }
  }
  return itemIds;
}

/** Returns unseen items in lesson order, alternating between the started rooms. */
function listUnseenItemIds(progress: Progress, hasPlus: boolean): string[] {
  const seenItemIds = new Set(progress.itemTotals.map(({ itemId }) => itemId));
  const itemIdsByRoom = listStartedRoomIds(progress, hasPlus).map((roomId) =>
    listUnseenRoomItemIds(roomId, seenItemIds, hasPlus),
  );
  const rounds = Array.from({ length: DAILY_ITEM_COUNT }, (_, index) =>
    itemIdsByRoom.flatMap((itemIds) => itemIds[index] ?? []),
  );
  return rounds.flat();
}

function listLeastRecentItemIds(progress: Progress, hasPlus: boolean): string[] {
  const totals = [...progress.itemTotals].sort((first, second) =>
    compareTimestamps(first.lastAnsweredAt, second.lastAnsweredAt),
  );
  const itemIds: string[] = [];
  for (const { itemId } of totals) {
    if (itemIds.length === DAILY_ITEM_COUNT) break;
    if (isAccessible(findItemQuiz(itemId), hasPlus) && findItem(itemId)) itemIds.push(itemId);
  }
  return itemIds;
}

export function buildDailySession(progress: Progress, today: Day, hasPlus: boolean): DailySession {
  const { dueEntries } = getReviewQueue(progress, today, hasPlus);
  const dueKeys = dueEntries.slice(0, DAILY_ITEM_COUNT).map(({ itemKey }) => itemKey);
  const remainingCount = DAILY_ITEM_COUNT - dueKeys.length;
  const unseenKeys =
    remainingCount > 0 ? listUnseenItemIds(progress, hasPlus).slice(0, remainingCount) : [];
  const itemKeys = [...dueKeys, ...unseenKeys];
  return {
    itemKeys: itemKeys.length > 0 ? itemKeys : listLeastRecentItemIds(progress, hasPlus),
    dueCount: dueKeys.length,
    unseenCount: unseenKeys.length,
  };
}

/**
 * Whether `today` counts for the streak and has a session's worth of Daily answers. Fewer answers
 * are enough when `nextSession` has no due or unseen item left.
 */
export function isDailyPracticeDone(
  { attempts, streak }: Progress,
  today: Day,
  nextSession: DailySession,
): boolean {
  const requiredCount = nextSession.dueCount + nextSession.unseenCount > 0 ? DAILY_ITEM_COUNT : 1;
  const attempt = attempts.filter(({ mode }) => mode === "daily").at(-requiredCount);
  return streak.lastDay === today && attempt !== undefined && getLocalDay(attempt.at) === today;
}
