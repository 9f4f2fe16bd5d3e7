import { type Card, formatCard, getSuit, sortCards } from "@tenace/bridge-engine";
import type { Item } from "@tenace/content";
import { formatAnswer } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { formatHoldings } from "@/text/holdings";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, radius, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";

const KEY_LABELS: Record<Item["kind"], string> = {
  mc: "Correct answer",
  bid: "Correct bid",
  play: "Correct card",
};

/** Groups more than two cards by suit, as in "♠A K Q". */
function formatAcceptedCards(cards: readonly Card[]): string {
  if (cards.length <= 2) return cards.map(formatCard).join(" or ");
  return formatHoldings(cards, [...new Set(cards.map(getSuit))]);
}

export function AnswerKey({ item }: { item: Item }): ReactNode {
  const colors = useColors();
  const { isVeryShort } = useViewport();
  const acceptedCards =
    item.kind === "play" ? sortCards([item.answer, ...item.alternativeAnswers]) : [];
  return (
    <View
      accessible
      style={[styles.answerKey, !isVeryShort && [styles.inset, { backgroundColor: colors.inset }]]}
    >
      <AppText variant="row" isSecondary maxFontSizeMultiplier={maxFontScale.button}>
        {acceptedCards.length > 1 ? "Correct cards" : KEY_LABELS[item.kind]}
      </AppText>
      <AppText
        variant="subheading"
        color={item.kind === "play" ? undefined : colors.tints.green.foreground}
      >
        {item.kind === "play"
          ? formatAcceptedCards(acceptedCards)
          : formatAnswer(item, item.answer)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  answerKey: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
  },
  inset: {
    justifyContent: "space-between",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
});
