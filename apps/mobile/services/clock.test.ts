import { setAppState, suspendAndResume } from "@/test/device";
import { systemClock } from "./clock";

const HOUR_MS = 3_600_000;
const START_TIME = new Date("2027-01-13T23:00");

const listener = jest.fn();
let unsubscribe: () => void;

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  unsubscribe = systemClock.subscribeToDayChange(listener);
});

afterEach(() => unsubscribe());

test("a change of the device's date moves the wall time, but not the monotonic time", () => {
  const startMs = systemClock.getMonotonicMs();
  const earlierTime = new Date("2020-01-01T12:00");

  jest.advanceTimersByTime(500);
  jest.setSystemTime(earlierTime);

  expect(systemClock.getNow()).toEqual(earlierTime);
  expect(systemClock.getMonotonicMs() - startMs).toBe(500);
});

test("notifies at local midnight, and not before", () => {
  jest.advanceTimersByTime(HOUR_MS - 1);
  expect(listener).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(listener).toHaveBeenCalledTimes(1);
});

test("notifies once for each further midnight", () => {
  jest.advanceTimersByTime(49 * HOUR_MS);

  expect(listener).toHaveBeenCalledTimes(3);
});

test("notifies when the app returns to the foreground", async () => {
  await suspendAndResume();

  expect(listener).toHaveBeenCalledTimes(1);
});

test("reschedules midnight after the time changed in the background", async () => {
  await suspendAndResume(new Date("2027-01-20T21:00"));
  listener.mockClear();

  jest.advanceTimersByTime(2 * HOUR_MS);
  expect(listener).not.toHaveBeenCalled();

  jest.advanceTimersByTime(HOUR_MS);
  expect(listener).toHaveBeenCalledTimes(1);
});

test("stops notifying after unsubscribing", async () => {
  unsubscribe();

  jest.advanceTimersByTime(HOUR_MS);
  await setAppState("active");

  expect(listener).not.toHaveBeenCalled();
});
