import { type ReactNode, useEffect } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/theme/AppThemeProvider";
import { layout, motion, radius, spacing } from "@/theme/tokens";
import { HintedScrollView } from "./HintedScrollView";

interface SheetProps {
  /** Stays in view, and drags the sheet. */
  readonly header: ReactNode;
  /** Scrolls when the parent limits the sheet's height. */
  readonly children: ReactNode;
  readonly footer: ReactNode;
  readonly onSwipeDown: () => void;
  readonly onSwipeUp?: () => void;
}

const ENTRANCE_OFFSET = 240;
const DRAG_START_DISTANCE = 8;
const SWIPE_DISTANCE = 48;
const SHEET_SPRING = { ...motion.spring, overshootClamping: true };

function useSurfaceStyle(): StyleProp<ViewStyle> {
  const { surface, border } = useColors();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return [styles.sheet, { backgroundColor: surface, borderColor: border, paddingBottom }];
}

export function Sheet({ header, children, footer, onSwipeDown, onSwipeUp }: SheetProps): ReactNode {
  const colors = useColors();
  const surfaceStyle = useSurfaceStyle();
  const offset = useSharedValue(ENTRANCE_OFFSET);
  useEffect(() => {
    offset.value = withSpring(0, SHEET_SPRING);
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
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
    <Animated.View style={[surfaceStyle, animatedStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.strongBorder }]} />
          {header}
        </View>
      </GestureDetector>
      {children && (
        <HintedScrollView hintColor={colors.surface} contentStyle={styles.content}>
          {children}
        </HintedScrollView>
      )}
      <View style={styles.footer}>{footer}</View>
    </Animated.View>
  );
}

/** A low sheet with no handle or motion. It covers its parent, and so blocks taps on it. */
export function SheetEdge({ children }: { children: ReactNode }): ReactNode {
  const surfaceStyle = useSurfaceStyle();
  return (
    <View collapsable={false} style={styles.overlay}>
      <View style={[styles.edge, surfaceStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, justifyContent: "flex-end" },
  edge: { paddingHorizontal: layout.pageMargin, paddingTop: spacing.lg },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  header: { gap: spacing.xs, paddingHorizontal: layout.pageMargin, paddingVertical: spacing.sm },
  handle: { alignSelf: "center", width: 36, height: 4, borderRadius: radius.round },

  content: { gap: spacing.md, paddingHorizontal: layout.pageMargin, paddingBottom: spacing.xs },
  footer: { paddingHorizontal: layout.pageMargin, paddingTop: spacing.sm },
});
