import type { Lesson } from "@tenace/content";
import { getFirstItem, getTopicQuiz } from "@tenace/content/test/catalogItems";
import {
  createCorrectAttempt,
  createMiss,
  GENERATED_HAND,
  recordAttempts,
  TODAY,
  YESTERDAY,
} from "../test/builders";
import { type Attempt, EMPTY_PROGRESS } from "./progress";
import { getStatistics, listRecentDayTotals } from "./statistics";
import { markDay } from "./streak";

function createQuizAttempts(
  quiz: Lesson,
  correctCount: number,
  answerCount: number,
  day = TODAY,
): Attempt[] {
  return Array.from({ length: answerCount }, (_, index) =>
    createCorrectAttempt(getFirstItem(quiz).id, day, { correct: index < correctCount }),
  );
}

function listWeakestQuizzes(attempts: Attempt[]): Lesson[] {
  return getStatistics(recordAttempts(attempts)).weakestTopics.map(({ quiz }) => quiz);
}

const cardQuiz = getTopicQuiz("card");

test("empty progress has no figures", () => {
  expect(getStatistics(EMPTY_PROGRESS)).toEqual({
    lifetimeTally: { answerCount: 0, correctCount: 0 },
    roomTallies: [],
    weakestTopics: [],
  });
});

test.each([GENERATED_HAND, "card-removed-01"])(
  "an answer to %s counts only in the lifetime tally",
  (itemKey) => {
    expect(getStatistics(recordAttempts([createMiss(itemKey)]))).toMatchObject({
      lifetimeTally: { answerCount: 1 },
      roomTallies: [],
    });
  },
);

describe("after the attempt limit has dropped the first 200 of 700 answers", () => {
  const progress = recordAttempts([
    ...createQuizAttempts(cardQuiz, 50, 200, YESTERDAY),
    ...createQuizAttempts(getTopicQuiz("auction"), 500, 500),
  ]);
  const statistics = getStatistics(progress);

  test("the lifetime tally includes them", () => {
    expect(statistics.lifetimeTally).toEqual({ answerCount: 700, correctCount: 550 });
  });

  test("the room tallies include them", () => {
    expect(statistics.roomTallies).toMatchObject([
      { room: { id: "card" }, answerCount: 200, correctCount: 50 },
      { room: { id: "auction" }, answerCount: 500, correctCount: 500 },
    ]);
  });

  test("the weakest topics include them", () => {
    expect(statistics.weakestTopics).toEqual([
      { quiz: cardQuiz, answerCount: 200, correctCount: 50 },
    ]);
  });

  test("the calendar includes them", () => {
    expect(listRecentDayTotals(progress, TODAY, 1)).toContainEqual({
      day: YESTERDAY,
      answerCount: 200,
      correctCount: 50,
      isMarked: false,
    });
  });
});

describe("the weakest topics", () => {
  test("are the four with the lowest accuracy, lowest first", () => {
    const attempts = [5, 8, 1, 7, 3].flatMap((correctCount, topicIndex) =>
      createQuizAttempts(getTopicQuiz("card", topicIndex), correctCount, 10),
    );
    expect(listWeakestQuizzes(attempts)).toEqual(
      [2, 4, 0, 3].map((topicIndex) => getTopicQuiz("card", topicIndex)),
    );
  });

  test.each([
    [0, 2],
    [19, 20],
  ])("exclude a topic with %i of %i correct", (correctCount, answerCount) => {
    expect(listWeakestQuizzes(createQuizAttempts(cardQuiz, correctCount, answerCount))).toEqual([]);
  });
});

describe("a five-week calendar on Wednesday, January 13", () => {
  const progress = ["2026-12-13", "2026-12-14", TODAY].reduce(markDay, EMPTY_PROGRESS);
  const totals = listRecentDayTotals(progress, TODAY, 5);

  test("has the 35 days from Monday, December 14 to Sunday, January 17", () => {
    expect(totals).toHaveLength(35);
    expect([totals[0]?.day, totals.at(-1)?.day]).toEqual(["2026-12-14", "2027-01-17"]);
  });

  test("shows the marked days in that range", () => {
    expect(totals.filter(({ isMarked }) => isMarked).map(({ day }) => day)).toEqual([
      "2026-12-14",
      TODAY,
    ]);
  });
});
