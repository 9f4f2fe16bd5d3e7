import { OPENING_CALLS } from "@tenace/bridge-engine";
import type { BidItem, ChoiceItem } from "@tenace/content";
import { formatAnswer } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import { isTallIllustration } from "@/components/features/table/illustrationShape";
import { AppText } from "@/components/ui/AppText";
import { TouchablePanel } from "@/components/ui/Panel";
import { useAppTheme, useTextScale } from "@/theme/AppThemeProvider";
import type { TintName } from "@/theme/palettes";
import { layout, maxFontScale, radius, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { useMaxQuestionScale } from "./Prompt";

const CALL_TINTS: Record<string, TintName> = {
  Pass: "neutral",
  "1C": "green",
  "1D": "orange",
  "1H": "red",
  "1S": "blue",
  "1NT": "purple",
};

const FOUR_COLOR_CALL_TINTS: typeof CALL_TINTS = { ...CALL_TINTS, "1D": "blue", "1S": "neutral" };

const CALL_COLUMN_COUNT = 3;
const BUTTON_HEIGHT = 56;

/** A generous width for one character of a label, at the default text size. */
const CHARACTER_WIDTH = 11;

/** Options share a row only when every row is full and each label fits on one line. */
export function useAnswerColumnCount(labels: readonly string[]): number {
  const rowWidth = useViewport().columnWidth - 2 * layout.pageMargin;
  const fontScale = useTextScale(useMaxQuestionScale());
  const labelWidth = Math.max(...labels.map((label) => label.length)) * CHARACTER_WIDTH * fontScale;
  const buttonWidth = labelWidth + 3 * spacing.sm;
  return (
    [3, 2].find((count) => labels.length % count === 0 && count * buttonWidth <= rowWidth) ?? 1
  );
}

interface AnswerButtonsProps {
  readonly item: BidItem | ChoiceItem;
  readonly onAnswer: (chosen: string) => void;
}

export function AnswerButtons({ item, onAnswer }: AnswerButtonsProps): ReactNode {
  const { colors, hasFourColorSuits } = useAppTheme();
  const callTints = hasFourColorSuits ? FOUR_COLOR_CALL_TINTS : CALL_TINTS;
  const { isTall, isShort, pictureScale } = useViewport();
  const answers: readonly string[] = item.kind === "bid" ? OPENING_CALLS : item.options;
  const fittingColumnCount = useAnswerColumnCount(answers);
  const columnCount = item.kind === "bid" ? CALL_COLUMN_COUNT : fittingColumnCount;
  // Leaves room for the gaps; `flexGrow` then fills the row.
  const flexBasis: DimensionValue = `${90 / columnCount}%`;
  const isDense = isShort || (!isTall && columnCount === 1 && isTallIllustration(item));
  const minHeight = (isDense ? layout.minTouchSize : BUTTON_HEIGHT) * pictureScale;
  const maxScale = useMaxQuestionScale();
  const optionVariant = columnCount === 1 ? "button" : "subheading";

  return (
    <View style={styles.grid}>
      {answers.map((answer) => {
        const label = formatAnswer(item, answer);
        const tintName = item.kind === "bid" ? callTints[answer] : undefined;
        const tint = tintName && colors.tints[tintName];
        return (
          <TouchablePanel
            key={answer}
            label={label}
            onPress={() => onAnswer(answer)}
            style={[
              styles.button,
              { flexBasis, minHeight, borderColor: colors.strongBorder },
              columnCount > 1 && styles.narrowButton,
              tint && { backgroundColor: tint.background, borderColor: tint.background },
            ]}
          >
            <AppText
              variant={item.kind === "bid" ? "heading" : optionVariant}
              maxFontSizeMultiplier={item.kind === "bid" ? maxFontScale.grid : maxScale}
              color={tint?.foreground}
              isCentered
            >
              {label}
            </AppText>
          </TouchablePanel>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: layout.pageMargin,
  },
  narrowButton: { paddingHorizontal: 0, paddingVertical: spacing.xs / 2 },
  button: {
    flexGrow: 1,
    justifyContent: "center",
    padding: spacing.sm,
    borderRadius: radius.button,
  },
});
