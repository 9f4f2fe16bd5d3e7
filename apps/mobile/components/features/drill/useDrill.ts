import type { Item } from "@tenace/content";
import {
  applyAnswer,
  createAttempt,
  type Drill,
  type DrillMode,
  finishDrill,
  getReviewChange,
  gradeAnswer,
  type Progress,
  presentItem,
  recordAttempt,
  startDrill,
  type Tally,
} from "@tenace/learning-engine";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { createStore, useStore } from "zustand";
import { useProgressStore } from "@/progress/useProgress";
import { useServices } from "@/services/services";
import { useHaptics } from "@/settings/useHaptics";

interface DrillOptions {
  readonly mode: DrillMode;
  /** Returns the item to ask after `answerCount` answers, or undefined to finish. */
  readonly getItem: (answerCount: number) => Item | undefined;
  /** Extends each answer's progress update, so that both are stored in one write. */
  readonly updateProgress?: (progress: Progress, tally: Tally) => Progress;
}

export interface DrillController {
  readonly drill: Drill;
  readonly submitAnswer: (chosen: string) => void;
  readonly showNextItem: () => void;
  /** Asks `getItem` for another item in place of an unanswered one. */
  readonly replaceQuestion: () => void;
  readonly finishEarly: () => void;
}

/**
 * The one path for an answer in every mode: grade it, record the attempt, show the feedback.
 * Commands read the store, not the last render, so a repeated tap does nothing.
 */
export function useDrill({
  mode,
  getItem,
  updateProgress = (progress) => progress,
}: DrillOptions): DrillController {
  const { clock } = useServices();
  const progressStore = useProgressStore();
  const playHaptic = useHaptics();
  const [drillStore] = useState(() => createStore<Drill>(() => startDrill(getItem(0))));

  function submitAnswer(chosen: string): void {
    const drill = drillStore.getState();
    if (drill.phase !== "question") return;

    const { item } = drill;
    const grade = gradeAnswer(item, chosen);
    const attempt = createAttempt(item, grade, {
      id: randomUUID(),
      at: clock.getNow().toISOString(),
      mode,
    });
    const progress = progressStore.getState();
    const answeredDrill = applyAnswer(drill, {
      item,
      grade,
      reviewChange: getReviewChange(progress.reviewEntries, attempt),
    });
    drillStore.setState(answeredDrill, true);
    progressStore.setState(updateProgress(recordAttempt(progress, attempt), answeredDrill.tally));
    playHaptic(grade.isCorrect ? "correct" : "incorrect");
  }

  function advanceFromPhase(phase: Drill["phase"]): void {
    const drill = drillStore.getState();
    if (drill.phase === phase)
      drillStore.setState(presentItem(drill, getItem(drill.tally.answerCount)), true);
  }

  return {
    drill: useStore(drillStore),
    submitAnswer,
    showNextItem: () => advanceFromPhase("feedback"),
    replaceQuestion: () => advanceFromPhase("question"),
    finishEarly: () => drillStore.setState(finishDrill, true),
  };
}
