import { createTimestamp } from "@tenace/learning-engine/test/builders";
import {
  formatCount,
  formatFullDate,
  formatMonthAndDay,
  formatNumber,
  formatPercent,
  formatSignedNumber,
  formatWeekday,
} from "./format";

test.each([
  [0, "0"],
  [999, "999"],
  [1204, "1,204"],
  [1_000_000, "1,000,000"],
])("formatNumber writes %d as %s", (value, text) => {
  expect(formatNumber(value)).toBe(text);
});

test.each([
  [0, "0 days"],
  [1, "1 day"],
  [1001, "1,001 days"],
])("formatCount writes %d as %s", (count, text) => {
  expect(formatCount(count, "day")).toBe(text);
});

test.each([
  [0, "0%"],
  [0.666, "67%"],
  [1, "100%"],
])("formatPercent writes %d as %s", (fraction, text) => {
  expect(formatPercent(fraction)).toBe(text);
});

test.each([
  [0, "0"],
  [420, "+420"],
  [-1100, "−1,100"],
])("formatSignedNumber writes %d as %s", (value, text) => {
  expect(formatSignedNumber(value)).toBe(text);
});

test.each(["2027-01-02", createTimestamp("2027-01-02")])(
  "formatMonthAndDay writes the local date of %s",
  (day) => {
    expect(formatMonthAndDay(day)).toBe("January 2");
  },
);

test("formatWeekday names the day of the week", () => {
  expect(formatWeekday("2027-01-13")).toBe("Wednesday");
});

test("formatFullDate includes the year", () => {
  expect(formatFullDate(createTimestamp("2028-02-29"))).toBe("February 29, 2028");
});
