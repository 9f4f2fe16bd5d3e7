import {
  getExtraSet,
  getFirstItem,
  getTopicQuiz,
  listItemIds,
} from "@tenace/content/test/catalogItems";
import {
  createMiss,
  createMisses,
  createReviewEntry,
  FREE_ITEM_ID,
  GENERATED_HAND,
  listItemKeys,
  recordAttempts,
  TODAY,
  YESTERDAY,
} from "../test/builders";
import type { Attempt } from "./progress";
import { getReviewForecast, getReviewQueue } from "./reviewQueue";

const TEN_FREE_ITEM_IDS = listItemIds(getTopicQuiz("auction"));

function getQueueKeys(attempts: Attempt[], { hasPlus }: { hasPlus: boolean }) {
  const { dueEntries, upcomingEntries } = getReviewQueue(recordAttempts(attempts), TODAY, hasPlus);
  return { dueKeys: listItemKeys(dueEntries), upcomingKeys: listItemKeys(upcomingEntries) };
}

describe("with Plus", () => {
  test("earlier misses are due, and today's miss is upcoming", () => {
    const attempts = [
      ...createMisses(TEN_FREE_ITEM_IDS, "2026-12-01"),
      createMiss(GENERATED_HAND, YESTERDAY),
      createMiss(FREE_ITEM_ID, TODAY),
    ];
    expect(getQueueKeys(attempts, { hasPlus: true })).toEqual({
      dueKeys: [...TEN_FREE_ITEM_IDS, GENERATED_HAND],
      upcomingKeys: [FREE_ITEM_ID],
    });
  });

  test("the queue is empty before the first miss", () => {
    expect(getQueueKeys([], { hasPlus: true })).toEqual({ dueKeys: [], upcomingKeys: [] });
  });
});

describe("without Plus", () => {
  test("only the 10 most recent misses are served", () => {
    const attempts = createMisses([FREE_ITEM_ID, ...TEN_FREE_ITEM_IDS], YESTERDAY);
    expect(getQueueKeys(attempts, { hasPlus: false }).dueKeys).toEqual(TEN_FREE_ITEM_IDS);
  });

  test("recency follows the last miss, not the first", () => {
    const attempts = createMisses([FREE_ITEM_ID, ...TEN_FREE_ITEM_IDS, FREE_ITEM_ID], YESTERDAY);
    expect(getQueueKeys(attempts, { hasPlus: false }).dueKeys).toEqual([
      ...TEN_FREE_ITEM_IDS.slice(1),
      FREE_ITEM_ID,
    ]);
  });

  test("recent misses that are not yet due count toward the 10", () => {
    const attempts = [
      createMiss(FREE_ITEM_ID, YESTERDAY),
      ...createMisses(TEN_FREE_ITEM_IDS, TODAY),
    ];
    expect(getQueueKeys(attempts, { hasPlus: false })).toEqual({
      dueKeys: [],
      upcomingKeys: TEN_FREE_ITEM_IDS,
    });
  });

  test("Plus items and generated hands are neither served nor counted toward the 10", () => {
    const plusKeys = [
      ...listItemIds(getExtraSet("card")),
      getFirstItem(getTopicQuiz("conventions")).id,
      GENERATED_HAND,
    ];
    const attempts = createMisses([FREE_ITEM_ID, ...plusKeys], YESTERDAY);
    expect(getQueueKeys(attempts, { hasPlus: false })).toEqual({
      dueKeys: [FREE_ITEM_ID],
      upcomingKeys: [],
    });
  });
});

test("the forecast counts the entries due on each of the next seven days", () => {
  const entries = ["2027-01-14", "2027-01-14", "2027-01-20", "2027-01-21"].map((dueAt) =>
    createReviewEntry({ dueAt }),
  );
  expect(getReviewForecast(entries, "2027-01-13")).toEqual([
    { day: "2027-01-14", dueCount: 2 },
    { day: "2027-01-15", dueCount: 0 },
    { day: "2027-01-16", dueCount: 0 },
    { day: "2027-01-17", dueCount: 0 },
    { day: "2027-01-18", dueCount: 0 },
    { day: "2027-01-19", dueCount: 0 },
    { day: "2027-01-20", dueCount: 1 },
  ]);
});
