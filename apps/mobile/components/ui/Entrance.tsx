import { type ReactNode, useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { motion } from "@/theme/tokens";

interface EntranceProps extends ViewProps {
  readonly offsetX?: number;
  readonly offsetY?: number;
}

/** Content is legible from its first frame, so that motion never delays an answer. */
const INITIAL_OPACITY = 0.6;

/** Springs its content into position from an offset on mount. Reduced motion skips the spring. */
export function Entrance({
  offsetX = 0,
  offsetY = 0,
  style,
  ...viewProps
}: EntranceProps): ReactNode {
  const remainingFraction = useSharedValue(1);
  useEffect(() => {
    remainingFraction.value = withSpring(0, motion.spring);
  }, [remainingFraction]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - (1 - INITIAL_OPACITY) * Math.max(remainingFraction.value, 0),
    transform: [
      { translateX: offsetX * remainingFraction.value },
      { translateY: offsetY * remainingFraction.value },
    ],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
