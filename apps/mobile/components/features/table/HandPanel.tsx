import {
  formatRank,
  getRank,
  getSuitCards,
  type Hand,
  SUIT_SYMBOLS,
  SUITS,
  type Suit,
} from "@tenace/bridge-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, radius, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { describeHand } from "./spokenHand";

interface HandPanelProps {
  readonly label: string;
  readonly spokenLabel: string;
  readonly hand: Hand;
  /** Runs the suits across instead of down, to save height. */
  readonly isHorizontal?: boolean;
}

/** Returns one suit of a hand, such as "♠ K 10 4". */
function formatHolding(hand: Hand, suit: Suit): string {
  const ranks = getSuitCards(hand, suit).map((card) => formatRank(getRank(card)));
  return `${SUIT_SYMBOLS[suit]} ${ranks.join(" ") || "—"}`;
}

/** A compact face-up hand, one suit a line. */
export function HandPanel({
  label,
  spokenLabel,
  hand,
  isHorizontal = false,
}: HandPanelProps): ReactNode {
  const colors = useColors();
  const variant = useViewport().isNarrow ? "detailBold" : "rowTitle";
  return (
    <View
      accessible
      role="img"
      aria-label={describeHand(spokenLabel, hand)}
      style={[styles.panel, { backgroundColor: colors.tablePanel, borderColor: colors.border }]}
    >
      <AppText
        variant="label"
        isSecondary
        isCentered={isHorizontal}
        maxFontSizeMultiplier={maxFontScale.grid}
      >
        {label}
      </AppText>
      <View style={isHorizontal && styles.horizontal}>
        {SUITS.map((suit) => (
          <AppText key={suit} variant={variant} maxFontSizeMultiplier={maxFontScale.grid}>
            {formatHolding(hand, suit)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    minWidth: 84,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  horizontal: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.md,
  },
});
