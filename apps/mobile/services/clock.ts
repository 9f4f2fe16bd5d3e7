import dayjs from "dayjs";
import { subscribeToAppState } from "./appState";

export interface Clock {
  getNow(): Date;
  /** Milliseconds from an arbitrary origin, unaffected by changes to the device's date. */
  getMonotonicMs(): number;
  /** Calls `listener` whenever the local date may have changed. Returns the unsubscribe function. */
  subscribeToDayChange(listener: () => void): () => void;
}

export const systemClock: Clock = {
  getNow: () => new Date(),
  getMonotonicMs: () => performance.now(),
  subscribeToDayChange(listener) {
    let timeoutId: ReturnType<typeof setTimeout>;
    function scheduleMidnightTimeout(): void {
      const delayMs = dayjs().add(1, "day").startOf("day").diff(dayjs());
      timeoutId = setTimeout(notifyListener, delayMs);
    }
    function notifyListener(): void {
      clearTimeout(timeoutId);
      scheduleMidnightTimeout();
      listener();
    }

    scheduleMidnightTimeout();
    // Timers pause while the app is suspended, and the device's date can be changed meanwhile.
    const unsubscribe = subscribeToAppState("active", notifyListener);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  },
};
