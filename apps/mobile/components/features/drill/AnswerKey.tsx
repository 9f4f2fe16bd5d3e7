import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useColors, useTextScale } from "@/theme/AppThemeProvider";
import { maxFontScale, radius, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";

export interface AnswerKeyRow {
  readonly label: string;
  readonly answer: string;
  readonly isCorrect: boolean;
  /** What the answer leads to, such as "9 tricks, made". */
  readonly outcome?: string;
}

/** Aligns the answers of compared rows. */
const LABEL_WIDTH = 54;

/** The correct answer, and any answer that it is compared with. */
export function AnswerKey({ rows }: { rows: readonly AnswerKeyRow[] }): ReactNode {
  const colors = useColors();
  const { isShort, isNarrow, hasLargeText } = useViewport();
  const labelScale = useTextScale(maxFontScale.button);

  function renderRow({ label, answer, isCorrect, outcome }: AnswerKeyRow): ReactNode {
    const color = colors.tints[isCorrect ? "green" : "red"].foreground;
    return (
      <View
        key={label}
        accessible
        style={[styles.row, (hasLargeText || isNarrow || !outcome) && styles.wrapping]}
      >
        <AppText
          variant="row"
          color={color}
          maxFontSizeMultiplier={maxFontScale.button}
          style={outcome ? { minWidth: LABEL_WIDTH * labelScale } : !isShort && styles.growing}
        >
          {label}
        </AppText>
        <AppText variant="subheading" style={outcome !== undefined && styles.growing}>
          {answer}
        </AppText>
        {outcome !== undefined && (
          <AppText
            variant="row"
            color={color}
            maxFontSizeMultiplier={maxFontScale.button}
            style={styles.outcome}
          >
            {outcome}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <View style={!isShort && [styles.inset, { backgroundColor: colors.inset }]}>
      {rows.map(renderRow)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", columnGap: spacing.sm },
  outcome: { marginLeft: "auto" },
  wrapping: { flexWrap: "wrap" },
  growing: { flexGrow: 1, flexShrink: 1 },
  inset: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
});
