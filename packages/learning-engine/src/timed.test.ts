import { createSeededRandom } from "@tenace/bridge-engine/test/seededRandom";
import { findItemQuiz, isOpeningLead } from "@tenace/content";
import { createProgress, createTimestamp, TODAY, YESTERDAY } from "../test/builders";
import { EMPTY_PROGRESS } from "./progress";
import { recordTimedRun, shuffleTimedItems, TIMED_DURATION_MS } from "./timed";

const NOW = new Date(createTimestamp(TODAY));

test("a run lasts 90 seconds", () => {
  expect(TIMED_DURATION_MS).toBe(90_000);
});

describe("the items of a run", () => {
  const items = shuffleTimedItems(createSeededRandom(1));

  test("never repeat", () => {
    expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
  });

  test("outlast one answer a second", () => {
    expect(items.length).toBeGreaterThan(90);
  });

  test("come from the four beginner rooms", () => {
    expect(new Set(items.map(({ id }) => findItemQuiz(id)?.roomId))).toEqual(
      new Set(["card", "auction", "declarer", "defense"]),
    );
  });

  test("include no deal that is past its opening lead", () => {
    const diagrams = items.flatMap((item) => ("diagram" in item ? [item.diagram] : []));
    expect(diagrams.filter((diagram) => !isOpeningLead(diagram))).toEqual([]);
  });

  test("are ordered by the random source", () => {
    expect(shuffleTimedItems(createSeededRandom(2))).not.toEqual(items);
  });
});

describe("the personal best", () => {
  const progress = createProgress({
    timedBest: { score: 8, accuracy: 0.5, at: createTimestamp(YESTERDAY) },
  });

  test("scores correct answers, with no penalty for wrong ones", () => {
    expect(
      recordTimedRun(EMPTY_PROGRESS, { answerCount: 10, correctCount: 8 }, NOW).timedBest,
    ).toEqual({ score: 8, accuracy: 0.8, at: NOW.toISOString() });
  });

  test("is replaced by a higher score", () => {
    expect(
      recordTimedRun(progress, { answerCount: 30, correctCount: 9 }, NOW).timedBest?.score,
    ).toBe(9);
  });

  test.each([7, 8])("of 8 is kept after a perfect run of %i", (score) => {
    expect(recordTimedRun(progress, { answerCount: score, correctCount: score }, NOW)).toEqual(
      progress,
    );
  });

  test("is never a score of 0", () => {
    expect(
      recordTimedRun(EMPTY_PROGRESS, { answerCount: 3, correctCount: 0 }, NOW).timedBest,
    ).toBeNull();
  });
});
