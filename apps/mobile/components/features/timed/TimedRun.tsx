import { recordTimedRun, shuffleTimedItems, TIMED_DURATION_MS } from "@tenace/learning-engine";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { PLUS_FEATURES } from "@/components/features/paywall/plusFeatures";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppText } from "@/components/ui/AppText";
import { RemovalGuard } from "@/navigation/RemovalGuard";
import { useProgressStore } from "@/progress/useProgress";
import { subscribeToAppState } from "@/services/appState";
import { useServices } from "@/services/services";
import { maxFontScale } from "@/theme/tokens";
import { DrillPlayer } from "../drill/DrillPlayer";
import { useDrill } from "../drill/useDrill";
import { Countdown } from "./Countdown";
import { TimedResults } from "./TimedResults";

function ScoreFigure({ label, score }: { label: string; score: number }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${score}`} style={styles.figure}>
      <AppText variant="title" maxFontSizeMultiplier={maxFontScale.fixed}>
        {score}
      </AppText>
      <AppText variant="label" isSecondary maxFontSizeMultiplier={maxFontScale.grid}>
        {label}
      </AppText>
    </View>
  );
}

/** One 90-second run. Leaving it, or sending the app to the background, scores it as it stands. */
export function TimedRun({ onPlayAgain }: { onPlayAgain: () => void }): ReactNode {
  const { clock, getRandomNumber } = useServices();
  const progressStore = useProgressStore();
  const [{ items, previousBestScore, deadlineMs }] = useState(() => ({
    items: shuffleTimedItems(getRandomNumber),
    previousBestScore: progressStore.getState().timedBest?.score ?? 0,
    deadlineMs: clock.getMonotonicMs() + TIMED_DURATION_MS,
  }));
  const { drill, submitAnswer, showNextItem, finishEarly } = useDrill({
    mode: "timed",
    getItem: (answerCount) => items[answerCount],
  });

  const handleBackground = useEffectEvent(finishEarly);
  useEffect(() => subscribeToAppState("background", handleBackground), []);
  const finalTally = drill.phase === "finished" ? drill.tally : null;
  useEffect(() => {
    if (finalTally)
      progressStore.setState((progress) => recordTimedRun(progress, finalTally, clock.getNow()));
  }, [finalTally, progressStore, clock]);

  function submitTimelyAnswer(chosen: string): void {
    if (clock.getMonotonicMs() < deadlineMs) submitAnswer(chosen);
    else finishEarly();
  }

  if (drill.phase === "finished")
    return (
      <TimedResults
        results={drill}
        previousBestScore={previousBestScore}
        onPlayAgain={onPlayAgain}
      />
    );
  return (
    <Screen>
      <ScreenHeader title={PLUS_FEATURES.timed.title} onClose={finishEarly} />
      <View style={styles.scoreboard}>
        <ScoreFigure label="Score" score={drill.tally.correctCount} />
        <Countdown deadlineMs={deadlineMs} onExpire={finishEarly} />
        <ScoreFigure label="Best" score={previousBestScore} />
      </View>
      <DrillPlayer
        drill={drill}
        onAnswer={submitTimelyAnswer}
        onNext={showNextItem}
        hasBriefFeedback
      />
      <RemovalGuard isActive onBlock={finishEarly} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scoreboard: { flexDirection: "row", alignItems: "center" },
  figure: { flex: 1, alignItems: "center" },
});
