import { type ReactNode, useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

const SHAKE_OFFSETS = [-7, 7, -5, 5, 0];
const SHAKE_STEP_MS = 55;

/** Shakes its content sideways on mount. Change its `key` to shake again. */
export function Shake({ children }: { children: ReactNode }): ReactNode {
  const offset = useSharedValue(0);
  useEffect(() => {
    offset.value = withSequence(
      ...SHAKE_OFFSETS.map((target) => withTiming(target, { duration: SHAKE_STEP_MS })),
    );
  }, [offset]);

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
