import { type ReactNode, useEffect } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/theme/AppThemeProvider";
import { layout, motion, radius, spacing } from "@/theme/tokens";
import { HintedScrollView, type HintedScrollViewProps } from "./HintedScrollView";

interface SheetProps {
  /** Drags the sheet. */
  readonly header: ReactNode;
  readonly onSwipeDown: () => void;
  /** Without it, an upward drag is left to any scroll view around the sheet. */
  readonly onSwipeUp?: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

export const SHEET_ENTRANCE_OFFSET = 80;
/** Less than the distance at which a scroll view starts to scroll. */
const DRAG_START_DISTANCE = 6;
const SWIPE_DISTANCE = 48;
const SHEET_SPRING = { ...motion.spring, overshootClamping: true };

function useSurfaceColors(): ViewStyle {
  const { surface, border } = useColors();
  return { backgroundColor: surface, borderColor: border };
}

/** A surface that springs up from behind the `SheetFooter` that follows it. */
export function Sheet({ header, onSwipeDown, onSwipeUp, style, children }: SheetProps): ReactNode {
  const colors = useColors();
  const offset = useSharedValue(SHEET_ENTRANCE_OFFSET);
  useEffect(() => {
    offset.value = withSpring(0, SHEET_SPRING);
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(onSwipeUp ? [-DRAG_START_DISTANCE, DRAG_START_DISTANCE] : DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => {
      offset.value = Math.max(translationY, 0);
    })
    .onEnd(({ translationY }, isCompleted) => {
      offset.value = withSpring(0, SHEET_SPRING);
      if (!isCompleted) return;
      if (translationY > SWIPE_DISTANCE) onSwipeDown();
      if (translationY < -SWIPE_DISTANCE) onSwipeUp?.();
    });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.value }] }));

  return (
    <Animated.View style={[styles.sheet, useSurfaceColors(), style, animatedStyle]}>
      <GestureDetector gesture={dragGesture} touchAction={onSwipeUp ? "none" : "pan-down"}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.strongBorder }]} />
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.body}>{children}</View>;
}

/** Scrolls when the parent limits the sheet's height. */
export function ScrollingSheetBody(
  props: Pick<HintedScrollViewProps, "onMeasure" | "children">,
): ReactNode {
  return <HintedScrollView fadeColor={useColors().surface} contentStyle={styles.body} {...props} />;
}

export function SheetFooter({
  style,
  children,
}: Pick<SheetProps, "style" | "children">): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <View style={[styles.footer, useSurfaceColors(), { paddingBottom }, style]}>{children}</View>
  );
}

/** A low sheet with no handle or motion. It covers its parent, and so blocks taps on it. */
export function SheetEdge({ children }: { children: ReactNode }): ReactNode {
  return (
    <View collapsable={false} style={styles.overlay}>
      <SheetFooter style={[styles.sheet, styles.edge]}>{children}</SheetFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, justifyContent: "flex-end" },
  edge: { paddingTop: spacing.lg },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  header: { gap: spacing.xs, paddingHorizontal: layout.pageMargin, paddingVertical: spacing.sm },
  handle: { alignSelf: "center", width: 36, height: 4, borderRadius: radius.round },
  body: { gap: spacing.md, paddingHorizontal: layout.pageMargin, paddingBottom: spacing.sm },
  footer: {
    paddingHorizontal: layout.pageMargin,
    paddingTop: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
});
