import dayjs from "dayjs";

/** A local calendar day as "YYYY-MM-DD". Days compare correctly as strings. */
export type Day = string;

export const DAYS_PER_WEEK = 7;

const DAY_FORMAT = "YYYY-MM-DD";

export function getLocalDay(time: Date | string): Day {
  return dayjs(time).format(DAY_FORMAT);
}

export function addDays(day: Day, dayCount: number): Day {
  return dayjs(day).add(dayCount, "day").format(DAY_FORMAT);
}

export function listDays(firstDay: Day, dayCount: number): Day[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));
}

/** Returns the Monday on or before `day`. */
export function getWeekStart(day: Day): Day {
  const daysSinceMonday = (dayjs(day).day() + 6) % DAYS_PER_WEEK;
  return addDays(day, -daysSinceMonday);
}
