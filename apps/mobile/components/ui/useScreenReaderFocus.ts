import { type RefObject, useEffect, useRef } from "react";
import { AccessibilityInfo, type View } from "react-native";

/** The native view mounts after effects run, and cannot take focus until then. */
const FOCUS_DELAY_MS = 100;

/** Returns a ref for an accessible view, which takes the screen reader's focus on mount. */
export function useScreenReaderFocus(): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => {
      if (viewRef.current) AccessibilityInfo.sendAccessibilityEvent(viewRef.current, "focus");
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return viewRef;
}
