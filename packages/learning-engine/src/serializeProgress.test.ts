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
import { completeLesson } from "./lessons";
import { EMPTY_PROGRESS, type Progress } from "./progress";
import { progressSchema } from "./progressSchema";
import { serializeProgress } from "./serializeProgress";
import { recordTimedRun } from "./timed";

/** Has a record in every section. Fields of one type differ, so that a transposition is detected. */
function createFullProgress(): Progress {
  const now = new Date(createTimestamp(TODAY));
  const progress = recordAttempts([
    createMiss(FREE_ITEM_ID, "2027-01-01", { chosen: 'The "♥10", or \\' }),
    createMiss(FREE_ITEM_ID, YESTERDAY),
    createCorrectAttempt(FREE_ITEM_ID, TODAY, { mode: "review" }),
    createMiss(GENERATED_HAND, TODAY, { mode: "endless" }),
  ]);
  return recordTimedRun(
    completeLesson(progress, "lesson", 7, now),
    { answerCount: 10, correctCount: 8 },
    now,
  );
}

function parseProgress(json: string): Progress {
  return progressSchema.parse(JSON.parse(json));
}

test.each([
  ["empty", EMPTY_PROGRESS],
  ["full", createFullProgress()],
])("%s progress survives a round trip", (_, progress) => {
  expect(parseProgress(serializeProgress(progress))).toEqual(progress);
});

test("a change after an earlier serialization is not hidden by the cache", () => {
  const progress = createFullProgress();
  serializeProgress(progress);
  const updatedProgress = recordAttempts([createMiss(FREE_ITEM_ID)], progress);
  expect(parseProgress(serializeProgress(updatedProgress))).toEqual(updatedProgress);
});

describe("progressSchema", () => {
  const at = createTimestamp(TODAY);

  test.each([
    ["a missing section", "lessons", undefined],
    ["a truncated record", "lessons", [["lesson", 7]]],
    ["an unknown mode", "attempts", [["attempt", FREE_ITEM_ID, null, "1S", true, at, "rubber"]]],
    ["stage 6", "reviewEntries", [[FREE_ITEM_ID, 6, TODAY, true, at, at]]],
    ["an impossible day", "dayTotals", [["2027-02-30", 1, 1, true]]],
    ["an invalid timestamp", "itemTotals", [[FREE_ITEM_ID, 1, 1, "noon"]]],
    ["an unknown rule", "ruleTotals", [["weak-two", 1, 1]]],
    ["a negative streak", "streak", { current: -1, longest: 0, lastDay: null }],
    ["an accuracy above 1", "timedBest", { score: 8, accuracy: 80, at }],
  ])("rejects %s in %s", (_, section, value) => {
    const stored = { ...JSON.parse(serializeProgress(EMPTY_PROGRESS)), [section]: value };
    expect(progressSchema.safeParse(stored).error?.issues[0]?.path[0]).toBe(section);
  });
});
