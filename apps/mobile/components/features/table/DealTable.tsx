import {
  getPartner,
  getTrumpSuit,
  getWinningCard,
  parsePartialHand,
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
import { Compass, getEdgeSeat, type TableEdge } from "./Compass";
import { HandPanel, HandRow } from "./HandPanel";
import { HandView } from "./HandView";
import { isShortEnding } from "./illustrationShape";
import { Nameplate } from "./Nameplate";
import { type CardChoice, PlayableHand } from "./PlayableHand";
import { SeatMarker } from "./SeatMarker";
import { describeHand } from "./spokenTable";
import { type CardOutlines, TrickView } from "./TrickView";
import { usePanelLayout } from "./tableMetrics";

/** From the tallest: cards, a suit on each line, a row under its label, or a row beside it. */
export type HandFormat = "cards" | "panel" | "row" | "inlineRow";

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
  handFormat,
  playableSeat,
  cardOutlines,
}: DealTableProps): ReactNode {
  const colors = useColors();
  const { isNarrow, hasLimitedHeight, isVeryShort, hasLargeText } = useViewport();
  const handScale = isShortEnding(diagram) && handFormat === "cards" ? "large" : "medium";
  const learnerSeat = getLearnerSeat(diagram);
  const isFaceUp = (seat: Seat): boolean => isRevealed || diagram.visibleSeats.includes(seat);
  const sideSeats = [getEdgeSeat(learnerSeat, "left"), getEdgeSeat(learnerSeat, "right")];
  const panelSeats = (handFormat === "panel" ? SEATS : sideSeats).filter(isFaceUp);
  const hasPanel = panelSeats.length > 0;
  const panelLayout = usePanelLayout(
    panelSeats.map((seat) => parsePartialHand(diagram.deal[seat])),
  );

  function renderSeat(seat: Seat, edge: TableEdge): ReactNode {
    const role = getSeatRole(seat, learnerSeat, diagram.declarer);
    if (!isFaceUp(seat) && edge === "top" && isVeryShort && hasPanel) return null;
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
  return (
    <Compass isSpread bottomSeat={learnerSeat} renderSeat={renderSeat}>
      {(choice || isRevealed || frame.trick.cards.length > 0) && (
        <TrickView
          trick={frame.trick}
          scale={hasPanel || hasLimitedHeight ? "small" : handScale}
          bottomSeat={learnerSeat}
          pendingSeat={frame.seatToPlay}
          cardOutlines={cardOutlines ?? winnerOutline}
        />
      )}
    </Compass>
  );
}
