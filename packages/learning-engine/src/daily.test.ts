import { QUIZZES } from "@tenace/content";
import { getExtraSet, getTopicQuiz, listItemIds } from "@tenace/content/test/catalogItems";
import {
  createCorrectAttempt,
  createMiss,
  createMisses,
  createTimestamp,
  FREE_ITEM_ID,
  GENERATED_HAND,
  recordAttempts,
  TODAY,
  YESTERDAY,
} from "../test/builders";
import { buildDailySession, type DailySession, isDailyPracticeDone } from "./daily";
import { completeLesson } from "./lessons";
import { EMPTY_PROGRESS, type Progress } from "./progress";

const CARD_ITEM_IDS = listItemIds(getTopicQuiz("card"));
const AUCTION_ITEM_IDS = listItemIds(getTopicQuiz("auction"));

function buildFreeSession(progress: Progress): DailySession {
  return buildDailySession(progress, TODAY, false);
}

function buildPlusSession(progress: Progress): DailySession {
  return buildDailySession(progress, TODAY, true);
}

test("a new learner gets the first 10 items of the Card room", () => {
  expect(buildFreeSession(EMPTY_PROGRESS)).toEqual({
    itemKeys: CARD_ITEM_IDS,
    dueCount: 0,
    unseenCount: 10,
  });
});

test("due items come before unseen items", () => {
  const missedIds = CARD_ITEM_IDS.slice(8);
  expect(buildFreeSession(recordAttempts(createMisses(missedIds, YESTERDAY)))).toEqual({
    itemKeys: [...missedIds, ...CARD_ITEM_IDS.slice(0, 8)],
    dueCount: 2,
    unseenCount: 8,
  });
});

test("an item missed today is not served", () => {
  expect(buildFreeSession(recordAttempts([createMiss(FREE_ITEM_ID)])).itemKeys).not.toContain(
    FREE_ITEM_ID,
  );
});

test("a backlog is limited to the 10 most overdue items", () => {
  const progress = recordAttempts([
    ...createMisses(AUCTION_ITEM_IDS, "2027-01-01"),
    ...createMisses(CARD_ITEM_IDS, YESTERDAY),
  ]);
  expect(buildPlusSession(progress)).toEqual({
    itemKeys: AUCTION_ITEM_IDS,
    dueCount: 10,
    unseenCount: 0,
  });
});

test("coaching cards start a room, and only started rooms supply unseen items", () => {
  const lessonId = `${getTopicQuiz("auction").packId}-cards`;
  const progress = completeLesson(EMPTY_PROGRESS, lessonId, 0, new Date(createTimestamp(TODAY)));
  expect(buildFreeSession(progress).itemKeys).toEqual(AUCTION_ITEM_IDS);
});

test("unseen items alternate between rooms, in lesson order", () => {
  const progress = recordAttempts(
    [...AUCTION_ITEM_IDS, ...CARD_ITEM_IDS].map((itemId) => createCorrectAttempt(itemId)),
  );
  const cardIds = listItemIds(getTopicQuiz("card", 1));
  const auctionIds = listItemIds(getTopicQuiz("auction", 1));
  expect(buildFreeSession(progress).itemKeys).toEqual(
    [0, 1, 2, 3, 4].flatMap((index) => [cardIds[index], auctionIds[index]]),
  );
});

describe("with every free item of the started room answered", () => {
  const freeIds = QUIZZES.filter((quiz) => quiz.roomId === "card" && !quiz.isExtra).flatMap(
    listItemIds,
  );
  const progress = recordAttempts(
    freeIds.map((itemId, index) =>
      createCorrectAttempt(itemId, YESTERDAY, { at: createTimestamp(YESTERDAY, index) }),
    ),
  );

  test("a free learner gets the items answered longest ago", () => {
    expect(buildFreeSession(progress)).toEqual({
      itemKeys: freeIds.slice(0, 10),
      dueCount: 0,
      unseenCount: 0,
    });
  });

  test("answering those again brings up the next oldest", () => {
    const attempts = freeIds.slice(0, 10).map((itemId) => createCorrectAttempt(itemId));
    expect(buildFreeSession(recordAttempts(attempts, progress)).itemKeys).toEqual(
      freeIds.slice(10, 20),
    );
  });

  test("a subscriber continues with the extra sets", () => {
    expect(buildPlusSession(progress).itemKeys).toEqual(listItemIds(getExtraSet("card")));
  });
});

describe("with misses only in Plus content", () => {
  const plusKeys = [GENERATED_HAND, ...listItemIds(getTopicQuiz("conventions")).slice(0, 2)];
  const progress = recordAttempts(createMisses(plusKeys, YESTERDAY));

  test("a lapsed subscriber gets the Card room", () => {
    expect(buildFreeSession(progress)).toEqual({
      itemKeys: CARD_ITEM_IDS,
      dueCount: 0,
      unseenCount: 10,
    });
  });

  test("an active subscriber gets the misses first", () => {
    expect(buildPlusSession(progress).itemKeys.slice(0, 3)).toEqual(plusKeys);
  });
});

describe("the day's practice", () => {
  const markedProgress = { ...EMPTY_PROGRESS, streak: { current: 1, longest: 1, lastDay: TODAY } };
  const attempts = CARD_ITEM_IDS.map((itemId) => createMiss(itemId, TODAY, { mode: "daily" }));
  const fullSession = buildFreeSession(EMPTY_PROGRESS);

  test.each([
    { situation: "ten Daily answers", attempts, expected: true },
    { situation: "a Daily session left early", attempts: attempts.slice(1), expected: false },
    { situation: "a lesson", attempts: createMisses(CARD_ITEM_IDS, TODAY), expected: false },
    {
      situation: "yesterday's Daily session",
      attempts: attempts.map((attempt) => ({ ...attempt, at: createTimestamp(YESTERDAY) })),
      expected: false,
    },
  ])("is done after $situation: $expected", ({ attempts, expected }) => {
    expect(isDailyPracticeDone({ ...markedProgress, attempts }, TODAY, fullSession)).toBe(expected);
  });

  test("is done after a short session that used every due and unseen item", () => {
    const progress = { ...markedProgress, attempts: attempts.slice(7) };

    expect(isDailyPracticeDone(progress, TODAY, { ...fullSession, unseenCount: 0 })).toBe(true);
  });
});
