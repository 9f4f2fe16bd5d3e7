import { type Lesson, listRoomLessons, ROOMS } from "@tenace/content";
import { getExtraSet, getTopicQuiz } from "@tenace/content/test/catalogItems";
import { createTimestamp, TODAY } from "../test/builders";
import { completeLesson, findLessonProgress, getRoomProgress } from "./lessons";
import { EMPTY_PROGRESS, type Progress } from "./progress";

const NOW = new Date(createTimestamp(TODAY));

describe("completeLesson", () => {
  const lessonId = getTopicQuiz("card").id;
  const progress = completeLesson(EMPTY_PROGRESS, lessonId, 7, NOW);

  test("stores the score and the time", () => {
    expect(findLessonProgress(progress, lessonId)).toEqual({
      lessonId,
      bestScore: 7,
      completed: true,
      updatedAt: NOW.toISOString(),
    });
  });

  test.each([
    [9, 9],
    [4, 7],
  ])("after 7, a score of %i leaves a best of %i", (score, bestScore) => {
    expect(completeLesson(progress, lessonId, score, NOW).lessons).toMatchObject([{ bestScore }]);
  });

  test("marks the day for the streak", () => {
    expect(progress.streak).toEqual({ current: 1, longest: 1, lastDay: TODAY });
  });
});

describe("getRoomProgress", () => {
  const coreLessons = listRoomLessons("card").filter((lesson) => !lesson.isExtra);

  function completeLessons(lessons: Lesson[]): Progress {
    return lessons.reduce(
      (progress, { id }) => completeLesson(progress, id, 0, NOW),
      EMPTY_PROGRESS,
    );
  }

  test.each(ROOMS)("the room $id starts at 0 percent", ({ id }) => {
    expect(getRoomProgress(EMPTY_PROGRESS, id).percent).toBe(0);
  });

  test.each([
    ["half of the core lessons", 50, coreLessons.filter(({ kind }) => kind === "cards")],
    ["every core lesson and no extra set", 100, coreLessons],
    ["every lesson and extra set", 100, listRoomLessons("card")],
    ["only an extra set", 0, [getExtraSet("card")]],
    ["another room", 0, listRoomLessons("auction")],
  ])("completing %s gives %i percent", (_, percent, lessons) => {
    expect(getRoomProgress(completeLessons(lessons), "card").percent).toBe(percent);
  });

  test("the next lesson is the first incomplete one", () => {
    const progress = completeLessons([...coreLessons.slice(0, 2), ...coreLessons.slice(3, 5)]);
    expect(getRoomProgress(progress, "card").nextLesson).toBe(coreLessons[2]);
  });

  test("a complete room has no next lesson", () => {
    expect(getRoomProgress(completeLessons(coreLessons), "card").nextLesson).toBeUndefined();
  });
});
