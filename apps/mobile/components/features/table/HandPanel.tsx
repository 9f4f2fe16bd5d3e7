import { type Hand, SUIT_SYMBOLS, SUITS, type Suit } from "@tenace/bridge-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { formatRanks } from "@/text/holdings";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, radius, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { describeHand } from "./spokenTable";
import { useTableMetrics } from "./tableMetrics";

interface HandPanelProps {
  readonly label: string;
  readonly spokenLabel: string;
  readonly hand: Hand;
  /** Runs the suits across instead of down, to save height. */
  readonly isHorizontal?: boolean;
}

/** Below this width the ranks use the smaller type, so that a five-card suit fits on a line. */
const NARROW_TABLE_WIDTH = 330;

/** The least width of a side panel, which makes the two sides match on most deals. */
const SIDE_WIDTH_FRACTION = 0.27;

/** A compact face-up hand, one suit a line. */
export function HandPanel({
  label,
  spokenLabel,
  hand,
  isHorizontal = false,
}: HandPanelProps): ReactNode {
  const colors = useColors();
  const { isVeryShort } = useViewport();
  const { tableWidth } = useTableMetrics();
  const isNarrow = tableWidth < NARROW_TABLE_WIDTH;
  const textProps = {
    variant: isNarrow ? "detailBold" : "rowTitle",
    maxFontSizeMultiplier: maxFontScale.grid,
  } as const;

  function renderSuit(suit: Suit): ReactNode {
    const ranks = formatRanks(hand, suit);
    if (isHorizontal)
      return <AppText key={suit} {...textProps}>{`${SUIT_SYMBOLS[suit]} ${ranks}`}</AppText>;
    return (
      <View key={suit} style={styles.suit}>
        <AppText {...textProps}>{SUIT_SYMBOLS[suit]}</AppText>
        <AppText {...textProps} style={styles.ranks}>
          {ranks}
        </AppText>
      </View>
    );
  }

  return (
    <View
      accessible
      role="group"
      aria-label={describeHand(spokenLabel, hand)}
      style={[
        styles.panel,
        isHorizontal
          ? isVeryShort && styles.inline
          : { minWidth: tableWidth * SIDE_WIDTH_FRACTION },
        { backgroundColor: colors.tablePanel, borderColor: colors.border },
      ]}
    >
      <AppText
        variant="label"
        isSecondary
        isCentered={isHorizontal}
        maxFontSizeMultiplier={maxFontScale.grid}
      >
        {label}
      </AppText>
      <View style={isHorizontal && styles.horizontal}>{SUITS.map(renderSuit)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  inline: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  suit: { flexDirection: "row", gap: spacing.xs },
  ranks: { flexShrink: 1 },
  horizontal: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.sm + spacing.xs / 2,
  },
});
