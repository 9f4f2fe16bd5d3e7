import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useRef, useState } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, radius, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { useTapGuardRestart } from "./TapGuard";
import { Touchable } from "./Touchable";

export interface HintedScrollViewProps {
  readonly style?: StyleProp<ViewStyle>;
  readonly contentStyle?: StyleProp<ViewStyle>;
  /** The background that overflowing content fades into, as six hexadecimal digits. */
  readonly fadeColor: string;
  /** The label of the button. Null leaves out the button and the fade. */
  readonly hintLabel?: string | null;
  /** Called after each layout and scroll, with whether content lies below. */
  readonly onMeasure?: (hasMoreBelow: boolean) => void;
  readonly children: ReactNode;
}

/** Overflow up to this height is only padding. */
const OVERFLOW_TOLERANCE = spacing.md;
/** The part of the visible height that one tap on "More" scrolls. */
const PAGE_FRACTION = 0.7;

/** A scroll view that fades out above a "More" button while content lies below. */
export function HintedScrollView({
  style,
  contentStyle,
  fadeColor,
  hintLabel = "More",
  onMeasure,
  children,
}: HintedScrollViewProps): ReactNode {
  const { tints, border } = useColors();
  const isMotionReduced = useReducedMotion();
  const restartTapGuard = useTapGuardRestart();
  const scrollRef = useRef<ScrollView>(null);
  const metrics = useRef({ frameHeight: 0, contentHeight: 0, offsetY: 0 }).current;
  const [hasMoreAbove, setHasMoreAbove] = useState(false);
  const [hasMoreBelow, setHasMoreBelow] = useState(false);

  function updateMetrics(change: Partial<typeof metrics>): void {
    const { frameHeight, contentHeight, offsetY } = Object.assign(metrics, change);
    setHasMoreAbove(offsetY > 0);
    const overflows = frameHeight > 0 && contentHeight - frameHeight - offsetY > OVERFLOW_TOLERANCE;
    setHasMoreBelow(overflows);
    onMeasure?.(overflows);
  }

  function scrollToNextPage(): void {
    const y = metrics.offsetY + metrics.frameHeight * PAGE_FRACTION;
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    // An answer button can scroll to the position of the "More" button.
    restartTapGuard();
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
        onMomentumScrollEnd={({ nativeEvent }) =>
          updateMetrics({ offsetY: nativeEvent.contentOffset.y })
        }
      >
        {children}
      </ScrollView>
      {hasMoreAbove && <View style={[styles.topEdge, { backgroundColor: border }]} />}
      {hasMoreBelow && hintLabel !== null && (
        <>
          <LinearGradient
            colors={[`${fadeColor}00`, fadeColor]}
            locations={[0, 0.45]}
            style={styles.fade}
          />
          <Touchable label={hintLabel} onPress={scrollToNextPage} style={styles.target}>
            <View
              style={[
                styles.pill,
                { backgroundColor: tints.blue.background, borderColor: tints.blue.foreground },
              ]}
            >
              <AppText variant="detailBold" maxFontSizeMultiplier={maxFontScale.grid}>
                {hintLabel}
              </AppText>
              <Icon name="arrow-down" size={spacing.lg} color={tints.neutral.foreground} />
            </View>
          </Touchable>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  topEdge: { position: "absolute", left: 0, right: 0, top: 0, height: 1 },
  fade: {
    position: "absolute",
    left: 0,
    right: 0,
    // Covers the last row of pixels at a fractional height.
    bottom: -1,
    height: 54,
    pointerEvents: "none",
  },
  target: { position: "absolute", alignSelf: "center", bottom: 0, justifyContent: "flex-end" },
  pill: {
    minHeight: 26,
    marginBottom: spacing.xs / 2,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
