import type { Item } from "@tenace/content";
import { type DrillAnswer, findCoachingLesson, formatAnswer } from "@tenace/learning-engine";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { ActionButtonProps } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { TextButton } from "@/components/ui/TextButton";
import { useAndroidBack } from "@/navigation/useAndroidBack";
import { useColors } from "@/theme/AppThemeProvider";
import { layout, radius, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { LessonText } from "../glossary/LessonText";
import { describeChoice } from "./answerText";
import { ReviewNote } from "./ReviewNote";
import { Verdict } from "./Verdict";

export interface FeedbackProps {
  readonly answer: DrillAnswer;
  readonly nextLabel: string;
  readonly onNext: () => void;
  readonly onOpenLesson?: (lessonId: string) => void;
}

interface FeedbackLayoutProps extends FeedbackProps {
  /** The hand or trick that the explanation discusses. */
  readonly table: ReactNode;
  /** Stays between the table and the sheet. */
  readonly tableControls?: ReactNode;
  /** Replaces the "View table" button. */
  readonly secondaryAction?: ActionButtonProps;
  /** Shown after the explanation. */
  readonly children?: ReactNode;
}

const KEY_LABELS: Record<Item["kind"], string> = {
  mc: "Correct answer",
  bid: "Correct bid",
  play: "Correct card",
};

function AnswerKey({ item }: { item: Item }): ReactNode {
  const colors = useColors();
  const acceptedAnswers = [item.answer, ...(item.kind === "play" ? item.alternativeAnswers : [])];
  return (
    <View accessible style={[styles.answerKey, { backgroundColor: colors.inset }]}>
      <AppText variant="row" isSecondary>
        {KEY_LABELS[item.kind]}
      </AppText>
      <AppText variant="subheading" color={colors.tints.green.foreground}>
        {acceptedAnswers.map((answer) => formatAnswer(item, answer)).join(" or ")}
      </AppText>
    </View>
  );
}

/** An answered item: its table above a sheet that collapses to show more of the table. */
export function FeedbackLayout({
  answer,
  nextLabel,
  onNext,
  onOpenLesson,
  table,
  tableControls,
  secondaryAction,
  children,
}: FeedbackLayoutProps): ReactNode {
  const { item, grade, reviewChange } = answer;
  const { isShort, hasLargeText } = useViewport();
  const [isExpanded, setIsExpanded] = useState(true);
  const toggleSheet = (): void => setIsExpanded(!isExpanded);
  useAndroidBack(isExpanded, toggleSheet);
  const lesson = findCoachingLesson(item);
  const maxTableHeight = isShort || hasLargeText ? "38%" : "50%";

  const header = (
    <View style={styles.header}>
      <Verdict isCorrect={grade.isCorrect} detail={describeChoice(answer)} />
      {lesson && onOpenLesson && (
        <TextButton icon="book-outline" label="Lesson" onPress={() => onOpenLesson(lesson.id)} />
      )}
      {secondaryAction && (
        <IconButton
          icon={isExpanded ? "chevron-down" : "chevron-up"}
          label={isExpanded ? "View table" : "Explanation"}
          onPress={toggleSheet}
        />
      )}
    </View>
  );
  const footer = (
    <ButtonPair
      secondary={
        secondaryAction ?? {
          label: isExpanded ? "View table" : "Explanation",
          onPress: toggleSheet,
        }
      }
      primary={{ label: nextLabel, onPress: onNext }}
    />
  );

  return (
    <View style={styles.layout}>
      <View style={styles.spacer} />
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        style={[styles.table, isExpanded && { flexShrink: 0, maxHeight: maxTableHeight }]}
        contentContainerStyle={styles.tableContent}
      >
        {(item.kind === "mc" || !isExpanded) && (
          <AppText variant="rowTitle" isCentered style={styles.prompt}>
            {item.prompt}
          </AppText>
        )}
        {table}
      </ScrollView>
      <View style={styles.spacer} />
      {tableControls}
      <View style={isExpanded && styles.shrinkable}>
        <Sheet
          header={header}
          footer={footer}
          onSwipeDown={() => setIsExpanded(false)}
          onSwipeUp={() => setIsExpanded(true)}
        >
          {isExpanded && (
            <>
              {!grade.isCorrect && <AnswerKey item={item} />}
              <LessonText markdown={grade.explanation} />
              {children}
              <ReviewNote change={reviewChange} />
            </>
          )}
        </Sheet>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  spacer: { flexGrow: 1 },
  shrinkable: { flexShrink: 1 },
  table: { flexGrow: 0 },
  tableContent: { gap: spacing.md, paddingVertical: spacing.sm },
  prompt: { paddingHorizontal: layout.pageMargin },
  header: { flexDirection: "row", alignItems: "center" },
  answerKey: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
});
