import { createSeededRandom } from "@tenace/bridge-engine/test/seededRandom";
import { type Item, listRoomLessons, listRooms } from "@tenace/content";
import { listAnswers } from "@tenace/content/test/answers";
import {
  completeLesson,
  createAttempt,
  createHandDealer,
  type DrillMode,
  EMPTY_PROGRESS,
  gradeAnswer,
  type Progress,
  recordAttempt,
  recordTimedRun,
} from "@tenace/learning-engine";
import dayjs from "dayjs";

function findWrongAnswer(item: Item): string {
  return listAnswers(item).find((answer) => !gradeAnswer(item, answer).isCorrect) as string;
}

export function chooseAnswer(item: Item, isCorrect: boolean): string {
  return isCorrect ? item.answer : findWrongAnswer(item);
}

export function recordSampleAnswer(
  progress: Progress,
  item: Item,
  isCorrect: boolean,
  time: Date,
  mode: DrillMode,
): Progress {
  const grade = gradeAnswer(item, chooseAnswer(item, isCorrect));
  const at = time.toISOString();
  return recordAttempt(progress, createAttempt(item, grade, { id: `${at}/${item.id}`, at, mode }));
}

/** For each free room, how many days ago each of its first topics was studied. */
const STUDY_DAYS_AGO = [
  [29, 27, 26, 24, 22, 19],
  [18, 16, 13, 12, 3],
  [9, 8, 2],
  [6, 1],
];
const SAMPLE_ACCURACY = 0.8;

/** A month of lessons, with a three-day streak that ended yesterday. */
export function buildReturningProgress(now: Date): Progress {
  const getRandomNumber = createSeededRandom(7);
  const sessions = listRooms("free")
    .flatMap((room, roomIndex) =>
      listRoomLessons(room.id).flatMap((lesson, lessonIndex) => {
        const daysAgo = STUDY_DAYS_AGO[roomIndex]?.[Math.floor(lessonIndex / 2)];
        return daysAgo === undefined ? [] : [{ lesson, daysAgo }];
      }),
    )
    .sort((first, second) => second.daysAgo - first.daysAgo);

  let progress = recordTimedRun(
    EMPTY_PROGRESS,
    { answerCount: 14, correctCount: 12 },
    dayjs(now).subtract(2, "day").toDate(),
  );
  for (const { lesson, daysAgo } of sessions) {
    const time = dayjs(now).subtract(daysAgo, "day").toDate();
    let score = 0;
    for (const item of lesson.kind === "quiz" ? lesson.loadPack().items : []) {
      const isCorrect = getRandomNumber() < SAMPLE_ACCURACY;
      if (isCorrect) score += 1;
      progress = recordSampleAnswer(progress, item, isCorrect, time, "lesson");
    }
    progress = completeLesson(progress, lesson.id, score, time);
  }
  return progress;
}

export const MISSED_HANDS_SEED = 11;

/** Adds a missed hand for each of `dueOffsets`, which are days from `now`. */
export function addMissedHands(
  progress: Progress,
  now: Date,
  dueOffsets: readonly number[],
): Progress {
  const dealHand = createHandDealer(createSeededRandom(MISSED_HANDS_SEED));
  return dueOffsets.reduce((updatedProgress, dueOffset) => {
    const missedAt = dayjs(now)
      .add(dueOffset - 1, "day")
      .toDate();
    return recordSampleAnswer(updatedProgress, dealHand("all", []), false, missedAt, "endless");
  }, progress);
}
