/** @jest-environment ./packages/learning-engine/test/timeZoneEnvironment.js */
import { createMiss, FREE_ITEM_ID, recordAttempts } from "../test/builders";
import { addDays, getLocalDay, getWeekStart, listDays } from "./calendar";
import { completeLesson } from "./lessons";
import { EMPTY_PROGRESS } from "./progress";

declare function setTimeZone(timeZone: string): void;

beforeEach(() => setTimeZone("UTC"));

test.each([
  ["UTC", "2027-01-13"],
  ["Pacific/Pago_Pago", "2027-01-12"],
  ["Pacific/Kiritimati", "2027-01-14"],
])("10:30 UTC on January 13 falls in %s on %s", (timeZone, day) => {
  setTimeZone(timeZone);
  expect(getLocalDay("2027-01-13T10:30:00.000Z")).toBe(day);
});

test.each([
  ["2026-12-31", 1, "2027-01-01"],
  ["2028-02-28", 1, "2028-02-29"],
  ["2027-03-01", -1, "2027-02-28"],
  ["2027-01-31", 30, "2027-03-02"],
])("%s plus a dayCount of %i is %s", (day, dayCount, expectedDay) => {
  expect(addDays(day, dayCount)).toBe(expectedDay);
});

test.each(["2027-01-11", "2027-01-13", "2027-01-17"])(
  "the week of %s starts on Monday, January 11",
  (day) => {
    expect(getWeekStart(day)).toBe("2027-01-11");
  },
);

test("travel west across the date line leaves the streak unchanged", () => {
  setTimeZone("Pacific/Kiritimati");
  const progress = completeLesson(EMPTY_PROGRESS, "lesson", 0, new Date("2027-01-13T10:30Z"));
  setTimeZone("Pacific/Pago_Pago");
  expect(completeLesson(progress, "lesson", 0, new Date("2027-01-13T20:00Z")).streak).toEqual({
    current: 1,
    longest: 1,
    lastDay: "2027-01-14",
  });
});

// Santiago changes its clocks at midnight, so 2024-09-08 has no 00:00.
describe.each([
  ["America/New_York", 23, "2024-03-09", "2024-03-10", "2024-03-11"],
  ["America/New_York", 25, "2024-11-02", "2024-11-03", "2024-11-04"],
  ["America/Santiago", 23, "2024-09-07", "2024-09-08", "2024-09-09"],
  ["America/Santiago", 25, "2024-04-05", "2024-04-06", "2024-04-07"],
])("in %s, around a day of %i hours", (timeZone, hourCount, previousDay, day, nextDay) => {
  beforeEach(() => setTimeZone(timeZone));

  test("the runtime applies the daylight-saving change", () => {
    const durationMs = Date.parse(`${nextDay}T00:00`) - Date.parse(`${day}T00:00`);
    expect(durationMs).toBe(hourCount * 3_600_000);
  });

  test("no day is skipped or repeated", () => {
    expect(listDays(previousDay, 3)).toEqual([previousDay, day, nextDay]);
  });

  test.each(["00:30", "12:00", "23:30"])(
    "lessons at %s on three days are a streak of 3",
    (time) => {
      let progress = EMPTY_PROGRESS;
      for (const lessonDay of [previousDay, day, nextDay]) {
        progress = completeLesson(progress, "lesson", 0, new Date(`${lessonDay}T${time}`));
      }
      expect(progress.streak).toEqual({ current: 3, longest: 3, lastDay: nextDay });
    },
  );

  test.each(["00:30", "23:30"])("a miss at %s is due on the next calendar day", (time) => {
    const miss = createMiss(FREE_ITEM_ID, day, { at: new Date(`${day}T${time}`).toISOString() });
    expect(recordAttempts([miss]).reviewEntries).toMatchObject([{ dueAt: nextDay }]);
  });
});
