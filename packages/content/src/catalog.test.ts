import { CATALOG_ITEMS, getExtraSet, getTopicQuiz } from "../test/catalogItems";
import { findItem, findLesson, LESSONS, listRoomLessons } from "./catalog";
import { findRoom, listRooms } from "./rooms";

test.each([
  ["free", ["card", "auction", "declarer", "defense"]],
  ["plus", ["conventions", "advanced-play", "duplicate"]],
] as const)("the %s rooms are %j", (tier, roomIds) => {
  expect(listRooms(tier).map(({ id }) => id)).toEqual(roomIds);
});

test("a topic is its coaching cards followed by its quiz", () => {
  const { packId } = getTopicQuiz("card");
  expect(listRoomLessons("card").slice(0, 2)).toMatchObject([
    { packId, kind: "cards" },
    { packId, kind: "quiz" },
  ]);
});

test("an extra set is a quiz alone", () => {
  const { packId } = getExtraSet("card");
  expect(LESSONS.filter((lesson) => lesson.packId === packId)).toMatchObject([{ kind: "quiz" }]);
});

test("extra sets follow the room's topics", () => {
  const extraFlags = listRoomLessons("card").map(({ isExtra }) => isExtra);
  expect(extraFlags.indexOf(true)).toBe(extraFlags.lastIndexOf(false) + 1);
});

test.each([
  ["a beginner topic", "free", getTopicQuiz("card")],
  ["an extra set in a free room", "plus", getExtraSet("card")],
  ["an advanced topic", "plus", getTopicQuiz("conventions")],
])("%s has the tier %s", (_, tier, quiz) => {
  expect(quiz.tier).toBe(tier);
});

test("every lesson is found by its id", () => {
  expect(LESSONS.filter((lesson) => findLesson(lesson.id) !== lesson)).toEqual([]);
});

test("every item is found by its id", () => {
  expect(CATALOG_ITEMS.filter((item) => findItem(item.id) !== item)).toEqual([]);
});

test.each(["", "constructor", "card-removed-01", `${getTopicQuiz("card").packId}-99`])(
  "the unknown id %p finds nothing",
  (id) => {
    expect([findRoom(id), findLesson(id), findItem(id)]).toEqual([undefined, undefined, undefined]);
  },
);
