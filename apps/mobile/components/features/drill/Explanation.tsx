import type { DrillAnswer } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { LessonText } from "@/components/features/glossary/LessonText";
import { useViewport } from "@/theme/useViewport";
import { AnswerKey } from "./AnswerKey";
import { getCorrectAnswerRow, listOutcomeRows } from "./answerKeyRows";
import { ReviewNote } from "./ReviewNote";

/**
 * The correct answer, the reason for it, and when the item comes back. `children` follow the first
 * paragraph of the reason.
 */
export function Explanation({
  answer,
  children,
}: {
  answer: DrillAnswer;
  children: ReactNode;
}): ReactNode {
  const { item, grade, reviewChange } = answer;
  const { isVeryShort, hasLargeText } = useViewport();
  const outcomeRows = listOutcomeRows(answer);
  // After a miss the outcomes also give the correct card, where they leave room for the reason.
  const areOutcomesFirst =
    outcomeRows.length > 0 && !grade.isCorrect && !isVeryShort && !hasLargeText;
  const [firstText = "", ...laterParagraphs] = children
    ? grade.explanation.split("\n\n")
    : [grade.explanation];
  return (
    <>
      {!grade.isCorrect && (
        <AnswerKey rows={areOutcomesFirst ? outcomeRows : [getCorrectAnswerRow(item)]} />
      )}
      <LessonText markdown={firstText} />
      {outcomeRows.length > 0 && !areOutcomesFirst && <AnswerKey rows={outcomeRows} />}
      {children}
      {laterParagraphs.length > 0 && <LessonText markdown={laterParagraphs.join("\n\n")} />}
      <ReviewNote change={reviewChange} />
    </>
  );
}
