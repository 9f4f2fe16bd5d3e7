import type { Lesson } from "@tenace/content";
import { completeLesson, findLessonProgress } from "@tenace/learning-engine";
import { type ReactNode, useState } from "react";
import { AppButton } from "@/components/ui/AppButton";
import { getRoomPath } from "@/navigation/paths";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { useProgressStore } from "@/progress/useProgress";
import { useServices } from "@/services/services";
import { Quiz } from "../drill/Quiz";
import { StreakWeek } from "../results/StreakWeek";
import { Summary } from "../results/Summary";

export function LessonQuiz({ lesson }: { lesson: Lesson }): ReactNode {
  const { returnToPath } = useAppNavigation();
  const { clock } = useServices();
  const progressStore = useProgressStore();
  const [previousBestScore] = useState(
    () => findLessonProgress(progressStore.getState(), lesson.id)?.bestScore ?? 0,
  );
  const { title, items } = lesson.loadPack();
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
          achievement={
            results.tally.correctCount > previousBestScore ? "New best score" : undefined
          }
          footer={
            <AppButton
              label="Back to the room"
              onPress={() => returnToPath(getRoomPath(lesson.roomId))}
            />
          }
        >
          <StreakWeek />
        </Summary>
      )}
    />
  );
}
