import { addDays, type Day } from "./calendar";
import type { Progress, Streak } from "./progress";
import { upsertRecord } from "./records";
import { EMPTY_TALLY } from "./tally";

/** Returns the streak to display: 0 once `lastDay` is before yesterday. */
export function getCurrentStreak({ current, lastDay }: Streak, today: Day): number {
  return lastDay !== null && lastDay >= addDays(today, -1) ? current : 0;
}

/** A day on or before `lastDay` changes nothing, which also covers a date moved backwards. */
function extendStreak(streak: Streak, today: Day): Streak {
  if (streak.lastDay !== null && today <= streak.lastDay) return streak;
  const current = getCurrentStreak(streak, today) + 1;
  return { current, longest: Math.max(streak.longest, current), lastDay: today };
}

/** Records that a lesson or a Daily session was completed on `today`. */
export function markDay(progress: Progress, today: Day): Progress {
  return {
    ...progress,
    streak: extendStreak(progress.streak, today),
    dayTotals: upsertRecord(
      progress.dayTotals,
      (total) => total.day === today,
      (total) => ({ day: today, ...EMPTY_TALLY, ...total, isMarked: true }),
    ),
  };
}
