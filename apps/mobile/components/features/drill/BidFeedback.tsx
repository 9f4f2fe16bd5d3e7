import {
  formatShape,
  getHandMetrics,
  getOpeningBid,
  getPartnershipNote,
  OPENING_RULE_NAMES,
  parseHand,
} from "@tenace/bridge-engine";
import type { BidItem } from "@tenace/content";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { IllustrationView } from "../table/IllustrationView";
import { OpeningChartView } from "../table/OpeningChartView";
import { BidQuestion } from "./BidQuestion";
import { FeedbackLayout, type FeedbackProps } from "./FeedbackLayout";

export function BidFeedback({
  item,
  ...feedbackProps
}: FeedbackProps & { item: BidItem }): ReactNode {
  const { isTall, isShort, isWide, hasLargeText } = useViewport();
  const hand = parseHand(item.hand);
  const { points, lengths } = getHandMetrics(hand);
  const partnershipNote = getPartnershipNote(hand);
  // On a phone, a second paragraph or a note takes the height of the chips, whose facts the text gives too.
  const isCrowded = (item.explanation !== "" || partnershipNote !== null) && !isWide;
  const fitsLargeCards =
    isWide || (isTall && !hasLargeText && feedbackProps.answer.grade.isCorrect);

  const handView = (
    <View style={styles.hand}>
      <IllustrationView
        illustration={{ hand: item.hand }}
        isCompact={!fitsLargeCards}
        showsPoints
      />
    </View>
  );
  return (
    <FeedbackLayout
      {...feedbackProps}
      compactTable={handView}
      fullTable={isShort && hasLargeText ? handView : <BidQuestion item={item} isAnswered />}
    >
      {partnershipNote && (
        <Callout icon="people-outline" tint="blue">
          <AppText variant="row">{partnershipNote}</AppText>
        </Callout>
      )}
      {!isCrowded && (
        <ChipGroup>
          <Chip tint="gold" label={`${points} HCP`} />
          <Chip tint="purple" label={formatShape(lengths)} />
          <Chip tint="blue" label={`Rule: ${OPENING_RULE_NAMES[getOpeningBid(hand).ruleId]}`} />
        </ChipGroup>
      )}
      <Section title="Where this hand sits">
        <OpeningChartView hand={hand} />
      </Section>
    </FeedbackLayout>
  );
}

const styles = StyleSheet.create({
  hand: { flexGrow: 1, justifyContent: "center", paddingVertical: spacing.xs },
});
