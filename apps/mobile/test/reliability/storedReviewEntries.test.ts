import { formatHand } from "@tenace/bridge-engine";
import { openingHandArbitrary, PROPERTY_OPTIONS } from "@tenace/bridge-engine/test/arbitraries";
import { getReviewQueue, type Progress, type ReviewEntry } from "@tenace/learning-engine";
import {
  createProgress,
  createReviewEntry,
  FREE_ITEM_ID,
  GENERATED_HAND,
  listItemKeys,
  TODAY,
  TOMORROW,
} from "@tenace/learning-engine/test/builders";
import fc from "fast-check";
import { PROGRESS_FORMAT } from "@/progress/progressFormat";
import { parseDocument, serializeDocument } from "@/storage/storedDocument";

function loadProgress(entries: readonly Partial<ReviewEntry>[]): Progress {
  const progress = createProgress({ reviewEntries: entries.map(createReviewEntry) });
  return parseDocument(PROGRESS_FORMAT, serializeDocument(PROGRESS_FORMAT, progress));
}

test.each([
  ["no suits", "S:"],
  ["a missing suit", "S:AKJ52 H:K432 D:Q732"],
  ["an unmarked void", "S:AKJ52 H:K432 D: C:Q962"],
  ["an invalid rank", "S:AKJ52 H:K4 D:Q73 C:96X"],
  ["a repeated card", "S:AAJ52 H:K4 D:Q73 C:962"],
  ["12 cards", "S:AKJ52 H:K4 D:Q73 C:96"],
  ["14 cards", "S:AKJ52 H:K4 D:Q73 C:9632"],
  ["22 HCP", "S:AKQ52 H:AK D:AQ3 C:962"],
])("an entry for a hand with %s is dropped, and the others are kept", (_, hand) => {
  const { reviewEntries } = loadProgress([{ itemKey: hand }, { itemKey: FREE_ITEM_ID }]);
  expect(listItemKeys(reviewEntries)).toEqual([FREE_ITEM_ID]);
});

test("an entry for any hand of at most 21 HCP is kept", () => {
  fc.assert(
    fc.property(openingHandArbitrary.map(formatHand), (hand) => {
      expect(listItemKeys(loadProgress([{ itemKey: hand }]).reviewEntries)).toEqual([hand]);
    }),
    {
      ...PROPERTY_OPTIONS,
      examples: [["S:AKQ52 H:AK D:AJ3 C:962"], ["S:- H:- D:- C:AKQJT98765432"]],
    },
  );
});

test("an entry stored out of order is not due early", () => {
  const progress = loadProgress([
    { itemKey: GENERATED_HAND, dueAt: TOMORROW },
    { itemKey: FREE_ITEM_ID, dueAt: TODAY },
  ]);
  expect(listItemKeys(getReviewQueue(progress, TODAY, true).dueEntries)).toEqual([FREE_ITEM_ID]);
});

test("of two entries for one item, the one due first is kept", () => {
  const { reviewEntries } = loadProgress([{ dueAt: TOMORROW }, { dueAt: TODAY }]);
  expect(reviewEntries).toMatchObject([{ dueAt: TODAY }]);
});
