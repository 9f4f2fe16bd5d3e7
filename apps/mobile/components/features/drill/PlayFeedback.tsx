import { type Card, formatCard, isCard, parseCard } from "@tenace/bridge-engine";
import type { PlayItem } from "@tenace/content";
import { getLearnerSeat } from "@tenace/content";
import { describeCardOutcome } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AuctionGrid } from "@/components/features/table/AuctionGrid";
import { FeltArea } from "@/components/features/table/FeltArea";
import { describeTrick } from "@/components/features/table/spokenTable";
import { AppText } from "@/components/ui/AppText";
import { Section } from "@/components/ui/Section";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useColors } from "@/theme/AppThemeProvider";
import type { TintName } from "@/theme/palettes";
import { radius, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { DealStatus } from "../table/DealStatus";
import { DealTable } from "../table/DealTable";
import { FeedbackLayout, type FeedbackProps } from "./FeedbackLayout";
import { AnsweredPrompt } from "./Prompt";
import { TrickTimeline } from "./TrickTimeline";
import { useReplay } from "./useReplay";

const PLAYBACK_BUTTONS = {
  idle: { label: "Replay", icon: "play" },
  playing: { label: "Pause", icon: "pause" },
  paused: { label: "Play", icon: "play" },
} as const;

function CardOutcome({
  item,
  card,
  tint,
}: {
  item: PlayItem;
  card: Card;
  tint: TintName;
}): ReactNode {
  const colors = useColors();
  return (
    <View accessible style={[styles.outcome, { backgroundColor: colors.inset }]}>
      <AppText variant="rowTitle">{formatCard(card)}</AppText>
      <AppText variant="row" color={colors.tints[tint].foreground} style={styles.outcomeText}>
        {describeCardOutcome(item, card)}
      </AppText>
    </View>
  );
}

export function PlayFeedback({
  item,
  ...feedbackProps
}: FeedbackProps & { item: PlayItem }): ReactNode {
  const { cardOutline } = useColors();
  const { isShort, hasLargeText } = useViewport();
  const { chosen, isCorrect } = feedbackProps.answer.grade;
  const chosenCard = parseCard(chosen);
  const replay = useReplay(item, chosenCard);
  const correctCard = isCorrect ? chosenCard : item.answer;
  // After a correct answer, the comparison is with the first wrong card that has its own reason.
  const wrongCard = isCorrect ? Object.keys(item.wrongAnswerExplanations).find(isCard) : chosenCard;
  const cardOutlines = {
    [item.answer]: cardOutline.correct,
    [chosenCard]: isCorrect ? cardOutline.correct : cardOutline.incorrect,
  };

  const isStepping = replay.isManual && replay.status !== "playing";
  const isTrickComplete = replay.isManual && replay.frame.seatToPlay === null;
  useAnnouncement(isStepping || isTrickComplete ? describeTrick(replay.frame.trick) : null);

  function renderTable(showsQuestion: boolean): ReactNode {
    const { prompt, diagram, auction } = item;
    return (
      <>
        {showsQuestion && <AnsweredPrompt text={prompt} />}
        <DealStatus diagram={diagram} tally={replay.frame.tally} />
        {showsQuestion && auction && (
          <AuctionGrid auction={auction} learnerSeat={getLearnerSeat(diagram)} isAbridged />
        )}
        <FeltArea hasTopSeat>
          <DealTable
            diagram={diagram}
            frame={replay.frame}
            isRevealed
            isCompact
            cardOutlines={replay.isQuestionTrick ? cardOutlines : undefined}
          />
        </FeltArea>
      </>
    );
  }

  const timeline = (
    <TrickTimeline
      trickNumbers={replay.trickNumbers}
      currentTrickNumber={replay.frame.trickNumber}
      onSeek={replay.seekTrick}
      stepUnit="card"
      canStepBack={replay.canStepBack}
      canStepForward={replay.canStepForward}
      onStep={replay.stepCard}
    />
  );

  return (
    <FeedbackLayout
      {...feedbackProps}
      compactTable={renderTable(false)}
      fullTable={renderTable(!replay.isManual || !(isShort || hasLargeText))}
      verdictDetail={
        replay.isManual && !isCorrect ? `Replay with ${formatCard(item.answer)}` : undefined
      }
      tableControls={timeline}
      tableAction={{ ...PLAYBACK_BUTTONS[replay.status], onPress: replay.togglePlayback }}
    >
      {describeCardOutcome(item, correctCard) !== undefined && (
        <Section title="With best play">
          <View style={styles.outcomes}>
            <CardOutcome item={item} card={correctCard} tint="green" />
            {wrongCard && <CardOutcome item={item} card={wrongCard} tint="red" />}
          </View>
        </Section>
      )}
    </FeedbackLayout>
  );
}

const styles = StyleSheet.create({
  outcomes: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  outcome: {
    flexGrow: 1,
    maxWidth: "100%",
    flexDirection: "row",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  outcomeText: { flexShrink: 1 },
});
