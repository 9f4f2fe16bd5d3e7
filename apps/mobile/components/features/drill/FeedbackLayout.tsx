import type { DrillAnswer } from "@tenace/learning-engine";
import { findCoachingLesson } from "@tenace/learning-engine";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { hasIllustration } from "@/components/features/table/illustrationShape";
import { AppButton, type AppButtonProps } from "@/components/ui/AppButton";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { Entrance } from "@/components/ui/Entrance";
import { HintedScrollView } from "@/components/ui/HintedScrollView";
import { IconButton } from "@/components/ui/IconButton";
import {
  ScrollingSheetBody,
  SHEET_ENTRANCE_OFFSET,
  Sheet,
  SheetBody,
  SheetFooter,
} from "@/components/ui/Sheet";
import { TextButton } from "@/components/ui/TextButton";
import { useAndroidBack } from "@/navigation/useAndroidBack";
import { useColors } from "@/theme/AppThemeProvider";
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { describeChoice } from "./answerText";
import { Explanation } from "./Explanation";
import { Verdict } from "./Verdict";

export interface FeedbackProps {
  readonly answer: DrillAnswer;
  readonly nextLabel: string;
  readonly onNext: () => void;
  readonly onOpenLesson?: (lessonId: string) => void;
}

interface FeedbackLayoutProps extends FeedbackProps {
  /** The hand or trick that the explanation discusses, shown above the open sheet. */
  readonly compactTable: ReactNode;
  /** Shown while the sheet is collapsed. */
  readonly fullTable: ReactNode;
  /** Stays between the table and the sheet. */
  readonly tableControls?: ReactNode;
  /** Replaces the "View table" button. Where space is short, it also collapses the sheet. */
  readonly tableAction?: AppButtonProps;
  /** Shown after the explanation. */
  readonly children?: ReactNode;
}

/** An open sheet leaves the table in view. A raised one covers as much of it as its text needs. */
type SheetPosition = "collapsed" | "open" | "raised";

/**
 * An answered item: its table above a sheet that collapses to show more of the table. Where space
 * is short, the table scrolls away with the sheet, so that the explanation can fill the screen.
 */
export function FeedbackLayout({
  answer,
  nextLabel,
  onNext,
  onOpenLesson,
  compactTable,
  fullTable,
  tableControls,
  tableAction,
  children,
}: FeedbackLayoutProps): ReactNode {
  const { item, grade } = answer;
  const colors = useColors();
  const { isTall, isShort, hasMinimalHeight, isNarrow, hasLargeText, hasLimitedHeight } =
    useViewport();
  const [position, setPosition] = useState<SheetPosition>("open");
  const [hasHiddenText, setHasHiddenText] = useState(false);
  const isExpanded = position !== "collapsed";
  const toggleSheet = (): void => setPosition(isExpanded ? "collapsed" : "open");
  useAndroidBack(isExpanded, toggleSheet);

  // Large text on a short screen leaves room for the explanation or the table, not both.
  const fitsTable = !(isShort && hasLargeText);
  // The longer explanation of a miss needs the height of the controls unless the screen is tall.
  const fitsControls = !hasLimitedHeight && (isTall || grade.isCorrect);
  const showsControls = !isExpanded || (position === "open" && fitsControls);
  const fitsLessonInHeader = !hasLargeText && !(isNarrow && tableAction);
  const collapseLabel = hasIllustration(item) ? "View table" : "Question";
  const toggleLabel = isExpanded ? collapseLabel : "Explanation";
  const needsToggle = !isExpanded || !fitsTable || hasIllustration(item);

  function raiseSheet(): void {
    if (!isExpanded) setPosition("open");
    else if (hasHiddenText) setPosition("raised");
  }

  function runTableAction(): void {
    if (isExpanded) setPosition(fitsControls ? "open" : "collapsed");
    tableAction?.onPress();
  }

  const lesson = findCoachingLesson(item);
  const lessonButton = lesson && onOpenLesson && (
    <TextButton icon="book-outline" label="Lesson" onPress={() => onOpenLesson(lesson.id)} />
  );
  const header = (
    <View style={styles.header}>
      <Verdict
        takesFocus={isExpanded}
        isCorrect={grade.isCorrect}
        detail={describeChoice(answer)}
      />
      {fitsLessonInHeader && lessonButton}
      {tableAction && (
        <IconButton
          icon={isExpanded ? "chevron-down" : "chevron-up"}
          label={toggleLabel}
          onPress={toggleSheet}
        />
      )}
    </View>
  );
  const table = (
    <Entrance
      offsetY={SHEET_ENTRANCE_OFFSET}
      style={[styles.table, position === "raised" && styles.coverable]}
    >
      {compactTable}
    </Entrance>
  );
  const explanation = (
    <>
      <Explanation answer={answer}>{children}</Explanation>
      {!fitsLessonInHeader && lessonButton}
    </>
  );

  return (
    <View
      collapsable={false}
      style={styles.fill}
      onAccessibilityEscape={isExpanded ? toggleSheet : undefined}
    >
      {isExpanded && hasMinimalHeight ? (
        <HintedScrollView
          style={styles.fill}
          contentStyle={styles.growing}
          fadeColor={colors.surface}
        >
          {fitsTable && table}
          <Sheet header={header} onSwipeDown={toggleSheet} style={!fitsTable && styles.growing}>
            <SheetBody>{explanation}</SheetBody>
          </Sheet>
        </HintedScrollView>
      ) : (
        <>
          {isExpanded ? (
            table
          ) : (
            <HintedScrollView
              style={styles.fill}
              contentStyle={styles.table}
              fadeColor={colors.page}
            >
              {fullTable}
            </HintedScrollView>
          )}
          {showsControls && tableControls}
          <Sheet
            header={header}
            onSwipeDown={() => setPosition(position === "raised" ? "open" : "collapsed")}
            onSwipeUp={raiseSheet}
          >
            {isExpanded && (
              <ScrollingSheetBody onMeasure={setHasHiddenText}>{explanation}</ScrollingSheetBody>
            )}
          </Sheet>
        </>
      )}
      <SheetFooter>
        {!needsToggle ? (
          <AppButton label={nextLabel} onPress={onNext} />
        ) : (
          <ButtonPair
            secondary={
              tableAction
                ? { ...tableAction, onPress: runTableAction }
                : { label: toggleLabel, onPress: toggleSheet }
            }
            primary={{ label: nextLabel, onPress: onNext }}
          />
        )}
      </SheetFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  growing: { flexGrow: 1 },
  table: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  coverable: { flexBasis: 0 },
  header: { flexDirection: "row", alignItems: "center" },
});
