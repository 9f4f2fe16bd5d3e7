import { type Item, type Lesson, QUIZZES, type RoomId } from "../src";

export const CATALOG_ITEMS: Item[] = QUIZZES.flatMap((quiz) => quiz.loadPack().items);

export const PLAY_ITEMS = CATALOG_ITEMS.filter((item) => item.kind === "play");

/** Returns `values[index]`, and throws when there is none. */
export function getElement<Value>(values: readonly Value[], index: number): Value {
  const value = values[index];
  if (value === undefined)
    throw new Error(`Expected index below ${values.length}; received ${index}`);
  return value;
}

export function getTopicQuiz(roomId: RoomId, topicIndex = 0): Lesson {
  return getElement(
    QUIZZES.filter((quiz) => quiz.roomId === roomId && !quiz.isExtra),
    topicIndex,
  );
}

export function getExtraSet(roomId: RoomId): Lesson {
  return getElement(
    QUIZZES.filter((quiz) => quiz.roomId === roomId && quiz.isExtra),
    0,
  );
}

export function listItemIds(quiz: Lesson): string[] {
  return quiz.loadPack().items.map(({ id }) => id);
}

export function getFirstItem(quiz: Lesson): Item {
  return getElement(quiz.loadPack().items, 0);
}
