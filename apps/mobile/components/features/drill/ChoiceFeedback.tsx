import type { ChoiceItem } from "@tenace/content";
import type { ReactNode } from "react";
import { IllustrationTable } from "@/components/features/table/IllustrationTable";
import {
  hasIllustration,
  isTallIllustration,
  isVeryTallIllustration,
  omitContextAuction,
} from "@/components/features/table/illustrationShape";
import { useViewport } from "@/theme/useViewport";
import { PromptTable } from "./ChoiceQuestion";
import { FeedbackLayout, type FeedbackProps } from "./FeedbackLayout";
import { AnsweredPrompt } from "./Prompt";

function AnsweredIllustration({
  item,
  isCompact,
}: {
  item: ChoiceItem;
  isCompact: boolean;
}): ReactNode {
  const { isShort, isWide, hasLargeText } = useViewport();
  const prompt = <AnsweredPrompt text={item.prompt} />;
  if (!hasIllustration(item)) return <PromptTable>{prompt}</PromptTable>;

  const assertionType = item.assertion?.type;
  const hasLimitedHeight = isShort || hasLargeText;
  const isCrowded = hasLimitedHeight
    ? isTallIllustration(item)
    : !isWide && isVeryTallIllustration(item);
  return (
    <>
      {!(isCompact && isCrowded) && prompt}
      <IllustrationTable
        illustration={isCompact && hasLimitedHeight ? omitContextAuction(item) : item}
        isCompact={item.diagram ? isCompact || !isWide : isShort || (isCompact && !isWide)}
        showsPoints={assertionType === "highCardPoints" || assertionType === "bidPromise"}
        showsWinningCard={assertionType === "trickWinner" || assertionType === "winningCard"}
      />
    </>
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
