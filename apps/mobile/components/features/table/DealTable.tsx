import { getPartner, SEAT_NAMES, type Seat } from "@tenace/bridge-engine";
import { type Diagram, getLearnerSeat, isOpeningLead } from "@tenace/content";
import type { TableFrame } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, radius, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { Compass, getEdgeSeat, type TableEdge } from "./Compass";
import { HandPanel } from "./HandPanel";
import { HandView } from "./HandView";
import { type CardChoice, PlayableHand } from "./PlayableHand";
import { SeatMarker } from "./SeatMarker";
import { describeHand } from "./spokenHand";
import { type CardOutlines, TrickView } from "./TrickView";

interface DealTableProps {
  readonly diagram: Diagram;
  readonly frame: TableFrame;
  /** Makes the hand of `frame.seatToPlay` playable. */
  readonly choice?: CardChoice;
  /** Turns all four hands face up. */
  readonly isRevealed?: boolean;
  /** Draws the top and bottom hands as panels too. */
  readonly isCompact?: boolean;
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
  cardOutlines,
}: DealTableProps): ReactNode {
  const colors = useColors();
  const { isShort } = useViewport();
  const learnerSeat = getLearnerSeat(diagram);
  const isFaceUp = (seat: Seat): boolean => isRevealed || diagram.visibleSeats.includes(seat);
  const hasSidePanel =
    isFaceUp(getEdgeSeat(learnerSeat, "left")) || isFaceUp(getEdgeSeat(learnerSeat, "right"));

  function renderSeat(seat: Seat, edge: TableEdge): ReactNode {
    const role = getSeatRole(seat, learnerSeat, diagram.declarer);
    if (!isFaceUp(seat))
      return (
        <SeatMarker
          seat={seat}
          caption={isShort && edge === "top" ? undefined : role}
          hasCardBacks={isOpeningLead(diagram)}
        />
      );

    const hand = frame.hands[seat];
    const label = role ? `${SEAT_NAMES[seat]} · ${role}` : SEAT_NAMES[seat];
    const isSide = edge === "left" || edge === "right";
    if (isSide)
      return (
        <HandPanel
          label={role === "Dummy" ? `Dummy (${seat})` : SEAT_NAMES[seat]}
          spokenLabel={label}
          hand={hand}
        />
      );
    if (isCompact) return <HandPanel label={label} spokenLabel={label} hand={hand} isHorizontal />;

    const isToPlay = choice !== undefined && seat === frame.seatToPlay;
    return (
      <View style={styles.seat}>
        <View
          style={[
            styles.nameplate,
            { backgroundColor: isToPlay ? colors.active : colors.tablePanel },
          ]}
        >
          <AppText
            variant="detailBold"
            maxFontSizeMultiplier={maxFontScale.grid}
            color={isToPlay ? colors.onActive : colors.secondaryText}
            isCentered
          >
            {isToPlay ? `${label} · to play` : label}
          </AppText>
        </View>
        {isToPlay ? (
          <PlayableHand hand={hand} {...choice} />
        ) : (
          <HandView cards={hand} spokenLabel={describeHand(label, hand)} scale="medium" />
        )}
      </View>
    );
  }

  return (
    <Compass bottomSeat={learnerSeat} renderSeat={renderSeat}>
      {(choice || isRevealed || frame.trick.cards.length > 0) && (
        <TrickView
          trick={frame.trick}
          scale={hasSidePanel || isShort ? "small" : "medium"}
          bottomSeat={learnerSeat}
          pendingSeat={frame.seatToPlay}
          cardOutlines={cardOutlines}
        />
      )}
    </Compass>
  );
}

const styles = StyleSheet.create({
  seat: { alignItems: "center", gap: spacing.xs },
  nameplate: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs / 2,
    borderRadius: radius.chip,
  },
});
