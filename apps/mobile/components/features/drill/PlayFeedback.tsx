import { formatCard, parseCard } from "@tenace/bridge-engine";
import type { PlayItem } from "@tenace/content";
import { describeCardOutcome } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { describeTrick } from "@/components/features/table/spokenTable";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useColors } from "@/theme/AppThemeProvider";
import { AnsweredDeal } from "./AnsweredDeal";
import { FeedbackLayout, type FeedbackProps } from "./FeedbackLayout";

import { TrickTimeline } from "./TrickTimeline";
import { useReplay } from "./useReplay";

const PLAYBACK_BUTTONS = {
  idle: { label: "Replay", icon: "play" },
  solution: { label: "Solution", icon: "play" },
  playing: { label: "Pause", icon: "pause" },
  paused: { label: "Play", icon: "play" },
} as const;

/** A replay stops once its point is made, which can be before the last trick. */
function describeReplayEnd(item: PlayItem): string {
  const outcome = describeCardOutcome(item, item.answer);
  return outcome
    ? `With best play to the end: ${outcome.toLowerCase()}.`
    : "That is the end of the replay.";
}

export function PlayFeedback({
  item,
  ...feedbackProps
}: FeedbackProps & { item: PlayItem }): ReactNode {
  const { cardOutline } = useColors();

  const { chosen, isCorrect } = feedbackProps.answer.grade;
  const chosenCard = parseCard(chosen);
  const replay = useReplay(item, chosenCard);

  const cardOutlines = {
    [item.answer]: cardOutline.correct,
    [chosenCard]: isCorrect ? cardOutline.correct : cardOutline.incorrect,
  };

  const isStepping = replay.isManual && replay.status !== "playing";
  const isTrickComplete = replay.isManual && replay.frame.seatToPlay === null;
  useAnnouncement(isStepping || isTrickComplete ? describeTrick(replay.frame.trick) : null);

  const isSolution = replay.isManual && !isCorrect;

  function getHeading(): string {
    if (replay.isManual && !replay.canStepForward) return describeReplayEnd(item);
    return isSolution ? `With the ${formatCard(item.answer)} instead` : item.prompt;
  }

  const dealProps = {
    heading: getHeading(),
    diagram: item.diagram,
    auction: item.auction,
    frame: replay.frame,
    cardOutlines: replay.isQuestionTrick ? cardOutlines : undefined,
    isRevealed: true,
    isSolution,
  };

  const timeline = (
    <TrickTimeline
      trickNumbers={replay.trickNumbers}
      currentTrickNumber={replay.frame.trickNumber}
      onSeek={replay.seekTrick}
      stepUnit="card"
      canStepBack={replay.canStepBack}
      canStepForward={replay.canStepForward}
      onStep={replay.stepCard}
    />
  );

  // After a miss the replay shows the correct card, not the one that was played.
  const playbackButton =
    PLAYBACK_BUTTONS[replay.status === "idle" && !isCorrect ? "solution" : replay.status];

  return (
    <FeedbackLayout
      {...feedbackProps}
      compactTable={<AnsweredDeal {...dealProps} isCompact isCrowded={!isCorrect} />}
      fullTable={<AnsweredDeal {...dealProps} isCompact={false} />}
      tableControls={timeline}
      tableAction={{ ...playbackButton, onPress: replay.togglePlayback }}
    />
  );
}
