import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { useColors } from "@/theme/AppThemeProvider";
import type { Palette } from "@/theme/palettes";

interface RingProps {
  readonly label: string;
  readonly size: number;
  readonly tint: keyof Palette["ring"];
  readonly fraction: number;
  readonly initialFraction: number;
  /** How long the arc takes to reach each new `fraction`. */
  readonly durationMs: number;
  readonly children: ReactNode;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A circular meter with content in its center. */
export function Ring({
  label,
  size,
  tint,
  fraction,
  initialFraction,
  durationMs,
  children,
}: RingProps): ReactNode {
  const colors = useColors();
  const strokeWidth = size / 13;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: "none",
  };
  const circumference = 2 * Math.PI * circle.r;

  const shownFraction = useSharedValue(initialFraction);
  useEffect(() => {
    shownFraction.value = withTiming(fraction, { duration: durationMs, easing: Easing.linear });
  }, [shownFraction, fraction, durationMs]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownFraction.value),
  }));

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors.ring[tint]}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  arc: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
