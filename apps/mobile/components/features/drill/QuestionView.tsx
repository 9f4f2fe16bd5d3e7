import type { Item } from "@tenace/content";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { isShortEnding } from "@/components/features/table/illustrationShape";
import { HintedScrollView } from "@/components/ui/HintedScrollView";
import { useColors } from "@/theme/AppThemeProvider";
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { AnswerButtons } from "./AnswerButtons";
import { BidQuestion } from "./BidQuestion";
import { ChoiceQuestion } from "./ChoiceQuestion";
import { DealQuestion } from "./DealQuestion";

interface QuestionViewProps {
  readonly item: Item;
  /** Hides the answer buttons without moving the table. */
  readonly isAnswered?: boolean;
  readonly onAnswer: (chosen: string) => void;
}

function QuestionTable({ item, onAnswer }: QuestionViewProps): ReactNode {
  const { isVeryShort, isWide, hasLargeText } = useViewport();
  if (item.kind === "bid") return <BidQuestion item={item} />;
  if (item.kind === "mc") return <ChoiceQuestion item={item} onAnswer={onAnswer} />;
  const { prompt, diagram, auction } = item;
  const isCrowded = isVeryShort || (auction !== undefined && !isWide);
  return (
    <DealQuestion
      prompt={prompt}
      diagram={diagram}
      auction={auction}
      handFormat={hasLargeText || (isCrowded && !isShortEnding(diagram)) ? "row" : "cards"}
      onPlayCard={onAnswer}
    />
  );
}

/** An unanswered item: the table above, the answers below. */
export function QuestionView({ item, isAnswered = false, onAnswer }: QuestionViewProps): ReactNode {
  const colors = useColors();
  // Large text pushes the learner's hand below the screen.
  const playHintLabel = useViewport().hasLargeText ? "All your cards" : "More";
  const marginBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  return (
    <HintedScrollView
      fadeColor={colors.page}
      hintLabel={item.kind === "play" ? playHintLabel : "All answers"}
      style={[styles.frame, { marginBottom }]}
      contentStyle={styles.content}
    >
      <QuestionTable item={item} onAnswer={onAnswer} />
      {item.kind !== "play" && (
        <View style={isAnswered && styles.invisible}>
          <AnswerButtons item={item} onAnswer={onAnswer} />
        </View>
      )}
    </HintedScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  invisible: { opacity: 0 },
  content: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
