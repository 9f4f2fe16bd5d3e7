import { listSeatedCalls, parseHand, SEAT_NAMES, type Seat } from "@tenace/bridge-engine";
import type { BidItem } from "@tenace/content";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { Compass } from "../table/Compass";
import { Felt } from "../table/Felt";
import { HandView } from "../table/HandView";
import { SeatMarker } from "../table/SeatMarker";
import { describeHand } from "../table/spokenHand";
import { Prompt } from "./Prompt";

const SEAT_ROLES: Partial<Record<Seat, string>> = { N: "Partner", S: "You" };

export function BidQuestion({ item }: { item: BidItem }): ReactNode {
  const { isShort, hasLargeText } = useViewport();
  const hand = parseHand(item.hand);
  const auction = item.auction ?? { dealer: "S", calls: [] };
  const passedSeats = listSeatedCalls(auction).map(({ seat }) => seat);

  function renderSeat(seat: Seat): ReactNode {
    if (seat === "S" && isShort) return null;
    return (
      <SeatMarker
        seat={seat}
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
        variant="label"
        isSecondary
        isCentered
      >{`${auction.dealer === "S" ? "You" : SEAT_NAMES[auction.dealer]} dealt`}</AppText>
      <Prompt text={item.prompt} isLarge={!hasLargeText} />
    </View>
  );

  return (
    <View style={styles.area}>
      <View style={styles.table}>
        <Felt />
        {hasLargeText ? (
          question
        ) : (
          <Compass isSpacious renderSeat={renderSeat}>
            {question}
          </Compass>
        )}
        <HandView cards={hand} spokenLabel={describeHand("Your hand", hand)} scale="large" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: "center" },
  table: { gap: spacing.lg, paddingBottom: spacing.sm },
  question: { gap: spacing.xs },
  center: { width: "64%" },
  belowRim: { marginTop: spacing.xxl + spacing.lg },
  tallQuestion: { paddingVertical: spacing.lg },
});
