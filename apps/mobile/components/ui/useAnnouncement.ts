import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { toSpokenText } from "@/text/spokenText";

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    const text = toSpokenText(message);
    // VoiceOver cuts off an announcement that is not queued.
    if (Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    else AccessibilityInfo.announceForAccessibility(text);
  }, [message]);
}
