import type { Item } from "@tenace/content";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HintedScrollView } from "@/components/ui/HintedScrollView";
import { useColors } from "@/theme/AppThemeProvider";
import { spacing } from "@/theme/tokens";
import { AnswerButtons } from "./AnswerButtons";
import { BidQuestion } from "./BidQuestion";
import { ChoiceQuestion } from "./ChoiceQuestion";
import { DealQuestion } from "./DealQuestion";

interface QuestionViewProps {
  readonly item: Item;
  readonly onAnswer: (chosen: string) => void;
}

function QuestionTable({ item, onAnswer }: QuestionViewProps): ReactNode {
  if (item.kind === "bid") return <BidQuestion item={item} />;
  const { prompt, auction } = item;
  if (item.kind === "play")
    return (
      <DealQuestion
        prompt={prompt}
        diagram={item.diagram}
        auction={auction}
        onPlayCard={onAnswer}
      />
    );
  return item.diagram ? (
    <DealQuestion prompt={prompt} diagram={item.diagram} auction={auction} />
  ) : (
    <ChoiceQuestion item={item} />
  );
}

/** An unanswered item: the table above, the answers below. */
export function QuestionView({ item, onAnswer }: QuestionViewProps): ReactNode {
  const colors = useColors();
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <HintedScrollView
      hintColor={colors.page}
      style={[styles.frame, { marginBottom: bottomInset }]}
      contentStyle={[styles.content, bottomInset === 0 && styles.padded]}
    >
      <QuestionTable item={item} onAnswer={onAnswer} />
      {item.kind !== "play" && <AnswerButtons item={item} onAnswer={onAnswer} />}
    </HintedScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  padded: { paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.sm },
});
