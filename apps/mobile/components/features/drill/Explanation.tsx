import type { DrillAnswer } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { LessonText } from "@/components/features/glossary/LessonText";
import { useViewport } from "@/theme/useViewport";
import { AnswerKey } from "./AnswerKey";
import { getCorrectAnswerRow, listOutcomeRows } from "./answerKeyRows";
import { formatExplanation } from "./answerText";
import { ReviewNote } from "./ReviewNote";

/** The correct answer, the reason for it, any `children`, and when the item comes back. */
export function Explanation({
  answer,
  children,
}: {
  answer: DrillAnswer;
  children: ReactNode;
}): ReactNode {
  const { item, grade, reviewChange } = answer;
  const { hasMinimalHeight } = useViewport();
  const outcomeRows = listOutcomeRows(answer);
  // After a miss the outcomes also give the correct card, where they leave room for the reason.
  const areOutcomesFirst = outcomeRows.length > 0 && !grade.isCorrect && !hasMinimalHeight;

  return (
    <>
      {!grade.isCorrect && (
        <AnswerKey rows={areOutcomesFirst ? outcomeRows : [getCorrectAnswerRow(item)]} />
      )}
      <LessonText markdown={formatExplanation(answer)} />
      {outcomeRows.length > 0 && !areOutcomesFirst && <AnswerKey rows={outcomeRows} />}
      {children}

      <ReviewNote change={reviewChange} />
    </>
  );
}
