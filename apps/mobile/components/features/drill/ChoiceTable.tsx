import type { ChoiceItem } from "@tenace/content";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AuctionGrid } from "@/components/features/table/AuctionGrid";
import { FeltArea } from "@/components/features/table/FeltArea";
import {
  IllustrationView,
  type IllustrationViewProps,
} from "@/components/features/table/IllustrationView";
import { omitContextAuction } from "@/components/features/table/illustrationShape";
import { spacing } from "@/theme/tokens";

interface ChoiceTableProps extends Omit<IllustrationViewProps, "illustration"> {
  readonly item: ChoiceItem;
  readonly prompt: ReactNode;
  readonly showsContextAuction?: boolean;
}

/** A prompt with one of these words seats the learner South. */
const LEARNER_PATTERN = /\b(you|your|partner)\b/i;

/** A prompt above its illustration on felt. An auction that only gives context goes above the felt. */
export function ChoiceTable({
  item,
  prompt,
  showsContextAuction = true,
  ...viewProps
}: ChoiceTableProps): ReactNode {
  const illustration = omitContextAuction(item);
  const learnerSeat = LEARNER_PATTERN.test(item.prompt) ? "S" : undefined;
  return (
    <>
      {prompt && <View style={[styles.prompt, item.trick && styles.trickPrompt]}>{prompt}</View>}
      {showsContextAuction && item.auction && !illustration.auction && (
        <AuctionGrid auction={item.auction} learnerSeat={learnerSeat} isAbridged />
      )}
      <FeltArea hasTopSeat={item.trick !== undefined}>
        <IllustrationView illustration={illustration} learnerSeat={learnerSeat} {...viewProps} />
      </FeltArea>
    </>
  );
}

/** A prompt that has no illustration, on the felt. */
export function PromptTable({ children }: { children: ReactNode }): ReactNode {
  return (
    <FeltArea>
      <View style={styles.belowRim}>{children}</View>
    </FeltArea>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: "center" },
  // A trick does not spread, so its prompt takes an equal share of the spare height.
  trickPrompt: { flexGrow: 3 },
  belowRim: {
    paddingHorizontal: spacing.lg,
    paddingTop: 2 * spacing.xxl,
    paddingBottom: spacing.xl,
  },
});
