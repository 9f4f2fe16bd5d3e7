import { type ReactNode, useState } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { toSpokenText } from "@/text/spokenText";
import { layout, motion } from "@/theme/tokens";

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  /** What a screen reader announces. It may contain suit symbols. */
  readonly label: string;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TRANSITION = {
  transitionProperty: "transform",
  transitionDuration: motion.pressMs,
} as const;

/** The base of every control: a label, a 44-point minimum size and press feedback. */
export function Touchable({ label, onPress, style, ...pressableProps }: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const scale = isPressed && !isMotionReduced ? motion.pressScale : 1;
  return (
    <AnimatedPressable
      role="button"
      aria-label={toSpokenText(label)}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        styles.target,
        style,
        PRESS_TRANSITION,
        { transform: [{ scale }] },
        isPressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: layout.minTouchSize, minHeight: layout.minTouchSize },
  pressed: { opacity: 0.8 },
});
