import { rotateSeat, type Seat } from "@tenace/bridge-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";

/** Clockwise from the learner. */
export const TABLE_EDGES = ["bottom", "left", "top", "right"] as const;
export type TableEdge = (typeof TABLE_EDGES)[number];

export function getEdgeSeat(bottomSeat: Seat, edge: TableEdge): Seat {
  return rotateSeat(bottomSeat, TABLE_EDGES.indexOf(edge));
}

interface CompassProps {
  readonly bottomSeat?: Seat;
  readonly renderSeat: (seat: Seat, edge: TableEdge) => ReactNode;
  /** The center of the table. */
  readonly children?: ReactNode;
}

/** Arranges four seats around a center. */
export function Compass({ bottomSeat = "S", renderSeat, children }: CompassProps): ReactNode {
  const renderEdge = (edge: TableEdge): ReactNode =>
    renderSeat(getEdgeSeat(bottomSeat, edge), edge);
  return (
    <View style={styles.compass}>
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
  compass: { alignSelf: "stretch", alignItems: "center", gap: spacing.sm },
  middle: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  side: { flex: 1, alignItems: "center" },
});
