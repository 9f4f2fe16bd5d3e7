import type { Item } from "@tenace/content";
import type { Grade } from "./grading";
import type { Tally } from "./progress";
import type { ReviewChange } from "./reviewSchedule";
import { addToTally, EMPTY_TALLY } from "./tally";

/** Bounds the memory of a run that has no end. */
const MAX_RETAINED_ANSWER_COUNT = 200;

export interface DrillAnswer {
  readonly item: Item;
  readonly grade: Grade;
  readonly reviewChange: ReviewChange;
}

export interface DrillResults {
  readonly tally: Tally;
  /** The latest answers, oldest first. */
  readonly answers: readonly DrillAnswer[];
}

export type ActiveDrill = DrillResults &
  (
    | { readonly phase: "question"; readonly item: Item }
    | { readonly phase: "feedback"; readonly item: Item; readonly answer: DrillAnswer }
  );

export type Drill = ActiveDrill | (DrillResults & { readonly phase: "finished" });

export function finishDrill({ tally, answers }: DrillResults): Drill {
  return { phase: "finished", tally, answers };
}

/** Asks `item` next, or finishes when the mode has no more items. */
export function presentItem({ tally, answers }: DrillResults, item: Item | undefined): Drill {
  return item ? { phase: "question", item, tally, answers } : finishDrill({ tally, answers });
}

export function startDrill(firstItem: Item | undefined): Drill {
  return presentItem({ tally: EMPTY_TALLY, answers: [] }, firstItem);
}

export function applyAnswer({ tally, answers }: DrillResults, answer: DrillAnswer): Drill {
  return {
    phase: "feedback",
    item: answer.item,
    answer,
    tally: addToTally(tally, answer.grade.isCorrect),
    answers: [...answers, answer].slice(-MAX_RETAINED_ANSWER_COUNT),
  };
}

export function listMisses({ answers }: DrillResults): DrillAnswer[] {
  return answers.filter(({ grade }) => !grade.isCorrect);
}
