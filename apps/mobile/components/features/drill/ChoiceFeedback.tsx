import type { ChoiceItem } from "@tenace/content";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Felt } from "../table/Felt";
import { hasIllustration, IllustrationView } from "../table/IllustrationView";
import { FeedbackLayout, type FeedbackProps } from "./FeedbackLayout";

export function ChoiceFeedback({
  item,
  ...feedbackProps
}: FeedbackProps & { item: ChoiceItem }): ReactNode {
  const assertionType = item.assertion?.type;
  const table = hasIllustration(item) && (
    <View>
      {item.trick && <Felt />}
      <IllustrationView
        illustration={item}
        isCompact
        showsPoints={assertionType === "highCardPoints" || assertionType === "bidPromise"}
        showsWinningCard={assertionType === "trickWinner" || assertionType === "winningCard"}
      />
    </View>
  );
  return <FeedbackLayout {...feedbackProps} table={table} />;
}
