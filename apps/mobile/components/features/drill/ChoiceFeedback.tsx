import type { ChoiceItem } from "@tenace/content";
import { getQuestionFrame } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { hasIllustration, isTallIllustration } from "@/components/features/table/illustrationShape";
import { useViewport } from "@/theme/useViewport";
import { AnsweredDeal } from "./AnsweredDeal";
import { ChoiceTable, PromptTable } from "./ChoiceTable";
import { FeedbackLayout, type FeedbackProps } from "./FeedbackLayout";
import { AnsweredPrompt } from "./Prompt";

function AnsweredIllustration({
  item,
  isCompact,
}: {
  item: ChoiceItem;
  isCompact: boolean;
}): ReactNode {
  const { isTall, isShort, isWide, hasLimitedHeight } = useViewport();
  const { prompt, diagram, auction } = item;
  if (diagram)
    return (
      <AnsweredDeal
        heading={prompt}
        diagram={diagram}
        auction={auction}
        frame={getQuestionFrame(diagram)}
        isCompact={isCompact}
      />
    );
  if (!hasIllustration(item))
    return (
      <PromptTable>
        <AnsweredPrompt text={prompt} />
      </PromptTable>
    );

  const assertionType = item.assertion?.type;
  const sharesPhoneScreen = isCompact && !isWide;
  const fitsLargeCards = isTall && !hasLimitedHeight && !item.suitLayout && !(item.hand && auction);
  const fillsTableArea = hasLimitedHeight
    ? isTallIllustration(item)
    : Boolean(item.hand && item.trick);
  return (
    <ChoiceTable
      item={item}
      prompt={!(sharesPhoneScreen && fillsTableArea) && <AnsweredPrompt text={prompt} />}
      showsContextAuction={!sharesPhoneScreen}
      isCompact={isShort || (sharesPhoneScreen && !fitsLargeCards)}
      showsPoints={assertionType === "highCardPoints" || assertionType === "bidPromise"}
      showsWinningCard={assertionType === "trickWinner" || assertionType === "winningCard"}
    />
  );
}

export function ChoiceFeedback({
  item,
  ...feedbackProps
}: FeedbackProps & { item: ChoiceItem }): ReactNode {
  return (
    <FeedbackLayout
      {...feedbackProps}
      compactTable={<AnsweredIllustration item={item} isCompact />}
      fullTable={<AnsweredIllustration item={item} isCompact={false} />}
    />
  );
}
