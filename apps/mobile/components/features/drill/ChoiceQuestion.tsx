import { formatCard } from "@tenace/bridge-engine";
import type { ChoiceItem } from "@tenace/content";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FeltArea } from "@/components/features/table/FeltArea";
import { IllustrationTable } from "@/components/features/table/IllustrationTable";
import { hasIllustration, isTallIllustration } from "@/components/features/table/illustrationShape";
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { useAnswerColumnCount } from "./AnswerButtons";
import { DealQuestion } from "./DealQuestion";
import { Prompt } from "./Prompt";

const MAX_LARGE_PROMPT_LENGTH = 90;
/** The screen header, a three-line prompt and two hands of cards. */
const FULL_DEAL_HEIGHT = 635;
const OPTION_ROW_HEIGHT = 64;

/** A prompt that has no illustration, on the felt. */
export function PromptTable({ children }: { children: ReactNode }): ReactNode {
  return (
    <FeltArea>
      <View style={styles.belowRim}>{children}</View>
    </FeltArea>
  );
}

export function ChoiceQuestion({
  item,
  onAnswer,
}: {
  item: ChoiceItem;
  onAnswer: (chosen: string) => void;
}): ReactNode {
  const { safeHeight } = useViewport();
  const optionRowCount = item.options.length / useAnswerColumnCount(item.options);
  if (item.diagram)
    return (
      <DealQuestion
        prompt={item.prompt}
        diagram={item.diagram}
        auction={item.auction}
        isCompact={safeHeight < FULL_DEAL_HEIGHT + optionRowCount * OPTION_ROW_HEIGHT}
      />
    );
  if (!hasIllustration(item))
    return (
      <>
        <View style={styles.promptArea} />
        <PromptTable>
          <Prompt text={item.prompt} isLarge />
        </PromptTable>
      </>
    );
  const areCardsOptions = item.cards?.every((card) => item.options.includes(formatCard(card)));
  const isCompact = optionRowCount > 2 && isTallIllustration(item);
  return (
    <>
      <View style={styles.promptArea}>
        <Prompt
          text={item.prompt}
          isLarge={!isCompact && item.prompt.length <= MAX_LARGE_PROMPT_LENGTH}
        />
      </View>
      <IllustrationTable
        illustration={item}
        isCompact={isCompact}
        onPressCard={areCardsOptions ? (card) => onAnswer(formatCard(card)) : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  promptArea: { flexGrow: 1, justifyContent: "center" },
  belowRim: {
    paddingHorizontal: spacing.lg,
    paddingTop: 2 * spacing.xxl,
    paddingBottom: spacing.xl,
  },
});
