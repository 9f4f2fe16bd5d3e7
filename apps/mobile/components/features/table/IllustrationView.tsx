import { type Card, describeCard, parseHand, type Seat } from "@tenace/bridge-engine";
import { type Diagram, getLearnerSeat, type Illustration } from "@tenace/content";
import { getQuestionFrame } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { AuctionGrid } from "./AuctionGrid";
import { BoardScoresView } from "./BoardScoresView";
import { Compass } from "./Compass";
import { DealStatus } from "./DealStatus";
import { DealTable } from "./DealTable";
import { HandView } from "./HandView";
import { isTallIllustration } from "./illustrationShape";
import { SeatMarker } from "./SeatMarker";
import { SuitLayoutView } from "./SuitLayoutView";
import { describeHand } from "./spokenTable";
import { type CardOutlines, TrickView } from "./TrickView";

export interface IllustrationViewProps {
  readonly illustration: Illustration;
  /** Uses less height, for a table that shares the screen with a long text. */
  readonly isCompact?: boolean;
  /** Defaults to the seat of any deal or hand in `illustration`. */
  readonly learnerSeat?: Seat;
  readonly showsPoints?: boolean;
  /** For `illustration.cards` and `illustration.trick`. */
  readonly cardOutlines?: CardOutlines;
  /** Makes `illustration.cards` pressable. */
  readonly onPressCard?: (card: Card) => void;
}

function StaticDeal({ diagram }: { diagram: Diagram }): ReactNode {
  const { isWide } = useViewport();
  const frame = getQuestionFrame(diagram);
  return (
    <>
      <DealStatus diagram={diagram} tally={frame.tally} />
      <DealTable diagram={diagram} frame={frame} handFormat={isWide ? "panel" : "row"} />
    </>
  );
}

/** Draws the illustration fields of a coaching card or a multiple-choice item. */
export function IllustrationView({
  illustration,
  isCompact = false,
  learnerSeat,
  showsPoints,
  cardOutlines,
  onPressCard,
}: IllustrationViewProps): ReactNode {
  const { hand: handText, cards, trick, auction, diagram, suitLayout, boardScores } = illustration;

  const { hasLimitedHeight } = useViewport();
  const scale = isCompact ? "medium" : "large";
  const hand = handText === undefined ? undefined : parseHand(handText);
  const defaultSeat = diagram ? getLearnerSeat(diagram) : hand && "S";
  return (
    <View style={styles.illustration}>
      {auction && (
        <AuctionGrid
          auction={auction}
          learnerSeat={learnerSeat ?? defaultSeat}
          isLarge={!hasLimitedHeight && !isTallIllustration(illustration)}
        />
      )}
      {diagram && <StaticDeal diagram={diagram} />}
      {suitLayout && <SuitLayoutView suitLayout={suitLayout} scale={scale} />}
      {boardScores && <BoardScoresView boardScores={boardScores} />}
      {trick && (
        <Compass
          gap={isCompact ? spacing.sm : spacing.xl}
          renderSeat={(seat, edge) =>
            !(hand && seat === "S") && (
              <SeatMarker
                seat={seat}
                edge={edge}
                caption={seat === trick.leader ? "Led" : undefined}
              />
            )
          }
        >
          <TrickView
            trick={trick}
            scale={hand ? "small" : scale}
            pendingSeat={hand && "S"}
            cardOutlines={cardOutlines}
          />
        </Compass>
      )}
      {cards && (
        <HandView
          cardOutlines={cardOutlines}
          cards={cards}
          onPressCard={onPressCard}
          spokenLabel={cards.map(describeCard).join(", ")}
          scale={scale}
          showsPoints={showsPoints}
        />
      )}
      {hand && (
        <HandView
          cards={hand}
          spokenLabel={describeHand("Your hand", hand)}
          scale={scale}
          showsPoints={showsPoints}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: "center", gap: spacing.md },
});
