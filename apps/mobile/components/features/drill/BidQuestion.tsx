import { listSeatedCalls, parseHand, SEAT_NAMES, type Seat } from "@tenace/bridge-engine";
import type { BidItem } from "@tenace/content";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { TableEdge } from "@/components/features/table/Compass";
import { FeltArea } from "@/components/features/table/FeltArea";
import { AppText } from "@/components/ui/AppText";
import { maxFontScale, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { Compass } from "../table/Compass";
import { HandView } from "../table/HandView";
import { SeatMarker } from "../table/SeatMarker";
import { describeHand } from "../table/spokenTable";
import { AnsweredPrompt, Prompt } from "./Prompt";

const SEAT_ROLES: Partial<Record<Seat, string>> = { N: "Partner", S: "You" };

export function BidQuestion({
  item,
  isAnswered,
}: {
  item: BidItem;
  isAnswered?: boolean;
}): ReactNode {
  const { isShort, isVeryShort, hasLargeText } = useViewport();
  const hand = parseHand(item.hand);
  const auction = item.auction ?? { dealer: "S", calls: [] };
  const passedSeats = listSeatedCalls(auction).map(({ seat }) => seat);

  function renderSeat(seat: Seat, edge: TableEdge): ReactNode {
    if (seat === "S" && isVeryShort) return null;
    return (
      <SeatMarker
        seat={seat}
        edge={edge}
        caption={passedSeats.includes(seat) ? "Passed" : SEAT_ROLES[seat]}
        isActive={seat === "S"}
      />
    );
  }

  const question = (
    <View
      style={[
        styles.question,
        hasLargeText ? styles.belowRim : styles.center,
        !isShort && styles.tallQuestion,
      ]}
    >
      <AppText
        maxFontSizeMultiplier={maxFontScale.grid}
        variant="label"
        isSecondary
        isCentered
      >{`${auction.dealer === "S" ? "You" : SEAT_NAMES[auction.dealer]} dealt`}</AppText>
      {isAnswered ? (
        <AnsweredPrompt text={item.prompt} />
      ) : (
        <Prompt text={item.prompt} isLarge={!hasLargeText} />
      )}
    </View>
  );

  return (
    <>
      <View style={styles.spacer} />
      <FeltArea hasTopSeat={!hasLargeText}>
        {hasLargeText ? (
          question
        ) : (
          <Compass isSpread renderSeat={renderSeat}>
            {question}
          </Compass>
        )}
        <View style={styles.hand}>
          <HandView
            cards={hand}
            spokenLabel={describeHand("Your hand", hand)}
            scale="large"
            showsPoints={isAnswered}
          />
        </View>
      </FeltArea>
    </>
  );
}

const styles = StyleSheet.create({
  spacer: { flexGrow: 1 },
  hand: { paddingVertical: spacing.sm },
  question: { gap: spacing.xs },
  center: { width: "64%" },
  belowRim: { marginTop: spacing.xxl + spacing.xs },
  tallQuestion: { paddingVertical: spacing.lg },
});
