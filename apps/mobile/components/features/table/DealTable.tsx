import {
  getPartner,
  getTrumpSuit,
  getWinningCard,
  parsePartialHand,
  SEAT_NAMES,
  type Seat,
} from "@tenace/bridge-engine";
import { type Diagram, getLearnerSeat, isOpeningLead } from "@tenace/content";
import type { TableFrame } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import { useViewport } from "@/theme/useViewport";
import { Compass, getEdgeSeat, isSideEdge, type TableEdge } from "./Compass";
import { RowHandPanel, SideHandPanel } from "./HandPanel";
import { HandView } from "./HandView";
import { isShortEnding } from "./illustrationShape";
import { Nameplate } from "./Nameplate";
import { type CardChoice, PlayableHand } from "./PlayableHand";
import { SeatMarker } from "./SeatMarker";
import { describeHand } from "./spokenTable";
import { type CardOutlines, TrickView } from "./TrickView";
import { useSidePanelLayout } from "./tableMetrics";

interface DealTableProps {
  readonly diagram: Diagram;
  readonly frame: TableFrame;
  /** Makes the hand of `frame.seatToPlay` playable. */
  readonly choice?: CardChoice;
  /** Turns all four hands face up. */
  readonly isRevealed?: boolean;
  /** Draws the top and bottom hands as panels too. */
  readonly isCompact?: boolean;
  /** A hand that stays as cards when `isCompact`. */
  readonly playableSeat?: Seat;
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
  isCompact = false,
  playableSeat,
  cardOutlines,
}: DealTableProps): ReactNode {
  const colors = useColors();
  const { isTall, isShort, isVeryShort } = useViewport();
  const handScale = isShortEnding(diagram) && !isCompact ? "large" : "medium";
  const learnerSeat = getLearnerSeat(diagram);
  const isFaceUp = (seat: Seat): boolean => isRevealed || diagram.visibleSeats.includes(seat);
  const sideSeats = [getEdgeSeat(learnerSeat, "left"), getEdgeSeat(learnerSeat, "right")].filter(
    isFaceUp,
  );
  const hasSidePanel = sideSeats.length > 0;
  const sidePanelLayout = useSidePanelLayout(
    sideSeats.map((seat) => parsePartialHand(diagram.deal[seat])),
  );
  const hasInlineLabels = isRevealed ? !isTall : isVeryShort && !playableSeat;

  function renderSeat(seat: Seat, edge: TableEdge): ReactNode {
    const role = getSeatRole(seat, learnerSeat, diagram.declarer);
    if (!isFaceUp(seat) && edge === "top" && isVeryShort && hasSidePanel) return null;
    if (!isFaceUp(seat))
      return (
        <SeatMarker
          seat={seat}
          edge={edge}
          caption={isVeryShort && edge === "top" ? undefined : role}
          hasCardBacks={isOpeningLead(diagram)}
        />
      );

    const hand = frame.hands[seat];
    const label = role ? `${SEAT_NAMES[seat]} · ${role}` : SEAT_NAMES[seat];
    if (isSideEdge(edge))
      return (
        <SideHandPanel
          {...sidePanelLayout}
          label={role === "Dummy" ? `Dummy (${seat})` : SEAT_NAMES[seat]}
          spokenLabel={label}
          hand={hand}
        />
      );
    if (isCompact && seat !== playableSeat)
      return (
        <RowHandPanel
          label={hasInlineLabels ? seat : label}
          isLabelInline={hasInlineLabels}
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
  return (
    <Compass isSpread bottomSeat={learnerSeat} renderSeat={renderSeat}>
      {(choice || isRevealed || frame.trick.cards.length > 0) && (
        <TrickView
          trick={frame.trick}
          scale={hasSidePanel || isShort ? "small" : handScale}
          bottomSeat={learnerSeat}
          pendingSeat={frame.seatToPlay}
          cardOutlines={cardOutlines ?? winnerOutline}
        />
      )}
    </Compass>
  );
}
