import {
  createMiss,
  createProgress,
  FREE_ITEM_ID,
  recordAttempts,
  TODAY,
  YESTERDAY,
} from "../test/builders";
import { EMPTY_PROGRESS } from "./progress";
import { getCurrentStreak, markDay } from "./streak";

const streak = { current: 3, longest: 3, lastDay: YESTERDAY };
const progress = createProgress({ streak });

describe("markDay", () => {
  test("starts a streak at 1", () => {
    expect(markDay(EMPTY_PROGRESS, TODAY).streak).toEqual({
      current: 1,
      longest: 1,
      lastDay: TODAY,
    });
  });

  test("increments a streak that was marked yesterday", () => {
    expect(markDay(progress, TODAY).streak).toEqual({ current: 4, longest: 4, lastDay: TODAY });
  });

  test("changes nothing the second time on one day", () => {
    const markedProgress = markDay(progress, TODAY);
    expect(markDay(markedProgress, TODAY)).toEqual(markedProgress);
  });

  test("restarts at 1 after a gap and keeps the longest streak", () => {
    expect(markDay(progress, "2027-01-14").streak).toEqual({
      current: 1,
      longest: 3,
      lastDay: "2027-01-14",
    });
  });

  test("leaves the streak unchanged when the date has moved backwards", () => {
    expect(markDay(progress, "2027-01-05").streak).toEqual(streak);
  });

  test("keeps the day's answer totals", () => {
    expect(markDay(recordAttempts([createMiss(FREE_ITEM_ID)]), TODAY).dayTotals).toEqual([
      { day: TODAY, answerCount: 1, correctCount: 0, isMarked: true },
    ]);
  });
});

describe("getCurrentStreak", () => {
  test("is 0 on a fresh install", () => {
    expect(getCurrentStreak(EMPTY_PROGRESS.streak, TODAY)).toBe(0);
  });

  test.each([
    [3, "on the marked day", "2027-01-12"],
    [3, "on the next day", "2027-01-13"],
    [0, "after a missed day", "2027-01-14"],
    [3, "when the date has moved backwards", "2027-01-05"],
  ])("is %i %s", (expectedStreak, _, today) => {
    expect(getCurrentStreak(streak, today)).toBe(expectedStreak);
  });
});
