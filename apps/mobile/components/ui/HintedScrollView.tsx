import { type ReactNode, useRef, useState } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import { spacing } from "@/theme/tokens";
import { Icon } from "./Icon";

interface HintedScrollViewProps {
  readonly style?: StyleProp<ViewStyle>;
  readonly contentStyle?: StyleProp<ViewStyle>;
  /** The background of the strip that holds the arrow. */
  readonly hintColor: string;
  /** Keeps the end of overflowing content in view, instead of its start. */
  readonly isAnchoredAtEnd?: boolean;
  readonly children: ReactNode;
}

/** Overflow up to this height is only padding. */
const OVERFLOW_TOLERANCE = spacing.md;

/** A scroll view that shows an arrow at its edge while more content lies below. */
export function HintedScrollView({
  style,
  contentStyle,
  hintColor,
  isAnchoredAtEnd = false,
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
    if (isResize && isAnchoredAtEnd && overflowHeight > 0) {
      scrollRef.current?.scrollToEnd({ animated: false });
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
        <View style={[styles.hint, { backgroundColor: hintColor, borderColor: colors.border }]}>
          <Icon name="chevron-down" size={spacing.lg} color={colors.text} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  hint: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
    alignItems: "center",

    pointerEvents: "none",
  },
});
