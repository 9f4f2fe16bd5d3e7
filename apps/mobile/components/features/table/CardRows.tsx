import type { Card } from "@tenace/bridge-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Entrance } from "@/components/ui/Entrance";
import { layout, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { calculateHandLayout, isSuitBoundary, MIN_SUIT_GAP } from "./handLayout";
import type { CardSize } from "./PlayingCard";
import { type CardScale, useTableMetrics } from "./tableMetrics";

/** The part of each slot that separates a card from its neighbors. */
export const CARD_GAP = 2;

const MAX_FULL_WIDTH_CARD_COUNT = 7;

interface CardRowsProps {
  readonly cards: readonly Card[];
  readonly scale: CardScale;
  /** Keeps the cards of a short row 44 points wide when a longer row has to narrow. */
  readonly isTappable?: boolean;
  readonly renderCard: (card: Card, size: CardSize) => ReactNode;
}

/** Deals `cards` into one or two centered rows that fit the table. */
export function CardRows({
  cards,
  scale,
  isTappable = false,
  renderCard,
}: CardRowsProps): ReactNode {
  const { tableWidth, cardSizes } = useTableMetrics();
  const { isNarrow, pictureScale } = useViewport();
  const suitGap = isNarrow ? MIN_SUIT_GAP : spacing.sm * pictureScale;
  const { rows, slotWidth: sharedWidth } = calculateHandLayout(
    cards,
    tableWidth,
    cardSizes[scale].width,
    suitGap,
  );

  function renderRow(row: readonly Card[] | undefined, offsetY: number): ReactNode {
    if (!row) return null;
    const minWidth =
      isTappable && row.length <= MAX_FULL_WIDTH_CARD_COUNT ? layout.minTouchSize : 0;
    const slotWidth = Math.max(sharedWidth, minWidth);
    const size = { width: slotWidth - CARD_GAP, height: cardSizes[scale].height };
    return (
      <Entrance offsetY={offsetY} style={styles.row}>
        {row.map((card, index) => (
          <View
            key={card}
            style={[
              styles.slot,
              { width: slotWidth },
              isSuitBoundary(row, index) && { marginLeft: suitGap },
            ]}
          >
            {renderCard(card, size)}
          </View>
        ))}
      </Entrance>
    );
  }

  return (
    <View style={styles.rows}>
      {renderRow(rows[0], -spacing.lg)}
      {renderRow(rows[1], -spacing.xxl)}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { alignItems: "center", gap: spacing.xs + CARD_GAP },
  row: { flexDirection: "row" },
  slot: { alignItems: "center" },
});
