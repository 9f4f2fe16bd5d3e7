import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { useSettingsStore } from "./useSettings";

const FEEDBACK_TYPES = {
  correct: NotificationFeedbackType.Success,
  incorrect: NotificationFeedbackType.Error,
  illegal: NotificationFeedbackType.Warning,
};

/** Returns a function that plays a haptic, unless the learner has turned haptics off. */
export function useHaptics(): (event: keyof typeof FEEDBACK_TYPES) => void {
  const settingsStore = useSettingsStore();
  return (event) => {
    if (settingsStore.getState().hasHaptics) void notificationAsync(FEEDBACK_TYPES[event]);
  };
}
