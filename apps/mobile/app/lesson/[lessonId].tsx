import { findLesson } from "@tenace/content";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CoachingDeck } from "@/components/features/coaching/CoachingDeck";
import { NotFoundScreen } from "@/components/features/errors/NotFoundScreen";
import { LessonQuiz } from "@/components/features/lesson/LessonQuiz";
import { PlusGate } from "@/navigation/PlusGate";
import { getLessonPath } from "@/navigation/paths";

export default function LessonRoute(): ReactNode {
  const { lessonId, from } = useLocalSearchParams<{ lessonId: string; from?: string }>();
  const lesson = findLesson(lessonId);
  if (!lesson) return <NotFoundScreen />;
  return (
    <PlusGate key={lesson.id} path={getLessonPath(lesson.id)} isDrill>
      {lesson.kind === "cards" ? (
        <CoachingDeck lesson={lesson} isRefresher={from === "drill"} />
      ) : (
        <LessonQuiz lesson={lesson} />
      )}
    </PlusGate>
  );
}
