import type { Lesson } from "@tenace/content";
import { completeLesson, findLessonProgress, type Tally } from "@tenace/learning-engine";
import { type ReactNode, useState } from "react";
import { isGoodScore } from "@/components/features/results/ScoreHero";
import { AppButton } from "@/components/ui/AppButton";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { getRoomPath } from "@/navigation/paths";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { useProgressStore } from "@/progress/useProgress";
import { useServices } from "@/services/services";
import { Quiz } from "../drill/Quiz";
import { StreakWeek } from "../results/StreakWeek";
import { Summary } from "../results/Summary";

function QuizRun({ lesson, onRetry }: { lesson: Lesson; onRetry: () => void }): ReactNode {
  const { returnToPath } = useAppNavigation();
  const { clock } = useServices();
  const progressStore = useProgressStore();
  const [previousBestScore] = useState(
    () => findLessonProgress(progressStore.getState(), lesson.id)?.bestScore,
  );
  const { title, items } = lesson.loadPack();
  const exitButton = {
    label: "Back to the room",
    onPress: () => returnToPath(getRoomPath(lesson.roomId)),
  };

  /** A first score is a record only when it is a good one. */
  function isRecord(tally: Tally): boolean {
    return previousBestScore === undefined
      ? isGoodScore(tally)
      : tally.correctCount > previousBestScore;
  }

  return (
    <Quiz
      title={title}
      mode="lesson"
      itemKeys={items.map((item) => item.id)}
      leaveMessage="Your answers so far are saved, but a lesson counts only when you finish it."
      recordCompletion={(progress, tally) =>
        completeLesson(progress, lesson.id, tally.correctCount, clock.getNow())
      }
      renderSummary={(results) => (
        <Summary
          title={title}
          results={results}
          achievement={isRecord(results.tally) ? "New best score" : undefined}
          footer={
            isGoodScore(results.tally) ? (
              <AppButton {...exitButton} />
            ) : (
              <ButtonPair
                secondary={{ label: "Try again", onPress: onRetry }}
                primary={exitButton}
              />
            )
          }
        >
          <StreakWeek />
        </Summary>
      )}
    />
  );
}

export function LessonQuiz({ lesson }: { lesson: Lesson }): ReactNode {
  const [runIndex, setRunIndex] = useState(0);
  return <QuizRun key={runIndex} lesson={lesson} onRetry={() => setRunIndex(runIndex + 1)} />;
}
