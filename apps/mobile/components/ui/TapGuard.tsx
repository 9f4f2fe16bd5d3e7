import { createContext, type ReactNode, use, useEffect, useReducer, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

export const DOUBLE_TAP_INTERVAL_MS = 350;

const RestartContext = createContext<() => void>(() => {});

/** Returns a function that makes the enclosing `TapGuard`, if any, ignore taps again. */
export function useTapGuardRestart(): () => void {
  return use(RestartContext);
}

/**
 * Ignores taps briefly after mount, a restart or a change of `contentKey`, so that the second half
 * of a double tap cannot press a control that has just appeared under the finger.
 */
export function TapGuard({
  contentKey = "",
  style,
  ...viewProps
}: ViewProps & { contentKey?: string }): ReactNode {
  const [restartCount, restartGuard] = useReducer((count: number) => count + 1, 0);
  const [expiredKey, setExpiredKey] = useState<string | null>(null);
  const intervalKey = `${restartCount} ${contentKey}`;
  useEffect(() => {
    const timeoutId = setTimeout(() => setExpiredKey(intervalKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [intervalKey]);
  return (
    <RestartContext value={restartGuard}>
      <View
        collapsable={false}
        style={[style, expiredKey !== intervalKey && styles.disabled]}
        {...viewProps}
      />
    </RestartContext>
  );
}

const styles = StyleSheet.create({ disabled: { pointerEvents: "none" } });
