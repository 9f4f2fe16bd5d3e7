import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

interface GlowProps {
  readonly center: string;
  readonly edge: string;
  /** The horizontal position of the brightest point, such as "80%". */
  readonly originX: string;
}

/** Fills its parent with a radial gradient that spreads from the top edge. */
export function Glow({ center, edge, originX }: GlowProps): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={originX} cy="0%" fx={originX} fy="0%" r="100%">
            <Stop offset={0} stopColor={center} />
            <Stop offset={1} stopColor={edge} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: "absolute", inset: 0, pointerEvents: "none" },
});
