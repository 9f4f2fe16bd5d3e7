import type { ActiveDrill } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TapGuard } from "@/components/ui/TapGuard";
import { BriefFeedback } from "./BriefFeedback";
import { FeedbackView } from "./FeedbackView";
import { QuestionView } from "./QuestionView";

interface DrillPlayerProps {
  readonly drill: ActiveDrill;
  readonly onAnswer: (chosen: string) => void;
  readonly onNext: () => void;
  readonly nextLabel?: string;
  readonly onOpenLesson?: (lessonId: string) => void;
  readonly hasBriefFeedback?: boolean;
}

/** Shows the current item of any mode, before and after its answer. */
export function DrillPlayer({
  drill,
  onAnswer,
  onNext,
  nextLabel = "Next",
  onOpenLesson,
  hasBriefFeedback = false,
}: DrillPlayerProps): ReactNode {
  const { item } = drill;
  const answer = drill.phase === "feedback" ? drill.answer : null;
  return (
    <TapGuard key={item.id} contentKey={drill.phase} style={styles.player}>
      {answer && !hasBriefFeedback ? (
        <FeedbackView
          answer={answer}
          nextLabel={nextLabel}
          onNext={onNext}
          onOpenLesson={onOpenLesson}
        />
      ) : (
        <QuestionView item={item} onAnswer={onAnswer} />
      )}
      {answer && hasBriefFeedback && <BriefFeedback answer={answer} onNext={onNext} />}
    </TapGuard>
  );
}

const styles = StyleSheet.create({ player: { flex: 1 } });
