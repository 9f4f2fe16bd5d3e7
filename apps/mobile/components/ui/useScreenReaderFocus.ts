import { type RefObject, useEffect, useRef } from "react";
import { AccessibilityInfo, type View } from "react-native";

/** The native view mounts after effects run, and cannot take focus until then. */
const FOCUS_DELAY_MS = 100;

/** Returns a ref for an accessible view, which takes the screen reader's focus once `isEnabled`. */
export function useScreenReaderFocus(isEnabled = true): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (!isEnabled) return;
    const timeoutId = setTimeout(() => {
      if (viewRef.current) AccessibilityInfo.sendAccessibilityEvent(viewRef.current, "focus");
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isEnabled]);
  return viewRef;
}
