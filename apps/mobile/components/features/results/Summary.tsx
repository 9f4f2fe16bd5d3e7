import { type DrillAnswer, type DrillResults, listMisses } from "@tenace/learning-engine";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatExplanation } from "@/components/features/drill/answerText";
import { Screen, ScreenBody, ScreenFooter } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { TouchableRow } from "@/components/ui/Row";
import { RowSection } from "@/components/ui/Section";
import { TapGuard } from "@/components/ui/TapGuard";
import { getRefresherPath } from "@/navigation/paths";
import { RemovalGuard } from "@/navigation/RemovalGuard";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { spacing } from "@/theme/tokens";
import { describeItem, describeMiss } from "../drill/answerText";
import { FeedbackView } from "../drill/FeedbackView";
import { LessonText } from "../glossary/LessonText";
import { ScoreHero, type ScoreHeroProps } from "./ScoreHero";

interface SummaryProps extends Omit<ScoreHeroProps, "tally"> {
  readonly title: string;
  readonly results: DrillResults;
  /** Prints each miss's explanation in the list, for a mode whose feedback was brief. */
  readonly listsExplanations?: boolean;
  readonly footer: ReactNode;
  /** Shown between the score and the misses. */
  readonly children?: ReactNode;
}

/** The end of any drill: the score and the misses, each of which reopens with its table. */
export function Summary({
  title,
  results,
  listsExplanations = false,
  footer,
  children,
  ...heroProps
}: SummaryProps): ReactNode {
  const { openPath } = useAppNavigation();
  const [openMiss, setOpenMiss] = useState<DrillAnswer | null>(null);
  const closeMiss = (): void => setOpenMiss(null);

  const misses = listMisses(results);

  return (
    <>
      {/* Stays mounted under an open miss, which keeps its scroll position. */}
      <TapGuard
        contentKey={openMiss?.item.id}
        aria-hidden={openMiss !== null}
        style={styles.summary}
      >
        <Screen>
          <ScreenHeader title={title} />
          <ScreenBody isCentered>
            <ScoreHero tally={results.tally} {...heroProps} />
            {children}
            {misses.length > 0 && (
              <RowSection title="Missed · back tomorrow">
                {misses.map((miss) => (
                  <View key={miss.item.id} style={listsExplanations && styles.explainedMiss}>
                    <TouchableRow
                      title={describeItem(miss.item)}
                      detail={describeMiss(miss)}
                      onPress={() => setOpenMiss(miss)}
                    />
                    {listsExplanations && <LessonText markdown={formatExplanation(miss)} />}
                  </View>
                ))}
              </RowSection>
            )}
          </ScreenBody>
          <ScreenFooter>{footer}</ScreenFooter>
        </Screen>
      </TapGuard>
      <RemovalGuard isActive={openMiss !== null} onBlock={closeMiss} />
      {openMiss && (
        <View style={StyleSheet.absoluteFill}>
          <Screen>
            <ScreenHeader title="Missed question" onBack={closeMiss} />
            <FeedbackView
              answer={openMiss}
              nextLabel="Done"
              onNext={closeMiss}
              onOpenLesson={(lessonId) => openPath(getRefresherPath(lessonId))}
            />
          </Screen>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  explainedMiss: { paddingBottom: spacing.lg },
});
