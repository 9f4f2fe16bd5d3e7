import { formatCard } from "@tenace/bridge-engine";
import type { ChoiceItem } from "@tenace/content";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { hasIllustration, isTallIllustration } from "@/components/features/table/illustrationShape";
import type { HandFormat } from "@/components/features/table/useDealLayout";
import { useTextScale } from "@/theme/AppThemeProvider";
import { maxFontScale } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { useAnswerColumnCount } from "./AnswerButtons";
import { ChoiceTable, PromptTable } from "./ChoiceTable";
import { DealQuestion } from "./DealQuestion";
import { Prompt } from "./Prompt";

const MAX_LARGE_PROMPT_LENGTH = 90;
/** The screen header, a three-line prompt and two hands in each format. */
const DEAL_HEIGHTS = { cards: 635, panel: 560, row: 430 };
const OPTION_ROW_HEIGHT = 64;

/** Returns the tallest format that fits in `availableHeight`. */
function selectHandFormat(availableHeight: number): HandFormat {
  if (availableHeight >= DEAL_HEIGHTS.cards) return "cards";
  if (availableHeight >= DEAL_HEIGHTS.panel) return "panel";
  return availableHeight >= DEAL_HEIGHTS.row ? "row" : "inlineRow";
}

export function ChoiceQuestion({
  item,
  onAnswer,
}: {
  item: ChoiceItem;
  onAnswer: (chosen: string) => void;
}): ReactNode {
  const { safeHeight } = useViewport();
  const textScale = useTextScale(maxFontScale.grid);
  const optionRowCount = item.options.length / useAnswerColumnCount(item.options);
  if (item.diagram)
    return (
      <DealQuestion
        prompt={item.prompt}
        diagram={item.diagram}
        auction={item.auction}
        handFormat={selectHandFormat(safeHeight / textScale - optionRowCount * OPTION_ROW_HEIGHT)}
      />
    );
  if (!hasIllustration(item))
    return (
      <>
        <View style={styles.spacer} />
        <PromptTable>
          <Prompt text={item.prompt} isLarge />
        </PromptTable>
      </>
    );
  const areCardsOptions = item.cards?.every((card) => item.options.includes(formatCard(card)));
  const isCompact = optionRowCount > 2 && isTallIllustration(item);
  const isPromptLarge = !isCompact && item.prompt.length <= MAX_LARGE_PROMPT_LENGTH;
  return (
    <ChoiceTable
      item={item}
      prompt={<Prompt text={item.prompt} isLarge={isPromptLarge} />}
      isCompact={isCompact}
      onPressCard={areCardsOptions ? (card) => onAnswer(formatCard(card)) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  spacer: { flexGrow: 1 },
});
