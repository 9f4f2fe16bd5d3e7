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
  /** The least distance from the top and bottom seats to the center, unless the screen is short. */
  readonly gap?: number;
  /** Lets a wide side push the center aside. */
  readonly hasUnequalSides?: boolean;
  readonly renderSeat: (seat: Seat, edge: TableEdge) => ReactNode;
  /** The center of the table. */
  readonly children?: ReactNode;
}

/** Arranges four seats around a center. */
export function Compass({
  bottomSeat = "S",
  isSpread = false,
  gap = spacing.sm,
  hasUnequalSides = false,
  renderSeat,
  children,
}: CompassProps): ReactNode {
  const spacerStyle = [
    isSpread && styles.spacer,
    { height: useViewport().isShort ? spacing.xs : gap },
  ];
  const sideStyle = [styles.side, { flexBasis: hasUnequalSides ? "auto" : 0 } as const];
  const renderEdge = (edge: TableEdge): ReactNode =>
    renderSeat(getEdgeSeat(bottomSeat, edge), edge);
  return (
    <View style={[styles.compass, isSpread && styles.spacer]}>
      {renderEdge("top")}
      <View style={spacerStyle} />
      <View style={styles.middle}>
        <View style={sideStyle}>{renderEdge("left")}</View>
        {children}
        <View style={sideStyle}>{renderEdge("right")}</View>
      </View>
      <View style={spacerStyle} />
      {renderEdge("bottom")}
      {isSpread && <View style={styles.endSpacer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Without "stretch", Yoga lets the spacers grow to the height of the screen.
  compass: { alignSelf: "stretch", alignItems: "center" },
  spacer: { flexGrow: 2 },
  endSpacer: { flexGrow: 1 },
  middle: {
    zIndex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  side: { flexGrow: 1, flexShrink: 1, alignItems: "center" },
});
