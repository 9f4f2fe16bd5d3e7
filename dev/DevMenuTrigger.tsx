import { type ReactNode, useEffect, useEffectEvent } from "react";
import { Platform, StyleSheet, View } from "react-native";

const TRIGGER_KEY = "`";
const TRIGGER_TOUCH_COUNT = 3;

/** Calls `onTrigger` for a three-finger tap, or the backquote key in a browser. It draws nothing. */
export function DevMenuTrigger({
  onTrigger,
  children,
}: {
  onTrigger: () => void;
  children: ReactNode;
}): ReactNode {
  const handleKeyUp = useEffectEvent((event: KeyboardEvent) => {
    if (event.key === TRIGGER_KEY) onTrigger();
  });
  useEffect(() => {
    if (Platform.OS !== "web") return;
    document.addEventListener("keyup", handleKeyUp);
    return () => document.removeEventListener("keyup", handleKeyUp);
  }, []);

  return (
    <View
      style={styles.root}
      onTouchStart={({ nativeEvent }) =>
        nativeEvent.touches.length === TRIGGER_TOUCH_COUNT && onTrigger()
      }
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
