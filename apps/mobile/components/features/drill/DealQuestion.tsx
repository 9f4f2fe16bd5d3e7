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
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { AuctionGrid } from "../table/AuctionGrid";
import { DealStatus } from "../table/DealStatus";
import { DealTable } from "../table/DealTable";
import { Felt } from "../table/Felt";
import { Prompt } from "./Prompt";
import { TrickTimeline } from "./TrickTimeline";

interface DealQuestionProps {
  readonly prompt: string;
  readonly diagram: Diagram;
  readonly auction?: TableAuction;
  /** Absent when the question is answered with buttons. */
  readonly onPlayCard?: (card: Card) => void;
}

function describeEarlierTrick(
  diagram: Diagram,
  frame: TableFrame,
  questionFrame: TableFrame,
): string {
  const winner = SEAT_NAMES[getTrickWinner(frame.trick, getTrumpSuit(diagram.contract))];
  return `${winner} won trick ${frame.trickNumber}.\nGo to trick ${questionFrame.trickNumber} to answer.`;
}

/** A question about a deal in play. The learner can step back through its earlier tricks. */
export function DealQuestion({
  prompt,
  diagram,
  auction,
  onPlayCard,
}: DealQuestionProps): ReactNode {
  const { isShort } = useViewport();
  const questionFrame = getQuestionFrame(diagram);
  const frames = [...listEarlierTrickFrames(diagram), questionFrame];
  const [trickNumber, setTrickNumber] = useState(questionFrame.trickNumber);
  const frame = frames.find((candidate) => candidate.trickNumber === trickNumber) ?? questionFrame;
  const choice =
    onPlayCard && frame === questionFrame
      ? { legalCards: getLegalCards(getDiagramPosition(diagram)), onPlayCard }
      : undefined;

  return (
    <>
      <Prompt
        text={
          frame === questionFrame ? prompt : describeEarlierTrick(diagram, frame, questionFrame)
        }
        isLarge={false}
      />
      <DealStatus diagram={diagram} tally={frame.tally} />
      <View style={styles.area}>
        {auction && <AuctionGrid auction={auction} learnerSeat={getLearnerSeat(diagram)} />}
        <View>
          <Felt />
          <DealTable
            diagram={diagram}
            frame={frame}
            choice={choice}
            isCompact={isShort && !onPlayCard}
          />
        </View>
      </View>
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
  area: { flexGrow: 1, justifyContent: "space-evenly", gap: spacing.sm },
});
