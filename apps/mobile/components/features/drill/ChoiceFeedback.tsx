import type { ChoiceItem } from "@tenace/content";
import type { ReactNode } from "react";
import { hasIllustration, IllustrationView } from "../table/IllustrationView";
import { FeedbackLayout, type FeedbackProps } from "./FeedbackLayout";

export function ChoiceFeedback({
  item,
  ...feedbackProps
}: FeedbackProps & { item: ChoiceItem }): ReactNode {
  const assertionType = item.assertion?.type;
  const table = hasIllustration(item) && (
    <IllustrationView
      illustration={item}
      isCompact
      showsPoints={assertionType === "highCardPoints" || assertionType === "bidPromise"}
      showsWinningCard={assertionType === "trickWinner" || assertionType === "winningCard"}
    />
  );
  return <FeedbackLayout {...feedbackProps} table={table} />;
}
