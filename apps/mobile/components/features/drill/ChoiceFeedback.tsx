import { formatCard, getWinningCard } from "@tenace/bridge-engine";
import type { ChoiceItem } from "@tenace/content";
import { getQuestionFrame } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { hasIllustration, isTallIllustration } from "@/components/features/table/illustrationShape";
import type { CardOutlines } from "@/components/features/table/TrickView";
import { useColors } from "@/theme/AppThemeProvider";
import type { Palette } from "@/theme/palettes";
import { useViewport } from "@/theme/useViewport";
import { AnsweredDeal } from "./AnsweredDeal";
import { ChoiceTable, PromptTable } from "./ChoiceTable";
import { FeedbackLayout, type FeedbackProps } from "./FeedbackLayout";
import { AnsweredPrompt } from "./Prompt";

/** Marks the card that won a trick in question, or the cards that the answers name. */
function getCardOutlines(item: ChoiceItem, chosen: string, { cardOutline }: Palette): CardOutlines {
  const { trick, cards = [], assertion } = item;
  if (trick && (assertion?.type === "trickWinner" || assertion?.type === "winningCard"))
    return { [getWinningCard(trick, trick.trump)]: cardOutline.correct };
  const outlinesByAnswer = { [chosen]: cardOutline.incorrect, [item.answer]: cardOutline.correct };
  return Object.fromEntries(cards.map((card) => [card, outlinesByAnswer[formatCard(card)]]));
}

interface AnsweredIllustrationProps {
  readonly item: ChoiceItem;
  readonly chosen: string;
  readonly isCompact: boolean;
}

function AnsweredIllustration({ item, chosen, isCompact }: AnsweredIllustrationProps): ReactNode {
  const colors = useColors();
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
      cardOutlines={getCardOutlines(item, chosen, colors)}
    />
  );
}

export function ChoiceFeedback({
  item,
  ...feedbackProps
}: FeedbackProps & { item: ChoiceItem }): ReactNode {
  const { chosen } = feedbackProps.answer.grade;
  return (
    <FeedbackLayout
      {...feedbackProps}
      compactTable={<AnsweredIllustration item={item} chosen={chosen} isCompact />}
      fullTable={<AnsweredIllustration item={item} chosen={chosen} isCompact={false} />}
    />
  );
}
