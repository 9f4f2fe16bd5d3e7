import dayjs from "dayjs";

/** Groups thousands, as in "1,204". */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Returns a count with its noun, such as "1 day" or "4 days". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? "" : "s"}`;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function formatSignedNumber(value: number): string {
  if (value === 0) return "0";
  return `${value > 0 ? "+" : "−"}${formatNumber(Math.abs(value))}`;
}

/** Formats a calendar day or a timestamp as "January 12". */
export function formatMonthAndDay(day: string): string {
  return dayjs(day).format("MMMM D");
}

export function formatWeekday(day: string): string {
  return dayjs(day).format("dddd");
}

export function formatFullDate(timestamp: string): string {
  return dayjs(timestamp).format("MMMM D, YYYY");
}
