import { type ReactNode, useRef, useState } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import { radius, spacing } from "@/theme/tokens";
import { Icon } from "./Icon";

interface HintedScrollViewProps {
  readonly style?: StyleProp<ViewStyle>;
  readonly contentStyle?: StyleProp<ViewStyle>;
  /** Where overflowing content starts: 0 at its top, 1 at its bottom. */
  readonly anchorFraction?: number;
  readonly children: ReactNode;
}

/** Overflow up to this height is only padding. */
const OVERFLOW_TOLERANCE = spacing.lg;

/** A scroll view that shows an arrow while more content lies below. */
export function HintedScrollView({
  style,
  contentStyle,
  anchorFraction = 0,
  children,
}: HintedScrollViewProps): ReactNode {
  const colors = useColors();
  const scrollRef = useRef<ScrollView>(null);
  const metrics = useRef({ frameHeight: 0, contentHeight: 0, offsetY: 0 }).current;
  const [hasMoreBelow, setHasMoreBelow] = useState(false);

  function updateMetrics(change: Partial<typeof metrics>): void {
    const { frameHeight, contentHeight, offsetY } = Object.assign(metrics, change);
    const overflowHeight = frameHeight > 0 ? contentHeight - frameHeight : 0;
    setHasMoreBelow(overflowHeight - offsetY > OVERFLOW_TOLERANCE);
    const isResize = change.offsetY === undefined;
    if (isResize && anchorFraction > 0 && overflowHeight > 0) {
      scrollRef.current?.scrollTo({ y: anchorFraction * overflowHeight, animated: false });
    }
  }

  return (
    <View style={[styles.frame, style]}>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        contentContainerStyle={contentStyle}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => updateMetrics({ frameHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_, contentHeight) => updateMetrics({ contentHeight })}
        onScroll={({ nativeEvent }) => updateMetrics({ offsetY: nativeEvent.contentOffset.y })}
      >
        {children}
      </ScrollView>
      {hasMoreBelow && (
        <View style={[styles.hint, { backgroundColor: colors.active }]}>
          <Icon name="arrow-down" size={14} color={colors.onActive} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  // It fits in the page margin, so that it covers no text.
  hint: {
    position: "absolute",
    right: 0,
    bottom: spacing.md,
    width: spacing.lg,
    height: spacing.xxl,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: radius.chip,
    borderBottomLeftRadius: radius.chip,
    pointerEvents: "none",
  },
});
