import { formatHand, generatePracticeHand } from "@tenace/bridge-engine";
import { createSeededRandom } from "@tenace/bridge-engine/test/seededRandom";
import { getTopicQuiz } from "@tenace/content/test/catalogItems";
import {
  createCorrectAttempt,
  createMiss,
  createProgress,
  createReviewEntry,
  createTimestamp,
  FREE_ITEM_ID,
  GENERATED_HAND,
  listItemKeys,
  recordAttempts,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from "../test/builders";
import { type Attempt, DRILL_MODES, type ReviewEntry } from "./progress";
import { dropOrphanedEntries, getReviewChange } from "./reviewSchedule";

function applyAttempt(
  reviewEntries: readonly ReviewEntry[],
  attempt: Attempt,
): readonly ReviewEntry[] {
  return recordAttempts([attempt], createProgress({ reviewEntries })).reviewEntries;
}

function createCorrectReview(day = TODAY): Attempt {
  return createCorrectAttempt(FREE_ITEM_ID, day, { mode: "review" });
}

describe("a wrong answer", () => {
  test.each([FREE_ITEM_ID, GENERATED_HAND])(
    "to %s creates an entry at stage 0, due tomorrow",
    (itemKey) => {
      expect(applyAttempt([], createMiss(itemKey))).toEqual([
        {
          itemKey,
          stage: 0,
          dueAt: TOMORROW,
          lastResult: false,
          createdAt: createTimestamp(TODAY),
          lastMissedAt: createTimestamp(TODAY),
        },
      ]);
    },
  );

  test.each(DRILL_MODES)("in %s mode resets an entry, even before it is due", (mode) => {
    const entry = createReviewEntry({ stage: 5, dueAt: "2027-02-01", lastResult: true });
    expect(applyAttempt([entry], createMiss(FREE_ITEM_ID, TODAY, { mode }))).toEqual([
      {
        ...entry,
        stage: 0,
        dueAt: TOMORROW,
        lastResult: false,
        lastMissedAt: createTimestamp(TODAY),
      },
    ]);
  });
});

describe("a correct answer", () => {
  const entry = createReviewEntry();

  test.each(["review", "daily"] as const)("in %s mode advances a due entry", (mode) => {
    expect(applyAttempt([entry], createCorrectAttempt(FREE_ITEM_ID, TODAY, { mode }))).toEqual([
      { ...entry, stage: 1, dueAt: TOMORROW, lastResult: true },
    ]);
  });

  test.each(["lesson", "endless", "timed"] as const)(
    "in %s mode leaves a due entry unchanged",
    (mode) => {
      expect(applyAttempt([entry], createCorrectAttempt(FREE_ITEM_ID, TODAY, { mode }))).toEqual([
        entry,
      ]);
    },
  );

  test("leaves an entry unchanged before it is due", () => {
    expect(applyAttempt([entry], createCorrectReview(YESTERDAY))).toEqual([entry]);
  });

  test("creates no entry", () => {
    expect(applyAttempt([], createCorrectReview())).toEqual([]);
  });

  test("counts an overdue entry's next interval from the day of the review", () => {
    const overdueEntry = createReviewEntry({ stage: 1, dueAt: "2026-12-01" });
    expect(applyAttempt([overdueEntry], createCorrectReview())).toMatchObject([
      { stage: 2, dueAt: "2027-01-16" },
    ]);
  });

  test("at stage 5 is reported as a retirement", () => {
    expect(getReviewChange([createReviewEntry({ stage: 5 })], createCorrectReview()).kind).toBe(
      "retired",
    );
  });
});

test("a miss returns after 1, 1, 3, 7, 14 and 30 days, then retires", () => {
  const reviewDays = [
    "2027-01-02",
    "2027-01-03",
    "2027-01-06",
    "2027-01-13",
    "2027-01-27",
    "2027-02-26",
  ];
  let entries = applyAttempt([], createMiss(FREE_ITEM_ID, "2027-01-01"));
  for (const [stage, dueAt] of reviewDays.entries()) {
    expect(entries).toMatchObject([{ stage, dueAt }]);
    entries = applyAttempt(entries, createCorrectReview(dueAt));
  }
  expect(entries).toEqual([]);
});

test("entries stay ordered by due date", () => {
  const entries = [
    createReviewEntry({ itemKey: "first", dueAt: TODAY }),
    createReviewEntry({ itemKey: "last", dueAt: "2027-02-01" }),
  ];
  expect(listItemKeys(applyAttempt(entries, createMiss(FREE_ITEM_ID)))).toEqual([
    "first",
    FREE_ITEM_ID,
    "last",
  ]);
});

describe("the limit of 5,000 generated hands", () => {
  const getRandomNumber = createSeededRandom(1);
  const newerEntries = Array.from({ length: 4999 }, () =>
    createReviewEntry({ itemKey: formatHand(generatePracticeHand(getRandomNumber)) }),
  );
  const oldestEntry = createReviewEntry({
    itemKey: "S:KQ74 H:AJ62 D:K83 C:95",
    createdAt: createTimestamp("2026-06-01"),
  });
  const fullEntries = [...newerEntries, oldestEntry];

  test("admits the 5,000th", () => {
    expect(applyAttempt(newerEntries, createMiss(GENERATED_HAND))).toHaveLength(5000);
  });

  test("evicts the oldest hand, and not an older written item", () => {
    const writtenEntry = createReviewEntry({ createdAt: createTimestamp("2026-01-01") });
    const entries = applyAttempt([writtenEntry, ...fullEntries], createMiss(GENERATED_HAND));
    expect(listItemKeys(entries)).toEqual([
      FREE_ITEM_ID,
      ...listItemKeys(newerEntries),
      GENERATED_HAND,
    ]);
  });

  test("evicts nothing when a stored hand is missed again", () => {
    expect(listItemKeys(applyAttempt(fullEntries, createMiss(oldestEntry.itemKey)))).toEqual(
      listItemKeys(fullEntries),
    );
  });

  test("does not apply to written items", () => {
    expect(applyAttempt(fullEntries, createMiss(FREE_ITEM_ID))).toHaveLength(5001);
  });
});

test("dropOrphanedEntries drops only the items that have left the packs", () => {
  const itemKeys = [
    FREE_ITEM_ID,
    "card-removed-01",
    `${getTopicQuiz("card").packId}-99`,
    GENERATED_HAND,
  ];
  const progress = createProgress({
    reviewEntries: itemKeys.map((itemKey) => createReviewEntry({ itemKey })),
  });
  expect(listItemKeys(dropOrphanedEntries(progress).reviewEntries)).toEqual([
    FREE_ITEM_ID,
    GENERATED_HAND,
  ]);
});
