import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, RadialGradient, Stop } from "react-native-svg";
import { useColors } from "@/theme/AppThemeProvider";
import { useViewport } from "@/theme/useViewport";
import { SEAT_MARKER_SIZE } from "./SeatMarker";

const RIM_WIDTH = 8;
/** Longer than any table; the frame clips the rest. */
const ARCH_LENGTH = 3000;

/** The arched felt behind a table. It fills its parent and fades into the page at the bottom. */
export const Felt = memo(function Felt(): ReactNode {
  const { felt, page } = useColors();
  const { columnWidth, isWide, pictureScale } = useViewport();
  const fillId = useId();

  const centerX = columnWidth / 2;
  // On a phone the arch runs off both sides. In a centered column it has to fit.
  const archRadius = isWide ? centerX - RIM_WIDTH : columnWidth * 0.56;
  const centerY = archRadius + RIM_WIDTH / 2;
  const arch = `M ${centerX - archRadius} ${ARCH_LENGTH} V ${centerY} a ${archRadius} ${archRadius} 0 0 1 ${2 * archRadius} 0 V ${ARCH_LENGTH}`;
  return (
    <View
      aria-hidden
      style={[styles.frame, { top: (SEAT_MARKER_SIZE * pictureScale - RIM_WIDTH) / 2 }]}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient
            id={fillId}
            gradientUnits="userSpaceOnUse"
            cx={centerX}
            cy={centerY}
            fx={centerX}
            fy={centerY}
            r={archRadius * 1.6}
          >
            <Stop offset={0} stopColor={felt.center} />
            <Stop offset={1} stopColor={felt.edge} />
          </RadialGradient>
        </Defs>
        <Path d={arch} fill={`url(#${fillId})`} stroke={felt.rim} strokeWidth={RIM_WIDTH} />
      </Svg>
      <LinearGradient
        colors={[`${page}00`, page]}
        locations={[0.65, 0.98]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
