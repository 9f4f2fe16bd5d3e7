import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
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
  readonly children?: ReactNode;
  readonly footer: ReactNode;
  readonly onSwipeDown: () => void;
  readonly onSwipeUp?: () => void;
}

const ENTRANCE_OFFSET = 80;
const DRAG_START_DISTANCE = 8;
const SWIPE_DISTANCE = 48;
const SHEET_SPRING = { ...motion.spring, overshootClamping: true };

export function Sheet({ header, children, footer, onSwipeDown, onSwipeUp }: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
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
    <Animated.View
      style={[
        styles.sheet,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, spacing.md),
        },
        animatedStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.strongBorder }]} />
          {header}
        </View>
      </GestureDetector>
      {children && <HintedScrollView contentStyle={styles.content}>{children}</HintedScrollView>}
      <View style={styles.footer}>{footer}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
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
