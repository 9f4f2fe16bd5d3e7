import { formatCard, parseHolding, SEAT_NAMES, type Seat } from "@tenace/bridge-engine";
import type { SuitLayout } from "@tenace/content";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { toSpokenText } from "@/text/spokenText";
import { spacing } from "@/theme/tokens";
import { CARD_GAP } from "./CardRows";
import { Compass, type TableEdge } from "./Compass";
import { Nameplate } from "./Nameplate";
import { PlayingCard } from "./PlayingCard";
import { SeatMarker } from "./SeatMarker";
import { type CardScale, useTableMetrics } from "./tableMetrics";

function getSeatLabel(seat: Seat, { playedSeats, dummySeat }: SuitLayout): string {
  if (playedSeats?.includes(seat)) return `${SEAT_NAMES[seat]} played`;
  if (seat === dummySeat) return `${SEAT_NAMES[seat]} · Dummy`;
  return seat === "S" ? "South · You" : SEAT_NAMES[seat];
}

/** One suit around the table. A seat without a holding is concealed. */
export function SuitLayoutView({
  suitLayout,
  scale,
}: {
  suitLayout: SuitLayout;
  scale: CardScale;
}): ReactNode {
  const { suit, holdings } = suitLayout;
  const { tableWidth, cardSizes } = useTableMetrics();
  const sideCardCount = Math.max(holdings.E?.length ?? 0, holdings.W?.length ?? 0);
  const { width, height } = cardSizes[sideCardCount > 0 ? "small" : scale];
  const sideWidth = tableWidth / 2 - spacing.lg;
  const size = {
    height,
    width: Math.min(width, Math.floor(sideWidth / Math.max(sideCardCount, 1)) - CARD_GAP),
  };

  function renderSeat(seat: Seat, edge: TableEdge): ReactNode {
    const ranks = holdings[seat];
    if (ranks === undefined) return <SeatMarker seat={seat} edge={edge} />;
    const cards = parseHolding(suit, ranks);
    const label = getSeatLabel(seat, suitLayout);
    const spokenCards = toSpokenText(cards.map(formatCard).join(", ")) || "none";
    return (
      <View accessible role="group" aria-label={`${label}: ${spokenCards}`} style={styles.seat}>
        <Nameplate text={label} />
        <View style={styles.cards}>
          {cards.map((card) => (
            <PlayingCard key={card} card={card} {...size} />
          ))}
          {cards.length === 0 && <AppText variant="rowTitle">None</AppText>}
        </View>
      </View>
    );
  }

  return <Compass renderSeat={renderSeat} />;
}

const styles = StyleSheet.create({
  seat: { maxWidth: "100%", alignItems: "center", paddingHorizontal: spacing.xs },
  cards: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: CARD_GAP },
});
