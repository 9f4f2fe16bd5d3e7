import {
  type Card,
  getLegalCards,
  getTrickWinner,
  getTrumpSuit,
  SEAT_NAMES,
} from "@tenace/bridge-engine";
import {
  type Diagram,
  getDiagramPosition,
  getLearnerSeat,
  type TableAuction,
} from "@tenace/content";
import { getQuestionFrame, listEarlierTrickFrames, type TableFrame } from "@tenace/learning-engine";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { FeltArea } from "@/components/features/table/FeltArea";
import { describeTrick } from "@/components/features/table/spokenTable";
import type { HandFormat } from "@/components/features/table/useDealLayout";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { spacing } from "@/theme/tokens";
import { AuctionGrid } from "../table/AuctionGrid";
import { DealStatus } from "../table/DealStatus";
import { DealTable } from "../table/DealTable";
import { Prompt } from "./Prompt";
import { TrickTimeline } from "./TrickTimeline";

interface DealQuestionProps {
  readonly prompt: string;
  readonly diagram: Diagram;
  readonly auction?: TableAuction;
  readonly handFormat: HandFormat;
  /** Absent when the question is answered with buttons. */
  readonly onPlayCard?: (card: Card) => void;
}

function describeEarlierTrick(
  diagram: Diagram,
  frame: TableFrame,
  questionFrame: TableFrame,
): string {
  const winner = SEAT_NAMES[getTrickWinner(frame.trick, getTrumpSuit(diagram.contract))];
  const leader = SEAT_NAMES[frame.trick.leader];
  const summary = leader === winner ? `${leader} led and won` : `${leader} led, and ${winner} won`;
  return `${summary} trick ${frame.trickNumber}.\nGo to trick ${questionFrame.trickNumber} to answer.`;
}

/** A question about a deal in play. The learner can step back through its earlier tricks. */
export function DealQuestion({
  prompt,
  diagram,
  auction,
  handFormat,
  onPlayCard,
}: DealQuestionProps): ReactNode {
  const questionFrame = getQuestionFrame(diagram);
  const frames = [...listEarlierTrickFrames(diagram), questionFrame];
  // Null until the learner uses the timeline.
  const [trickNumber, setTrickNumber] = useState<number | null>(null);
  const frame = frames.find((candidate) => candidate.trickNumber === trickNumber) ?? questionFrame;
  const choice =
    onPlayCard && frame === questionFrame
      ? { legalCards: getLegalCards(getDiagramPosition(diagram)), onPlayCard }
      : undefined;
  const heading =
    frame === questionFrame ? prompt : describeEarlierTrick(diagram, frame, questionFrame);
  useAnnouncement(trickNumber === null ? null : `${describeTrick(frame.trick)}. ${heading}`);

  return (
    <>
      <View style={styles.heading}>
        <Prompt text={heading} isLarge={false} />
        <DealStatus diagram={diagram} tally={frame.tally} />
        {auction && (
          <AuctionGrid auction={auction} learnerSeat={getLearnerSeat(diagram)} isAbridged />
        )}
      </View>
      <FeltArea hasTopSeat>
        <DealTable
          diagram={diagram}
          frame={frame}
          choice={choice}
          handFormat={handFormat}
          playableSeat={onPlayCard && questionFrame.seatToPlay}
        />
      </FeltArea>
      {frames.length > 1 && (
        <TrickTimeline
          trickNumbers={frames.map((candidate) => candidate.trickNumber)}
          currentTrickNumber={frame.trickNumber}
          onSeek={setTrickNumber}
          stepUnit="trick"
          canStepBack={frame !== frames[0]}
          canStepForward={frame !== questionFrame}
          onStep={(offset) => setTrickNumber(frame.trickNumber + offset)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, justifyContent: "center", gap: spacing.sm },
});
