import type { Card } from "@tenace/bridge-engine";
import type { PlayItem } from "@tenace/content";
import { buildReplay, type TableFrame } from "@tenace/learning-engine";
import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

const REPLAY_CARD_MS = 800;
/** A complete trick stays on the table for longer. */
export const REPLAY_TRICK_MS = 1500;

export interface ReplayController {
  readonly frame: TableFrame;
  readonly trickNumbers: readonly number[];
  readonly isQuestionTrick: boolean;
  /** False until the learner uses a control. */
  readonly isManual: boolean;
  /** "idle" before the learner starts the replay, and after it ends. */
  readonly status: "idle" | "playing" | "paused";
  readonly canStepBack: boolean;
  readonly canStepForward: boolean;
  readonly togglePlayback: () => void;
  readonly stepCard: (offset: -1 | 1) => void;
  readonly seekTrick: (trickNumber: number) => void;
}

interface Playback {
  readonly frameIndex: number;
  /** Frames advance on a timer until this one. */
  readonly stopIndex: number;
  readonly isManual: boolean;
}

/** Starts on the learner's card, and completes its trick when the right line follows from it. */
export function useReplay(item: PlayItem, chosenCard: Card): ReplayController {
  const [{ frames, answerIndex, chosenFrame, followsChosenCard }] = useState(() =>
    buildReplay(item, chosenCard),
  );
  const findTrickEnd = (trickNumber: number): number =>
    frames.findLastIndex((frame) => frame.trickNumber === trickNumber);
  const completesTrick = !useReducedMotion() && followsChosenCard;
  const [playback, setPlayback] = useState<Playback>({
    frameIndex: answerIndex,
    stopIndex: completesTrick ? findTrickEnd(chosenFrame.trickNumber) : answerIndex,
    isManual: false,
  });

  const { frameIndex, stopIndex, isManual } = playback;
  const lastIndex = frames.length - 1;
  const showsChosenFrame = !isManual && !followsChosenCard;
  const frame = (showsChosenFrame ? undefined : frames[frameIndex]) ?? chosenFrame;
  const runningStatus = frameIndex < stopIndex ? "playing" : "paused";
  const status = isManual && frameIndex < lastIndex ? runningStatus : "idle";
  const delayMs = frame.seatToPlay === null ? REPLAY_TRICK_MS : REPLAY_CARD_MS;

  useEffect(() => {
    if (playback.frameIndex >= playback.stopIndex) return;
    const timeoutId = setTimeout(
      () => setPlayback({ ...playback, frameIndex: playback.frameIndex + 1 }),
      delayMs,
    );
    return () => clearTimeout(timeoutId);
  }, [playback, delayMs]);

  function showFrame(index: number, nextStopIndex = index): void {
    setPlayback({ frameIndex: index, stopIndex: nextStopIndex, isManual: true });
  }

  return {
    frame,
    trickNumbers: [...new Set(frames.map(({ trickNumber }) => trickNumber))],
    isQuestionTrick: frame.trickNumber === chosenFrame.trickNumber,
    isManual,
    status,
    canStepBack: frameIndex > 0,
    canStepForward: showsChosenFrame || frameIndex < lastIndex,
    togglePlayback() {
      if (status === "playing") showFrame(frameIndex);
      else showFrame(status === "paused" ? frameIndex + 1 : answerIndex, lastIndex);
    },
    // From a card that is not on the right line, a step forward shows the right card in its place.
    stepCard: (offset) =>
      showFrame(showsChosenFrame && offset === 1 ? answerIndex : frameIndex + offset),
    seekTrick: (trickNumber) => showFrame(findTrickEnd(trickNumber)),
  };
}
