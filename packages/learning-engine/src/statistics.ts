import { findItemQuiz, type Lesson, ROOMS, type Room } from "@tenace/content";
import { addDays, DAYS_PER_WEEK, type Day, getWeekStart, listDays } from "./calendar";
import type { DayTotal, ItemTotal, Progress, Tally } from "./progress";
import { EMPTY_TALLY, getAccuracy, sumTallies } from "./tally";

const WEAK_TOPIC_COUNT = 4;
/** Fewer answers say too little about a topic. */
const MIN_WEAK_TOPIC_ANSWER_COUNT = 3;
const MAX_WEAK_TOPIC_ACCURACY = 0.9;

export interface TopicTally extends Tally {
  readonly quiz: Lesson;
}

export interface RoomTally extends Tally {
  readonly room: Room;
}

export interface Statistics {
  /** Every answer, generated hands included. */
  readonly lifetimeTally: Tally;
  /** The rooms with at least one answer. */
  readonly roomTallies: readonly RoomTally[];
  /** Lowest accuracy first. */
  readonly weakestTopics: readonly TopicTally[];
}

function listTopicTallies(itemTotals: readonly ItemTotal[]): TopicTally[] {
  const totalsByQuiz = new Map<Lesson, ItemTotal[]>();
  for (const total of itemTotals) {
    const quiz = findItemQuiz(total.itemId);
    if (!quiz) continue;
    const totals = totalsByQuiz.get(quiz) ?? [];
    totals.push(total);
    totalsByQuiz.set(quiz, totals);
  }
  return [...totalsByQuiz].map(([quiz, totals]) => ({ quiz, ...sumTallies(totals) }));
}

export function getStatistics(progress: Progress): Statistics {
  const topicTallies = listTopicTallies(progress.itemTotals);
  const roomTallies = ROOMS.map((room) => ({
    room,
    ...sumTallies(topicTallies.filter(({ quiz }) => quiz.roomId === room.id)),
  }));
  return {
    lifetimeTally: sumTallies(progress.dayTotals),
    roomTallies: roomTallies.filter(({ answerCount }) => answerCount > 0),
    weakestTopics: topicTallies
      .filter(
        (tally) =>
          tally.answerCount >= MIN_WEAK_TOPIC_ANSWER_COUNT &&
          getAccuracy(tally) <= MAX_WEAK_TOPIC_ACCURACY,
      )
      .sort((first, second) => getAccuracy(first) - getAccuracy(second))
      .slice(0, WEAK_TOPIC_COUNT),
  };
}

/** Returns every day, Monday to Sunday, of the `weekCount` weeks that end with the week of `today`. */
export function listRecentDayTotals(progress: Progress, today: Day, weekCount: number): DayTotal[] {
  const firstDay = addDays(getWeekStart(today), -(weekCount - 1) * DAYS_PER_WEEK);
  const recentTotals = progress.dayTotals.filter(({ day }) => day >= firstDay);
  return listDays(firstDay, weekCount * DAYS_PER_WEEK).map(
    (day) =>
      recentTotals.find((total) => total.day === day) ?? { day, ...EMPTY_TALLY, isMarked: false },
  );
}
