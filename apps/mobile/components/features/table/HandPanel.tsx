import { type Hand, SUIT_SYMBOLS, SUITS } from "@tenace/bridge-engine";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { formatRanks } from "@/text/holdings";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, radius, spacing, textVariants } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import type { PanelLayout } from "./panelLayout";
import { calculateRowFontSize } from "./panelLayout";
import { describeHand } from "./spokenTable";
import { useTableMetrics } from "./tableMetrics";

interface HandPanelProps {
  readonly label: string;
  readonly spokenLabel: string;
  readonly hand: Hand;
}

const SUIT_PAIRS = [SUITS.slice(0, 2), SUITS.slice(2)];
const SUIT_SPACING = 10;
/** A row's padding, border and the gaps between its suits. */
const ROW_FRAME_WIDTH = 2 * (spacing.sm + 1) + 3 * SUIT_SPACING;
/** Every word gets the width of "Partner", so that opposite hands have the same type size. */
const INLINE_LABEL_WIDTHS = { letter: 20, word: 72 };

function HandFrame({
  spokenLabel,
  hand,
  style,
  children,
}: Omit<HandPanelProps, "label"> & ViewProps): ReactNode {
  const colors = useColors();
  return (
    <View
      accessible
      role="group"
      aria-label={describeHand(spokenLabel, hand)}
      style={[
        styles.panel,
        { backgroundColor: colors.tablePanel, borderColor: colors.border },
        style,
      ]}
    >
      {children}
    </View>
  );
}

/** A face-up hand, one suit a line. */
export function HandPanel({
  label,
  width,
  fontSize,
  ...frameProps
}: HandPanelProps & PanelLayout): ReactNode {
  const labelScale = Math.max(1, fontSize / textVariants.rowTitle.fontSize);
  return (
    <HandFrame {...frameProps} style={{ minWidth: width }}>
      <AppText variant="label" isSecondary maxFontSizeMultiplier={labelScale}>
        {label}
      </AppText>
      {SUITS.map((suit) => (
        <View key={suit} style={styles.suit}>
          <AppText variant="rowTitle" fixedSize={fontSize}>
            {SUIT_SYMBOLS[suit]}
          </AppText>
          <AppText variant="rowTitle" fixedSize={fontSize} style={styles.ranks}>
            {formatRanks(frameProps.hand, suit)}
          </AppText>
        </View>
      ))}
    </HandFrame>
  );
}

interface HandRowProps extends HandPanelProps {
  /** Puts a short label in the same row. */
  readonly isLabelInline: boolean;
  /** The hands as dealt. The type fits them all, so that it is the same at every seat and trick. */
  readonly dealtHands: readonly Hand[];
}

/** A face-up hand with its suits in a row. With large text the minors may wrap to a second line. */
export function HandRow({
  label,
  isLabelInline,
  dealtHands,
  ...frameProps
}: HandRowProps): ReactNode {
  const { columnWidth, hasLargeText } = useViewport();
  const { tableWidth, maxRankFontSize } = useTableMetrics();
  const wraps = hasLargeText && !isLabelInline;
  const maxWidth = isLabelInline ? columnWidth - spacing.sm : tableWidth - spacing.sm;
  const labelWidth = isLabelInline ? INLINE_LABEL_WIDTHS[label.length > 1 ? "word" : "letter"] : 0;
  const fontSize = wraps
    ? maxRankFontSize
    : calculateRowFontSize(dealtHands, maxWidth - ROW_FRAME_WIDTH - labelWidth, maxRankFontSize);
  return (
    <HandFrame {...frameProps} style={[isLabelInline && styles.inline, { maxWidth }]}>
      <AppText
        variant="label"
        isSecondary
        isCentered
        maxFontSizeMultiplier={isLabelInline ? maxFontScale.fixed : maxFontScale.grid}
      >
        {label}
      </AppText>
      <View style={styles.suits}>
        {SUIT_PAIRS.map((suits) => (
          <View key={suits[0]} style={styles.suits}>
            {suits.map((suit) => (
              <AppText
                key={suit}
                variant="rowTitle"
                fixedSize={fontSize}
              >{`${SUIT_SYMBOLS[suit]} ${formatRanks(frameProps.hand, suit)}`}</AppText>
            ))}
          </View>
        ))}
      </View>
    </HandFrame>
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
  suit: { flexDirection: "row", gap: spacing.xs },
  ranks: { flexShrink: 1 },
  inline: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  suits: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SUIT_SPACING,
  },
});
