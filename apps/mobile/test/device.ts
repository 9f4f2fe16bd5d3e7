// What the phone does to the app: time passing, app state changes and the window size.
import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus, Dimensions } from "react-native";
import { DOUBLE_TAP_INTERVAL_MS } from "@/components/ui/TapGuard";

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

const appStateListeners = new Set<(status: AppStateStatus) => void>();

// React Native's Jest mock of AppState emits no events.
jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export function setWindowMetrics(overrides: Partial<typeof PHONE_WINDOW> = {}): void {
  const window = { ...PHONE_WINDOW, ...overrides };
  Dimensions.set({ window, screen: window });
}

/** Advances the fake timers, the wall clock and the monotonic clock together. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets storage and billing calls settle, then waits until the resulting screen accepts taps. */
export async function waitUntilInteractive(): Promise<void> {
  await advanceTime(1);
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  await act(async () => {
    for (const listener of [...appStateListeners]) listener(status);
  });
  await waitUntilInteractive();
}

/** Backgrounds the app and foregrounds it at `resumeTime`. No timer fires in between. */
export async function suspendAndResume(resumeTime?: Date): Promise<void> {
  await setAppState("background");
  if (resumeTime) jest.setSystemTime(resumeTime);
  await setAppState("active");
}
