import { type Card, findPlayedCard, type Seat, type Trick } from "@tenace/bridge-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Entrance } from "@/components/ui/Entrance";
import { useColors } from "@/theme/AppThemeProvider";
import { radius, spacing } from "@/theme/tokens";
import { getEdgeSeat, TABLE_EDGES, type TableEdge } from "./Compass";
import { PlayingCard } from "./PlayingCard";
import { describeTrick } from "./spokenTable";
import { type CardScale, useTableMetrics } from "./tableMetrics";

export type CardOutlines = Readonly<Partial<Record<Card, string>>>;

interface TrickViewProps {
  readonly trick: Trick;
  readonly scale: CardScale;
  readonly bottomSeat?: Seat;
  /** The seat whose card is awaited, drawn as a dashed slot. */
  readonly pendingSeat?: Seat | null;
  readonly cardOutlines?: CardOutlines;
}

/** Unit vectors from the center of the table. */
const DIRECTIONS: Record<TableEdge, { x: number; y: number }> = {
  bottom: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
  top: { x: 0, y: -1 },
  right: { x: 1, y: 0 },
};
const GAP = spacing.xs;

/** One trick, with each card in front of the seat that played it. */
export function TrickView({
  trick,
  scale,
  bottomSeat = "S",
  pendingSeat,
  cardOutlines,
}: TrickViewProps): ReactNode {
  const colors = useColors();
  const size = useTableMetrics().cardSizes[scale];

  function renderSlot(edge: TableEdge): ReactNode {
    const seat = getEdgeSeat(bottomSeat, edge);
    const card = findPlayedCard(trick, seat);
    const { x, y } = DIRECTIONS[edge];
    const slotStyle = [
      styles.slot,
      size,
      { left: (x + 1) * (size.width + GAP), top: ((y + 1) * (size.height + GAP)) / 2 },
    ];
    if (card) {
      const face = <PlayingCard card={card} {...size} outlineColor={cardOutlines?.[card]} />;
      if (card !== trick.cards.at(-1))
        return (
          <View key={card} style={slotStyle}>
            {face}
          </View>
        );
      return (
        <Entrance key={card} offsetX={x * spacing.xxl} offsetY={y * spacing.xxl} style={slotStyle}>
          {face}
        </Entrance>
      );
    }
    return (
      seat === pendingSeat && (
        <View
          key={seat}
          style={[slotStyle, styles.pending, { borderColor: colors.tints.blue.foreground }]}
        />
      )
    );
  }

  return (
    <View
      accessible
      role="group"
      aria-label={describeTrick(trick)}
      style={{ zIndex: 1, width: 3 * size.width + 2 * GAP, height: 2 * size.height + GAP }}
    >
      {TABLE_EDGES.map(renderSlot)}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: "absolute" },
  pending: { borderRadius: radius.card, borderWidth: 2, borderStyle: "dashed" },
});
