import {
  type ActiveDrill,
  type DrillMode,
  type DrillResults,
  findItemByKey,
  type Progress,
  type Tally,
} from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { StepMeter } from "@/components/ui/Meter";
import { getRefresherPath } from "@/navigation/paths";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import type { TintName } from "@/theme/palettes";
import { DrillPlayer } from "./DrillPlayer";
import { LeaveGuard } from "./LeaveGuard";
import { useDrill } from "./useDrill";

interface QuizProps {
  readonly title: string;
  readonly mode: DrillMode;
  readonly itemKeys: readonly string[];
  /** What the learner is told before leaving midway. */
  readonly leaveMessage: string;
  /** Applied to progress together with the last answer. */
  readonly recordCompletion?: (progress: Progress, tally: Tally) => Progress;
  readonly renderSummary: (results: DrillResults) => ReactNode;
}

function QuizMeter({ drill, itemCount }: { drill: ActiveDrill; itemCount: number }): ReactNode {
  const tints = drill.answers.map(({ grade }): TintName => (grade.isCorrect ? "green" : "red"));
  return (
    <StepMeter
      stepCount={itemCount}
      tints={drill.phase === "question" ? [...tints, "neutral"] : tints}
    />
  );
}

/** A drill over a fixed list of items: a lesson's quiz, the Daily session or a review. */
export function Quiz({
  title,
  mode,
  itemKeys,
  leaveMessage,
  recordCompletion,
  renderSummary,
}: QuizProps): ReactNode {
  const { goBack, openPath } = useAppNavigation();
  const itemCount = itemKeys.length;
  const { drill, submitAnswer, showNextItem } = useDrill({
    mode,
    getItem(answerCount) {
      const itemKey = itemKeys[answerCount];
      return itemKey === undefined ? undefined : findItemByKey(itemKey);
    },
    updateProgress: (progress, tally) =>
      recordCompletion && tally.answerCount === itemCount
        ? recordCompletion(progress, tally)
        : progress,
  });
  if (drill.phase === "finished") return renderSummary(drill);

  const { answerCount } = drill.tally;
  const questionNumber = drill.phase === "question" ? answerCount + 1 : answerCount;
  return (
    <Screen>
      <ScreenHeader title={title} onClose={goBack} status={`${questionNumber} of ${itemCount}`}>
        <QuizMeter drill={drill} itemCount={itemCount} />
      </ScreenHeader>
      <DrillPlayer
        drill={drill}
        onAnswer={submitAnswer}
        onNext={showNextItem}
        onOpenLesson={(lessonId) => openPath(getRefresherPath(lessonId))}
      />
      <LeaveGuard isActive={answerCount > 0 && answerCount < itemCount} message={leaveMessage} />
    </Screen>
  );
}
