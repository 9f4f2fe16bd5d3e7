import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

export const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Ignores taps briefly after mount and after `contentKey` changes, so that the second half of a
 * double tap cannot press a control that has just appeared under the finger.
 */
export function TapGuard({
  contentKey = "",
  style,
  ...viewProps
}: ViewProps & { contentKey?: string }): ReactNode {
  const [enabledKey, setEnabledKey] = useState<string | null>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setEnabledKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [contentKey]);
  return (
    <View
      collapsable={false}
      style={[style, enabledKey !== contentKey && styles.disabled]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({ disabled: { pointerEvents: "none" } });
