import { rotateSeat, type Seat } from "@tenace/bridge-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";

/** Clockwise from the learner. */
export const TABLE_EDGES = ["bottom", "left", "top", "right"] as const;
export type TableEdge = (typeof TABLE_EDGES)[number];

export function getEdgeSeat(bottomSeat: Seat, edge: TableEdge): Seat {
  return rotateSeat(bottomSeat, TABLE_EDGES.indexOf(edge));
}

export function isSideEdge(edge: TableEdge): boolean {
  return edge === "left" || edge === "right";
}

interface CompassProps {
  readonly bottomSeat?: Seat;
  /** Spreads the seats over the parent's spare height. */
  readonly isSpread?: boolean;
  /** Limits the spread between a seat and the center. */
  readonly maxGap?: number;
  readonly renderSeat: (seat: Seat, edge: TableEdge) => ReactNode;
  /** The center of the table. */
  readonly children?: ReactNode;
}

/** Arranges four seats around a center. */
export function Compass({
  bottomSeat = "S",
  isSpread = false,
  maxGap,
  renderSeat,
  children,
}: CompassProps): ReactNode {
  const spacerStyle = [
    styles.spacer,
    { height: useViewport().isShort ? spacing.xs : spacing.sm, maxHeight: maxGap },
  ];
  const renderEdge = (edge: TableEdge): ReactNode =>
    renderSeat(getEdgeSeat(bottomSeat, edge), edge);
  return (
    <View style={[styles.compass, isSpread && styles.spacer]}>
      {renderEdge("top")}
      <View style={spacerStyle} />
      <View style={styles.middle}>
        <View style={styles.side}>{renderEdge("left")}</View>
        {children}
        <View style={styles.side}>{renderEdge("right")}</View>
      </View>
      <View style={spacerStyle} />
      {renderEdge("bottom")}
      <View style={styles.endSpacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Without "stretch", Yoga lets the spacers grow to the height of the screen.
  compass: { alignSelf: "stretch", alignItems: "center" },
  spacer: { flexGrow: 2 },
  endSpacer: { flexGrow: 1 },
  middle: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  side: { flex: 1, alignItems: "center" },
});
