import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useColors } from "@/theme/AppThemeProvider";

const SIZES = {
  small: { particleCount: 8, particleSize: 5, distance: 36, durationMs: 600 },
  large: { particleCount: 32, particleSize: 10, distance: 140, durationMs: 1400 },
};

/** Particles that spread from the center of the parent and fade. Reduced motion skips them. */
export function Celebration({ size }: { size: keyof typeof SIZES }): ReactNode {
  const { particleCount, particleSize, distance, durationMs } = SIZES[size];
  const { green, gold, blue, pink } = useColors().tints;
  const tints = [green, gold, blue, pink];
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) });
  }, [progress, durationMs]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.value ** 4,
    transform: [{ scale: 0.3 + 0.7 * progress.value }],
  }));
  const angles = Array.from(
    { length: particleCount },
    (_, index) => (2 * Math.PI * index) / particleCount,
  );
  return (
    <Animated.View aria-hidden style={[styles.origin, animatedStyle]}>
      {angles.map((angle, index) => {
        const particleDistance = distance * (1 - 0.15 * (index % 3));
        return (
          <View
            key={angle}
            style={{
              position: "absolute",
              left: Math.cos(angle) * particleDistance - particleSize / 2,
              top: Math.sin(angle) * particleDistance - particleSize / 2,
              width: particleSize,
              height: particleSize,
              borderRadius: particleSize / 2,
              backgroundColor: tints[index % tints.length]?.foreground,
            }}
          />
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  origin: {
    position: "absolute",
    left: "50%",
    top: "50%",
    width: 1,
    height: 1,
    pointerEvents: "none",
  },
});
