import { AppState, type AppStateStatus } from "react-native";

/** Calls `listener` each time the app enters `status`. Returns the unsubscribe function. */
export function subscribeToAppState(status: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (nextStatus) => {
    if (nextStatus === status) listener();
  });
  return () => subscription.remove();
}
