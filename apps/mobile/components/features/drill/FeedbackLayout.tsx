import { type DrillAnswer, findCoachingLesson } from "@tenace/learning-engine";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { AppButtonProps } from "@/components/ui/AppButton";
import { AppText } from "@/components/ui/AppText";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { HintedScrollView } from "@/components/ui/HintedScrollView";
import { IconButton } from "@/components/ui/IconButton";
import { Panel } from "@/components/ui/Panel";
import { Sheet } from "@/components/ui/Sheet";
import { TextButton } from "@/components/ui/TextButton";
import { useAndroidBack } from "@/navigation/useAndroidBack";
import { useColors } from "@/theme/AppThemeProvider";
import { layout, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { LessonText } from "../glossary/LessonText";
import { Felt } from "../table/Felt";
import { AnswerKey } from "./AnswerKey";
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
  /** Replaces the "View table" button. Where space is short, it also collapses the sheet. */
  readonly tableAction?: AppButtonProps;
  /** Shown after the explanation. */
  readonly children?: ReactNode;
}

/** An answered item: its table above a sheet that collapses to show more of the table. */
export function FeedbackLayout({
  answer,
  nextLabel,
  onNext,
  onOpenLesson,
  table,
  tableControls,
  tableAction,
  children,
}: FeedbackLayoutProps): ReactNode {
  const { item, grade, reviewChange } = answer;
  const colors = useColors();
  const { isShort, hasLargeText } = useViewport();
  const [isExpanded, setIsExpanded] = useState(true);
  const toggleSheet = (): void => setIsExpanded(!isExpanded);
  useAndroidBack(isExpanded, toggleSheet);
  const lesson = findCoachingLesson(item);
  const hasLimitedHeight = isShort || hasLargeText;
  // Large text on a short screen leaves room for the explanation or the table, not both.
  const showsTable = !(isExpanded && isShort && hasLargeText);
  const showsPrompt = !isExpanded || !table || (item.kind === "mc" && !hasLimitedHeight);
  const toggleLabel = isExpanded ? "View table" : "Explanation";

  function runTableAction(): void {
    if (hasLimitedHeight) setIsExpanded(false);
    tableAction?.onPress();
  }

  const header = (
    <View style={styles.header}>
      <Verdict isCorrect={grade.isCorrect} detail={describeChoice(answer)} />
      {lesson && onOpenLesson && (
        <TextButton icon="book-outline" label="Lesson" onPress={() => onOpenLesson(lesson.id)} />
      )}
      {tableAction && (
        <IconButton
          icon={isExpanded ? "chevron-down" : "chevron-up"}
          label={toggleLabel}
          onPress={toggleSheet}
        />
      )}
    </View>
  );
  const footer = (
    <ButtonPair
      secondary={
        tableAction
          ? { ...tableAction, onPress: runTableAction }
          : { label: toggleLabel, onPress: toggleSheet }
      }
      primary={{ label: nextLabel, onPress: onNext }}
    />
  );

  return (
    <View style={styles.layout}>
      <Felt />
      <View style={styles.spacer} />
      {showsTable && (
        <>
          <HintedScrollView
            style={isExpanded && { flexShrink: 0, maxHeight: hasLimitedHeight ? "46%" : "56%" }}
            contentStyle={styles.tableContent}
            hintColor={colors.page}
            isAnchoredAtEnd
          >
            {showsPrompt && (
              <Panel style={[styles.prompt, { backgroundColor: colors.tablePanel }]}>
                <AppText variant={isShort ? "rowTitle" : "button"} isCentered>
                  {item.prompt}
                </AppText>
              </Panel>
            )}
            {table}
          </HintedScrollView>
          <View style={styles.spacer} />
          {!(hasLimitedHeight && isExpanded) && tableControls}
        </>
      )}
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
  tableContent: { gap: spacing.md, paddingVertical: spacing.sm },
  prompt: { marginHorizontal: layout.pageMargin, padding: spacing.sm },
  header: { flexDirection: "row", alignItems: "center" },
});
