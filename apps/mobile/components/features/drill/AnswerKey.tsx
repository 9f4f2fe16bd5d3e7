import { sortCards } from "@tenace/bridge-engine";
import type { Item } from "@tenace/content";
import { formatAnswer } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useColors } from "@/theme/AppThemeProvider";
import { radius, spacing } from "@/theme/tokens";

const KEY_LABELS: Record<Item["kind"], string> = {
  mc: "Correct answer",
  bid: "Correct bid",
  play: "Correct card",
};

export function AnswerKey({ item }: { item: Item }): ReactNode {
  const colors = useColors();
  const acceptedAnswers =
    item.kind === "play" ? sortCards([item.answer, ...item.alternativeAnswers]) : [item.answer];
  return (
    <View accessible style={[styles.answerKey, { backgroundColor: colors.inset }]}>
      <AppText variant="row" isSecondary>
        {acceptedAnswers.length > 1 ? "Correct cards" : KEY_LABELS[item.kind]}
      </AppText>
      <AppText
        variant="subheading"
        color={item.kind === "play" ? undefined : colors.tints.green.foreground}
      >
        {acceptedAnswers
          .map((answer) => formatAnswer(item, answer))
          .join(acceptedAnswers.length > 2 ? ", " : " or ")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  answerKey: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
});
