import type { DrillAnswer } from "@tenace/learning-engine";
import { formatAnswer } from "@tenace/learning-engine";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { SheetEdge } from "@/components/ui/Sheet";
import { TextButton } from "@/components/ui/TextButton";
import { describeChoice } from "./answerText";
import { Verdict } from "./Verdict";

export const BRIEF_FEEDBACK_MS = { correct: 700, incorrect: 2000 } as const;

/** The verdict over the answer buttons. It moves on by itself, unless a screen reader is on. */
export function BriefFeedback({
  answer,
  onNext,
}: {
  answer: DrillAnswer;
  onNext: () => void;
}): ReactNode {
  const { isCorrect } = answer.grade;
  const handleTimeout = useEffectEvent(async () => {
    if (!(await AccessibilityInfo.isScreenReaderEnabled())) onNext();
  });
  useEffect(() => {
    const timeoutId = setTimeout(
      handleTimeout,
      BRIEF_FEEDBACK_MS[isCorrect ? "correct" : "incorrect"],
    );
    return () => clearTimeout(timeoutId);
  }, [isCorrect]);

  return (
    <SheetEdge>
      <View style={styles.row}>
        <Verdict
          isCorrect={isCorrect}
          detail={
            isCorrect
              ? describeChoice(answer)
              : `Answer: ${formatAnswer(answer.item, answer.item.answer)}`
          }
          isDetailBold={!isCorrect}
        />
        <TextButton label="Next" onPress={onNext} />
      </View>
    </SheetEdge>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
});
