import type { ActiveDrill } from "@tenace/learning-engine";
import { memo, type ReactNode, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { SheetEdge } from "@/components/ui/Sheet";
import { TapGuard } from "@/components/ui/TapGuard";
import { BriefFeedback } from "./BriefFeedback";
import { FeedbackView } from "./FeedbackView";
import { QuestionView } from "./QuestionView";
import { VerdictTitle } from "./Verdict";

interface DrillPlayerProps {
  readonly drill: ActiveDrill;
  readonly onAnswer: (chosen: string) => void;
  readonly onNext: () => void;
  readonly nextLabel?: string;
  readonly onOpenLesson?: (lessonId: string) => void;
  readonly hasBriefFeedback?: boolean;
}

const ItemView = memo(function ItemView({
  drill,
  onAnswer,
  onNext,
  nextLabel = "Next",
  onOpenLesson,
  hasBriefFeedback = false,
}: DrillPlayerProps): ReactNode {
  const answer = drill.phase === "feedback" ? drill.answer : null;
  return (
    <TapGuard contentKey={drill.phase} style={styles.player}>
      {answer && !hasBriefFeedback ? (
        <FeedbackView
          answer={answer}
          nextLabel={nextLabel}
          onNext={onNext}
          onOpenLesson={onOpenLesson}
        />
      ) : (
        <View aria-hidden={answer !== null} collapsable={false} style={styles.player}>
          <QuestionView item={drill.item} isAnswered={answer !== null} onAnswer={onAnswer} />
        </View>
      )}
      {answer && hasBriefFeedback && <BriefFeedback answer={answer} onNext={onNext} />}
    </TapGuard>
  );
});

/** The full feedback takes several frames to render, so the verdict appears ahead of it. */
function ItemPlayer(props: DrillPlayerProps): ReactNode {
  const { drill } = props;
  const deferredProps = useDeferredValue(props);
  return (
    <View style={styles.player}>
      <ItemView {...deferredProps} />
      {drill.phase === "feedback" && deferredProps.drill.phase === "question" && (
        <SheetEdge>
          <VerdictTitle isCorrect={drill.answer.grade.isCorrect} />
        </SheetEdge>
      )}
    </View>
  );
}

/** Shows the current item of any mode, before and after its answer. */
export function DrillPlayer(props: DrillPlayerProps): ReactNode {
  return <ItemPlayer key={props.drill.item.id} {...props} />;
}

const styles = StyleSheet.create({ player: { flex: 1 } });
