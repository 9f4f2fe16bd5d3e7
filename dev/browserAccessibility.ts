import { AccessibilityInfo } from "react-native";

/**
 * Makes the browser preview behave as a phone with its screen reader off. React Native for Web
 * always reports a screen reader, and lacks `sendAccessibilityEvent`.
 */
export function emulateDisabledScreenReader(): void {
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
  AccessibilityInfo.sendAccessibilityEvent = () => {};
}
