import {
  formatCall,
  getSeatToCall,
  isAuctionComplete,
  listSeatedCalls,
  SEAT_NAMES,
  type Seat,
} from "@tenace/bridge-engine";
import type { TableAuction } from "@tenace/content";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { toSpokenText } from "@/text/spokenText";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, radius, spacing, type TextVariant } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";

const COLUMN_SEATS: readonly Seat[] = ["W", "N", "E", "S"];
/** Just under a quarter, so that pixel rounding never wraps the fourth column. */
const CELL_WIDTH_PERCENT = 24.9;

const VULNERABILITY_LABELS: Record<TableAuction["vulnerability"], string | null> = {
  none: null,
  NS: "North-South vulnerable",
  EW: "East-West vulnerable",
  both: "Both sides vulnerable",
};

function describeAuction(auction: TableAuction, learnerSeat: Seat | undefined): string {
  const parts = [
    "Auction",
    learnerSeat && `You are ${SEAT_NAMES[learnerSeat]}`,
    VULNERABILITY_LABELS[auction.vulnerability],
    ...listSeatedCalls(auction).map(({ seat, call }) => `${SEAT_NAMES[seat]}: ${formatCall(call)}`),
    !isAuctionComplete(auction) && `${SEAT_NAMES[getSeatToCall(auction)]} to call`,
  ];
  return toSpokenText(parts.filter(Boolean).join(". "));
}

function getCallVariant(call: TableAuction["calls"][number], isLarge: boolean): TextVariant {
  if (call === "Pass") return isLarge ? "body" : "row";
  // "Double" does not fit its column in a larger type.
  return isLarge && !call.startsWith("X") ? "heading" : "rowTitle";
}

interface AuctionGridProps {
  readonly auction: TableAuction;
  readonly learnerSeat?: Seat;
  readonly isLarge?: boolean;
  /** Prints the three passes that end the auction as "All pass". */
  readonly isAbridged?: boolean;
}

/** The calls in four columns. A question mark shows when `learnerSeat` is to call. */
export function AuctionGrid({
  auction,
  learnerSeat,
  isLarge = false,
  isAbridged = false,
}: AuctionGridProps): ReactNode {
  const { isShort, isWide } = useViewport();
  const colors = useColors();
  const accentColor = colors.tints.blue.foreground;
  const cellProps = {
    isCentered: true,
    maxFontSizeMultiplier: maxFontScale.grid,
    style: styles.cell,
  };

  const callStyle = [styles.cell, isLarge && styles.largeCell];
  const endsWithAllPass = isAbridged && isAuctionComplete(auction);
  const calls = (endsWithAllPass ? auction.calls.slice(0, -3) : auction.calls).map(
    (call, index) => ({ call, callNumber: index + 1 }),
  );
  const vulnerabilityLabel = VULNERABILITY_LABELS[auction.vulnerability];
  return (
    <View
      accessible
      role="group"
      aria-label={describeAuction(auction, learnerSeat)}
      style={[
        styles.grid,
        isShort && styles.shortGrid,
        isWide && styles.wideGrid,
        { backgroundColor: colors.tablePanel, borderColor: colors.border },
      ]}
    >
      <View style={styles.cells}>
        {COLUMN_SEATS.map((seat) => (
          <AppText
            key={seat}
            variant="label"
            color={seat === learnerSeat ? accentColor : colors.secondaryText}
            {...cellProps}
          >
            {seat === learnerSeat ? `You (${seat})` : SEAT_NAMES[seat]}
          </AppText>
        ))}
      </View>
      <View style={styles.cells}>
        <View style={{ width: `${CELL_WIDTH_PERCENT * COLUMN_SEATS.indexOf(auction.dealer)}%` }} />
        {calls.map(({ call, callNumber }) => (
          <AppText
            key={callNumber}
            variant={getCallVariant(call, isLarge)}
            isSecondary={call === "Pass"}
            {...cellProps}
            style={callStyle}
          >
            {call === "XX" ? "Redbl" : formatCall(call)}
          </AppText>
        ))}
        {endsWithAllPass && (
          <AppText variant="row" isSecondary {...cellProps}>
            All pass
          </AppText>
        )}
        {!isAuctionComplete(auction) && getSeatToCall(auction) === learnerSeat && (
          <AppText
            variant={isLarge ? "heading" : "rowTitle"}
            color={accentColor}
            {...cellProps}
            style={callStyle}
          >
            ?
          </AppText>
        )}
      </View>
      {vulnerabilityLabel && (
        <AppText
          variant="detail"
          color={colors.tints.red.foreground}
          isCentered
          maxFontSizeMultiplier={maxFontScale.grid}
        >
          {vulnerabilityLabel}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    alignSelf: "center",
    width: "92%",
    maxWidth: 340,
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  shortGrid: { gap: 0, paddingVertical: spacing.xs },
  wideGrid: { maxWidth: 460 },
  cells: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  largeCell: { paddingVertical: spacing.xs },
  cell: { width: `${CELL_WIDTH_PERCENT}%` },
});
