import { findPackLesson, type Lesson, removeMarkup } from "@tenace/content";
import { completeLesson } from "@tenace/learning-engine";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Screen, ScreenFooter } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { Entrance } from "@/components/ui/Entrance";
import { StepMeter } from "@/components/ui/Meter";
import { Panel } from "@/components/ui/Panel";
import { TapGuard } from "@/components/ui/TapGuard";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { getLessonPath } from "@/navigation/paths";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { useProgressStore } from "@/progress/useProgress";
import { useServices } from "@/services/services";
import { layout, spacing } from "@/theme/tokens";
import { CoachingCardView } from "./CoachingCardView";
import { SwipeArea } from "./SwipeArea";

interface CoachingDeckProps {
  readonly lesson: Lesson;
  /** Set when the deck was opened over a drill, to which its last button then returns. */
  readonly isRefresher: boolean;
}

const CARD_ENTRANCE_OFFSET = 160;

export function CoachingDeck({ lesson, isRefresher }: CoachingDeckProps): ReactNode {
  const { goBack, replacePath } = useAppNavigation();
  const { clock } = useServices();
  const progressStore = useProgressStore();
  const [{ cardIndex, direction }, setPosition] = useState({ cardIndex: 0, direction: 0 });
  const [hasUnreadText, setHasUnreadText] = useState(false);
  const { title, coachingCards = [] } = lesson.loadPack();
  const card = coachingCards[cardIndex];
  const lastIndex = coachingCards.length - 1;
  const status = `${cardIndex + 1} of ${coachingCards.length}`;
  useAnnouncement(`Card ${status}. ${removeMarkup(card?.markdown ?? "")}`);

  function turnCard(offset: -1 | 1): void {
    const nextIndex = cardIndex + offset;
    if (nextIndex < 0 || nextIndex > lastIndex) return;
    setPosition({ cardIndex: nextIndex, direction: offset });
    if (nextIndex === lastIndex)
      progressStore.setState((progress) => completeLesson(progress, lesson.id, 0, clock.getNow()));
  }

  const quiz = isRefresher ? undefined : findPackLesson(lesson.packId, "quiz");
  const finalAction = quiz
    ? { label: "Start quiz", onPress: () => replacePath(getLessonPath(quiz.id)) }
    : { label: "Done", onPress: goBack };
  const nextAction =
    cardIndex === lastIndex ? finalAction : { label: "Next", onPress: () => turnCard(1) };

  return (
    <Screen>
      <ScreenHeader title={title} onClose={goBack} status={status}>
        <StepMeter stepCount={coachingCards.length} tints={Array(cardIndex + 1).fill("neutral")} />
      </ScreenHeader>
      <View style={styles.deck}>
        {cardIndex < lastIndex && <Panel style={styles.nextCard} />}
        <SwipeArea key={cardIndex} onSwipe={turnCard}>
          <Entrance offsetX={direction * CARD_ENTRANCE_OFFSET} style={styles.card}>
            {card && <CoachingCardView card={card} onMeasure={setHasUnreadText} />}
          </Entrance>
        </SwipeArea>
      </View>
      <TapGuard contentKey={status}>
        <ScreenFooter>
          <ButtonPair
            secondary={{ label: "Back", onPress: () => turnCard(-1), isDisabled: cardIndex === 0 }}
            primary={{ ...nextAction, emphasis: hasUnreadText ? "secondary" : "primary" }}
          />
        </ScreenFooter>
      </TapGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  deck: {
    flex: 1,
    paddingHorizontal: layout.pageMargin,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  card: { flex: 1 },
  nextCard: {
    position: "absolute",
    left: spacing.xxl,
    right: spacing.xxl,
    top: spacing.xxl,
    bottom: spacing.xs,
  },
});
