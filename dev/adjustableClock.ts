import dayjs from "dayjs";
import { type Clock, systemClock } from "@/services/clock";

export interface AdjustableClock extends Clock {
  /** Moves the date by `dayCount` days, which may be negative, and notifies subscribers. */
  shiftDays(dayCount: number): void;
}

/** The system clock plus an offset in days. */
export function createAdjustableClock(): AdjustableClock {
  const listeners = new Set<() => void>();
  let offsetDays = 0;
  return {
    getNow: () => dayjs(systemClock.getNow()).add(offsetDays, "day").toDate(),
    getMonotonicMs: systemClock.getMonotonicMs,
    subscribeToDayChange(listener) {
      listeners.add(listener);
      const unsubscribe = systemClock.subscribeToDayChange(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    shiftDays(dayCount) {
      offsetDays += dayCount;
      for (const listener of listeners) listener();
    },
  };
}
