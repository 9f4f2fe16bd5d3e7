import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { motion } from "@/theme/tokens";

const DRAG_START_DISTANCE = 12;
/** Allows for the arc of a thumb. */
const MAX_VERTICAL_DISTANCE = 20;
const SWIPE_DISTANCE = 70;
/** A quick flick counts as if it had continued for this long. */
const FLICK_PROJECTION_SECONDS = 0.1;
const DEGREES_PER_POINT = 0.02;

interface SwipeAreaProps {
  /** Receives 1 for a swipe to the left, and -1 for a swipe to the right. */
  readonly onSwipe: (offset: -1 | 1) => void;
  readonly children: ReactNode;
}

/** Its content follows a horizontal drag. Vertical drags are left to the content's scrolling. */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactNode {
  const dragX = useSharedValue(0);
  const gesture = Gesture.Pan()
    .withTestId("coaching-swipe")
    .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .onUpdate(({ translationX }) => {
      dragX.value = translationX;
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_PROJECTION_SECONDS;
      const isSwipe = isCompleted && Math.abs(distance) > SWIPE_DISTANCE;
      dragX.value = withSpring(0, motion.spring);
      if (isSwipe) scheduleOnRN(onSwipe, distance < 0 ? 1 : -1);
    });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: dragX.value }, { rotate: `${dragX.value * DEGREES_PER_POINT}deg` }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[styles.area, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
