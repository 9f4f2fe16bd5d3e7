import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { toSpokenText } from "@/text/spokenText";

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toSpokenText(message));
  }, [message]);
}
