import { createBidItem } from "@tenace/content/test/builders";
import { CATALOG_ITEMS, getElement } from "@tenace/content/test/catalogItems";
import {
  createCorrectAttempt,
  createMiss,
  createTimestamp,
  FREE_ITEM_ID,
  GENERATED_HAND,
  recordAttempts,
  TODAY,
  YESTERDAY,
} from "../test/builders";
import { createAttempt, recordAttempt } from "./attempts";
import { gradeAnswer } from "./grading";
import { createHandItem } from "./items";
import { EMPTY_PROGRESS } from "./progress";
import { markDay } from "./streak";

describe("createAttempt", () => {
  const context = { id: "attempt", at: createTimestamp(TODAY), mode: "daily" } as const;

  test("stores the id of a written item", () => {
    const item = createBidItem();
    expect(createAttempt(item, gradeAnswer(item, "1NT"), context)).toEqual({
      ...context,
      itemId: item.id,
      generatedHand: null,
      chosen: "1NT",
      correct: false,
    });
  });

  test("stores the hand string of a generated item", () => {
    const item = createHandItem(GENERATED_HAND);
    expect(createAttempt(item, gradeAnswer(item, "1S"), context)).toMatchObject({
      itemId: null,
      generatedHand: GENERATED_HAND,
      correct: true,
    });
  });
});

describe("recordAttempt", () => {
  test("keeps the latest 500 attempts", () => {
    const attempts = Array.from({ length: 501 }, (_, index) =>
      createCorrectAttempt(FREE_ITEM_ID, TODAY, { id: `attempt-${index}` }),
    );
    expect(recordAttempts(attempts).attempts).toEqual(attempts.slice(1));
  });

  test("totals the answers to a written item", () => {
    const progress = recordAttempts([
      createMiss(FREE_ITEM_ID, YESTERDAY),
      createCorrectAttempt(FREE_ITEM_ID),
    ]);
    expect(progress.itemTotals).toEqual([
      {
        itemId: FREE_ITEM_ID,
        answerCount: 2,
        correctCount: 1,
        lastAnsweredAt: createTimestamp(TODAY),
      },
    ]);
  });

  test("keeps no item total for a generated hand", () => {
    expect(recordAttempts([createMiss(GENERATED_HAND)]).itemTotals).toEqual([]);
  });

  test("totals written and generated hands under their opening rule", () => {
    const passItems = CATALOG_ITEMS.filter((item) => item.kind === "bid" && item.answer === "Pass");
    const progress = recordAttempts([
      createMiss(getElement(passItems, 0).id),
      createCorrectAttempt("S:AKJ52 H:K4 D:873 C:962"),
    ]);
    expect(progress.ruleTotals).toEqual([
      { ruleId: "too-few-points", answerCount: 2, correctCount: 1 },
    ]);
  });

  test("totals each day without marking it", () => {
    const progress = recordAttempts([
      createMiss(FREE_ITEM_ID, YESTERDAY),
      createMiss(GENERATED_HAND),
      createCorrectAttempt(FREE_ITEM_ID),
    ]);
    expect(progress.dayTotals).toEqual([
      { day: YESTERDAY, answerCount: 1, correctCount: 0, isMarked: false },
      { day: TODAY, answerCount: 2, correctCount: 1, isMarked: false },
    ]);
  });

  test("leaves a marked day marked", () => {
    const progress = recordAttempt(markDay(EMPTY_PROGRESS, TODAY), createMiss(FREE_ITEM_ID));
    expect(progress.dayTotals).toMatchObject([{ day: TODAY, isMarked: true }]);
  });

  test("completes no lesson and extends no streak", () => {
    expect(recordAttempts([createCorrectAttempt(FREE_ITEM_ID)])).toMatchObject({
      lessons: [],
      streak: { current: 0, lastDay: null },
    });
  });

  test("does not mutate the earlier progress", () => {
    const progress = recordAttempts([createMiss(FREE_ITEM_ID, YESTERDAY)]);
    const originalJson = JSON.stringify(progress);
    recordAttempt(progress, createMiss(FREE_ITEM_ID));
    expect(JSON.stringify(progress)).toBe(originalJson);
  });
});
