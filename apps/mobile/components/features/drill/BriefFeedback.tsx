import type { DrillAnswer } from "@tenace/learning-engine";
import { formatAnswer } from "@tenace/learning-engine";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { AppButton } from "@/components/ui/AppButton";
import { IconButton } from "@/components/ui/IconButton";
import { SheetEdge } from "@/components/ui/Sheet";
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { describeChoice } from "./answerText";
import { Verdict } from "./Verdict";

export const BRIEF_FEEDBACK_MS = 700;

/**
 * The verdict over the answer buttons. It either moves on by itself or has a button, never both,
 * because a late tap on the button would answer the next question.
 */
export function BriefFeedback({
  answer,
  onNext,
}: {
  answer: DrillAnswer;
  onNext: () => void;
}): ReactNode {
  const { isCorrect } = answer.grade;
  const [waitsForTap, setWaitsForTap] = useState(!isCorrect);
  const handleTimeout = useEffectEvent(async () => {
    if (await AccessibilityInfo.isScreenReaderEnabled()) setWaitsForTap(true);
    else onNext();
  });
  useEffect(() => {
    if (waitsForTap) return;
    const timeoutId = setTimeout(handleTimeout, BRIEF_FEEDBACK_MS);
    return () => clearTimeout(timeoutId);
  }, [waitsForTap]);

  const { isNarrow, hasLargeText } = useViewport();
  const nextButton =
    isNarrow && hasLargeText ? (
      <IconButton isPrimary icon="arrow-forward" label="Next" onPress={onNext} />
    ) : (
      <AppButton label="Next" onPress={onNext} style={styles.next} />
    );
  return (
    <SheetEdge>
      <View style={styles.row}>
        <Verdict
          isCorrect={isCorrect}
          detail={
            isCorrect
              ? describeChoice(answer)
              : `Correct answer: ${formatAnswer(answer.item, answer.item.answer)}`
          }
          isDetailBold={!isCorrect}
        />
        {waitsForTap && nextButton}
      </View>
    </SheetEdge>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  next: { minWidth: "26%" },
});
