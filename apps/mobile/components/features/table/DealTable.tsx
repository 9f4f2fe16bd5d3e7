import {
  getPartner,
  getTrumpSuit,
  getWinningCard,
  SEAT_NAMES,
  SEATS,
  type Seat,
} from "@tenace/bridge-engine";
import { type Diagram, getLearnerSeat, isOpeningLead } from "@tenace/content";
import type { TableFrame } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import { useViewport } from "@/theme/useViewport";
import { Compass, type TableEdge } from "./Compass";
import { HandPanel, HandRow } from "./HandPanel";
import { HandView } from "./HandView";
import { Nameplate } from "./Nameplate";
import { type CardChoice, PlayableHand } from "./PlayableHand";
import { SeatMarker } from "./SeatMarker";
import { describeHand } from "./spokenTable";
import { type CardOutlines, TrickView } from "./TrickView";
import { type HandFormat, useDealLayout } from "./useDealLayout";

export interface DealTableProps {
  readonly diagram: Diagram;
  readonly frame: TableFrame;
  /** Makes the hand of `frame.seatToPlay` playable. */
  readonly choice?: CardChoice;
  /** Turns all four hands face up. */
  readonly isRevealed?: boolean;
  /** How the top and bottom hands are drawn. A side hand is always a panel. */
  readonly handFormat: HandFormat;
  /** A hand that is drawn as cards in every `handFormat`. */
  readonly playableSeat?: Seat | null;
  readonly cardOutlines?: CardOutlines;
}

function getSeatRole(seat: Seat, learnerSeat: Seat, declarer: Seat): string | undefined {
  if (seat === learnerSeat) return "You";
  if (seat === declarer) return "Declarer";
  if (seat === getPartner(declarer)) return "Dummy";
  return seat === getPartner(learnerSeat) ? "Partner" : undefined;
}

/** A deal in play, turned so that the learner sits at the bottom. */
export function DealTable({
  diagram,
  frame,
  choice,
  isRevealed = false,
  handFormat,
  playableSeat,
  cardOutlines,
}: DealTableProps): ReactNode {
  const colors = useColors();
  const { isNarrow, isVeryShort, hasLargeText } = useViewport();
  const learnerSeat = getLearnerSeat(diagram);
  const faceUpSeats: readonly Seat[] = isRevealed ? SEATS : diagram.visibleSeats;
  const {
    handScale,
    trickScale,
    panelSeats,
    panelLayout,
    rowHands,
    hasWidePanel,
    hasSeatsInOneRow,
  } = useDealLayout(diagram, faceUpSeats, handFormat);

  function renderSeat(seat: Seat, edge: TableEdge): ReactNode {
    const role = getSeatRole(seat, learnerSeat, diagram.declarer);
    if (!faceUpSeats.includes(seat)) {
      const isTopOfShortScreen = isVeryShort && edge === "top";
      if (isTopOfShortScreen && panelSeats.length > 0) return null;
      return (
        <SeatMarker
          seat={seat}
          edge={edge}
          caption={hasSeatsInOneRow || isTopOfShortScreen ? undefined : role}
          hasCardBacks={isOpeningLead(diagram)}
        />
      );
    }

    const hand = frame.hands[seat];
    const label = role ? `${SEAT_NAMES[seat]} · ${role}` : SEAT_NAMES[seat];
    const shortLabel = isNarrow || hasLargeText ? seat : (role ?? seat);
    if (panelSeats.includes(seat))
      return (
        <HandPanel
          {...panelLayout}
          label={role === "Dummy" || role === "You" ? `${role} (${seat})` : SEAT_NAMES[seat]}
          spokenLabel={label}
          hand={hand}
        />
      );
    if (handFormat !== "cards" && seat !== playableSeat)
      return (
        <HandRow
          dealtHands={rowHands}
          label={handFormat === "inlineRow" ? shortLabel : label}
          isLabelInline={handFormat === "inlineRow"}
          spokenLabel={label}
          hand={hand}
        />
      );

    if (choice && seat === frame.seatToPlay)
      return (
        <PlayableHand
          label={label}
          hand={hand}
          scale={handScale}
          isDummy={role === "Dummy"}
          {...choice}
        />
      );
    return (
      <View>
        <Nameplate text={label} />
        <HandView cards={hand} spokenLabel={describeHand(label, hand)} scale={handScale} />
      </View>
    );
  }

  const winnerOutline =
    frame.seatToPlay === null
      ? { [getWinningCard(frame.trick, getTrumpSuit(diagram.contract))]: colors.cardOutline.winner }
      : undefined;
  if (hasSeatsInOneRow)
    return (
      <Compass
        isSpread
        bottomSeat={learnerSeat}
        renderSeat={(seat, edge) => edge !== "top" && renderSeat(seat, edge)}
      >
        {renderSeat(getPartner(learnerSeat), "top")}
      </Compass>
    );
  return (
    <Compass
      isSpread
      hasUnequalSides={hasWidePanel}
      bottomSeat={learnerSeat}
      renderSeat={renderSeat}
    >
      {(choice || isRevealed || frame.trick.cards.length > 0) && (
        <TrickView
          trick={frame.trick}
          scale={trickScale}
          bottomSeat={learnerSeat}
          pendingSeat={frame.seatToPlay}
          cardOutlines={cardOutlines ?? winnerOutline}
        />
      )}
    </Compass>
  );
}
