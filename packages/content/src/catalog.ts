import { ROOMS, type Room, type RoomId, type Tier } from "./rooms";
import type { Item, Pack } from "./schema";

/** A topic yields a "cards" lesson and a "quiz" lesson; an extra set yields a quiz alone. */
export interface Lesson {
  readonly id: string;
  readonly roomId: RoomId;
  readonly packId: string;
  readonly kind: "cards" | "quiz";
  readonly isExtra: boolean;
  readonly tier: Tier;
  readonly loadPack: () => Pack;
}

function createRoomLessons(room: Room): Lesson[] {
  function createLesson(
    [packId, loadPack]: [string, () => Pack],
    kind: Lesson["kind"],
    isExtra: boolean,
  ): Lesson {
    const tier = isExtra ? "plus" : room.tier;
    return { id: `${packId}-${kind}`, roomId: room.id, packId, kind, isExtra, tier, loadPack };
  }
  return [
    ...Object.entries(room.packs.topics).flatMap((entry) => [
      createLesson(entry, "cards", false),
      createLesson(entry, "quiz", false),
    ]),
    ...Object.entries(room.packs.extraSets).map((entry) => createLesson(entry, "quiz", true)),
  ];
}

/** In room order, then lesson order. */
export const LESSONS: readonly Lesson[] = ROOMS.flatMap(createRoomLessons);

export const QUIZZES: readonly Lesson[] = LESSONS.filter((lesson) => lesson.kind === "quiz");

const LESSONS_BY_ID = new Map(LESSONS.map((lesson) => [lesson.id, lesson]));
const QUIZZES_BY_PACK_ID = new Map(QUIZZES.map((quiz) => [quiz.packId, quiz]));

export function findLesson(lessonId: string): Lesson | undefined {
  return LESSONS_BY_ID.get(lessonId);
}

export function findPackLesson(packId: string, kind: Lesson["kind"]): Lesson | undefined {
  return findLesson(`${packId}-${kind}`);
}

export function listRoomLessons(roomId: RoomId): Lesson[] {
  return LESSONS.filter((lesson) => lesson.roomId === roomId);
}

/** An item id is its pack id and a number, so this lookup loads no pack. */
export function findItemQuiz(itemId: string): Lesson | undefined {
  return QUIZZES_BY_PACK_ID.get(itemId.slice(0, itemId.lastIndexOf("-")));
}

export function findItem(itemId: string): Item | undefined {
  return findItemQuiz(itemId)
    ?.loadPack()
    .items.find((item) => item.id === itemId);
}
