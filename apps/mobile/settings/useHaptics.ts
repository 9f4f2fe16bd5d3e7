import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from "expo-haptics";
import { useSettingsStore } from "./useSettings";

const HAPTICS = {
  correct: () => notificationAsync(NotificationFeedbackType.Success),
  incorrect: () => notificationAsync(NotificationFeedbackType.Error),
  // On Android the Warning notification is nearly identical to Success.
  illegal: () => impactAsync(ImpactFeedbackStyle.Heavy),
};

/** Returns a function that plays a haptic, unless the learner has turned haptics off. */
export function useHaptics(): (event: keyof typeof HAPTICS) => void {
  const settingsStore = useSettingsStore();
  return (event) => {
    if (settingsStore.getState().hasHaptics) void HAPTICS[event]();
  };
}
