import { type Lesson, listRoomLessons, type RoomId } from "@tenace/content";
import { getLocalDay } from "./calendar";
import type { LessonProgress, Progress } from "./progress";
import { upsertRecord } from "./records";
import { markDay } from "./streak";

/** Counts core lessons only, so that extra sets never lower the percent. */
export interface RoomProgress {
  readonly lessonCount: number;
  readonly completedCount: number;
  readonly percent: number;
  readonly nextLesson: Lesson | undefined;
}

export function findLessonProgress(
  progress: Progress,
  lessonId: string,
): LessonProgress | undefined {
  return progress.lessons.find((lesson) => lesson.lessonId === lessonId);
}

/** Keeps the higher score and marks the day for the streak. Coaching cards score 0. */
export function completeLesson(
  progress: Progress,
  lessonId: string,
  score: number,
  now: Date,
): Progress {
  const lessons = upsertRecord(
    progress.lessons,
    (lesson) => lesson.lessonId === lessonId,
    (lesson) => ({
      lessonId,
      bestScore: Math.max(lesson?.bestScore ?? 0, score),
      completed: true,
      updatedAt: now.toISOString(),
    }),
  );
  return markDay({ ...progress, lessons }, getLocalDay(now));
}

export function getRoomProgress(progress: Progress, roomId: RoomId): RoomProgress {
  const coreLessons = listRoomLessons(roomId).filter((lesson) => !lesson.isExtra);
  const remainingLessons = coreLessons.filter(
    (lesson) => !findLessonProgress(progress, lesson.id)?.completed,
  );
  const completedCount = coreLessons.length - remainingLessons.length;
  return {
    lessonCount: coreLessons.length,
    completedCount,
    percent: completedCount === 0 ? 0 : Math.round((100 * completedCount) / coreLessons.length),
    nextLesson: remainingLessons[0],
  };
}
