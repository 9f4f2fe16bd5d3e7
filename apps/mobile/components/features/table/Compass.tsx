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

interface CompassProps {
  readonly bottomSeat?: Seat;
  /** Spreads the seats, unless the screen is short. */
  readonly isSpacious?: boolean;
  readonly renderSeat: (seat: Seat, edge: TableEdge) => ReactNode;
  /** The center of the table. */
  readonly children?: ReactNode;
}

/** Arranges four seats around a center. */
export function Compass({
  bottomSeat = "S",
  isSpacious = false,
  renderSeat,
  children,
}: CompassProps): ReactNode {
  const gap = !useViewport().isShort && isSpacious ? spacing.xl : spacing.sm;
  const renderEdge = (edge: TableEdge): ReactNode =>
    renderSeat(getEdgeSeat(bottomSeat, edge), edge);
  return (
    <View style={[styles.compass, { gap }]}>
      {renderEdge("top")}
      <View style={styles.middle}>
        <View style={styles.side}>{renderEdge("left")}</View>
        {children}
        <View style={styles.side}>{renderEdge("right")}</View>
      </View>
      {renderEdge("bottom")}
    </View>
  );
}

const styles = StyleSheet.create({
  compass: { alignSelf: "stretch", alignItems: "center" },
  middle: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  side: { flex: 1, alignItems: "center" },
});
