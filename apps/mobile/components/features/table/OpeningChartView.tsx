import {
  findChartCell,
  formatCall,
  getOpeningBid,
  type Hand,
  OPENING_CHART,
  type OpeningCategory,
} from "@tenace/bridge-engine";
import type { ReactNode } from "react";
import { StyleSheet, type TextStyle, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { toSpokenText } from "@/text/spokenText";
import { useColors, useTextScale } from "@/theme/AppThemeProvider";
import type { TintName } from "@/theme/palettes";
import { maxFontScale, radius, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";

const CATEGORY_TINTS: Record<OpeningCategory, TintName> = {
  Pass: "neutral",
  Minor: "green",
  Major: "blue",
  "1NT": "purple",
};
const COLUMN_LABELS = OPENING_CHART.columns.map(
  ({ minPoints, maxPoints }) => `${minPoints}–${maxPoints}`,
);

const ROW_LABEL_WIDTH = 70;
/** On a narrower screen each label goes above its row. */
const MIN_INLINE_WIDTH = 345;

/** The opening rules as points by shape. With `hand`, its cell is outlined and names its call. */
export function OpeningChartView({ hand }: { hand?: Hand }): ReactNode {
  const colors = useColors();
  const { columnWidth } = useViewport();
  const textScale = useTextScale(maxFontScale.grid);
  const isStacked = columnWidth < MIN_INLINE_WIDTH * textScale;
  const labelStyle: TextStyle = { width: isStacked ? "100%" : ROW_LABEL_WIDTH * textScale };
  const handCell = hand && { ...findChartCell(hand), call: formatCall(getOpeningBid(hand).call) };
  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.row}>
        <AppText
          variant="detail"
          isSecondary
          maxFontSizeMultiplier={maxFontScale.grid}
          style={labelStyle}
          isCentered={isStacked}
        >
          Points
        </AppText>
        {COLUMN_LABELS.map((columnLabel) => (
          <AppText
            key={columnLabel}
            variant="detail"
            isSecondary
            isCentered
            maxFontSizeMultiplier={maxFontScale.grid}
            style={styles.columnLabel}
          >
            {columnLabel}
          </AppText>
        ))}
      </View>
      {OPENING_CHART.rows.map((row, rowIndex) => (
        <View key={row.label} style={styles.row}>
          <AppText
            aria-hidden
            variant="detail"
            isSecondary
            maxFontSizeMultiplier={maxFontScale.grid}
            style={labelStyle}
          >
            {row.label}
          </AppText>
          {row.cells.map((category, columnIndex) => {
            const isHandCell =
              handCell?.rowIndex === rowIndex && handCell.columnIndex === columnIndex;
            const { foreground, background } = colors.tints[CATEGORY_TINTS[category]];
            const text = isHandCell ? handCell.call : category;
            const spokenLabel = `${isHandCell ? "This hand: " : ""}${row.label}, ${COLUMN_LABELS[columnIndex]} points: ${text}`;
            return (
              <View
                key={spokenLabel}
                accessible
                role="group"
                aria-label={toSpokenText(spokenLabel)}
                style={[
                  styles.cell,
                  {
                    backgroundColor: background,
                    borderColor: isHandCell ? colors.text : background,
                  },
                ]}
              >
                <AppText
                  variant="detailBold"
                  color={foreground}
                  maxFontSizeMultiplier={maxFontScale.grid}
                >
                  {text}
                </AppText>
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs },
  columnLabel: { flex: 1 },
  cell: {
    flex: 1,
    paddingVertical: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.chip,
    borderWidth: 2,
  },
});
