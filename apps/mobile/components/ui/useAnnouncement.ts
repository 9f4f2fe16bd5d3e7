import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { toSpokenText } from "@/text/spokenText";

/** Has the screen reader speak `message` when it appears or changes, unless it is null. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message === null) return;

    const text = toSpokenText(message);
    // VoiceOver cuts off an announcement that is not queued.
    if (Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    else AccessibilityInfo.announceForAccessibility(text);
  }, [message]);
}
