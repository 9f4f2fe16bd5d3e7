import { getExtraSet, getFirstItem, getTopicQuiz } from "@tenace/content/test/catalogItems";
import { createMiss, FREE_ITEM_ID, GENERATED_HAND, TODAY } from "../test/builders";
import { createHandItem, findCoachingLesson, findItemByKey, getAttemptItemKey } from "./items";

describe("findItemByKey", () => {
  test("turns a hand string into a bid item with that key", () => {
    expect(findItemByKey(GENERATED_HAND)).toMatchObject({
      id: GENERATED_HAND,
      kind: "bid",
      hand: GENERATED_HAND,
      answer: "1S",
    });
  });

  test("finds a written item", () => {
    expect(findItemByKey(FREE_ITEM_ID)?.id).toBe(FREE_ITEM_ID);
  });

  test("returns undefined for a removed item", () => {
    expect(findItemByKey("card-removed-01")).toBeUndefined();
  });
});

test("getAttemptItemKey names an attempt that has no key", () => {
  const attempt = createMiss(FREE_ITEM_ID, TODAY, { id: "attempt-7", itemId: null });
  expect(() => getAttemptItemKey(attempt)).toThrow('"attempt-7"');
});

describe("findCoachingLesson", () => {
  test("returns the cards of the item's topic", () => {
    const quiz = getTopicQuiz("card", 1);
    expect(findCoachingLesson(getFirstItem(quiz))).toMatchObject({
      packId: quiz.packId,
      kind: "cards",
    });
  });

  test("returns free Auction room cards for a generated hand", () => {
    expect(findCoachingLesson(createHandItem(GENERATED_HAND))).toMatchObject({
      roomId: "auction",
      kind: "cards",
      tier: "free",
    });
  });

  test("returns undefined for a Card room extra set", () => {
    expect(findCoachingLesson(getFirstItem(getExtraSet("card")))).toBeUndefined();
  });
});
