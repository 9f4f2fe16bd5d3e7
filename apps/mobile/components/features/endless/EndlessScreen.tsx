import {
  createHandDealer,
  type EndlessFilter,
  getAccuracy,
  listWeakRuleIds,
} from "@tenace/learning-engine";
import { type ReactNode, useDeferredValue, useState } from "react";
import { PLUS_FEATURES } from "@/components/features/paywall/plusFeatures";
import { isGoodScore } from "@/components/features/results/ScoreHero";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppButton } from "@/components/ui/AppButton";
import { AppText } from "@/components/ui/AppText";
import { ChoicePills } from "@/components/ui/ChoicePills";
import { FigureTiles } from "@/components/ui/FigureTiles";
import { getRefresherPath } from "@/navigation/paths";
import { RemovalGuard } from "@/navigation/RemovalGuard";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { useProgressStore } from "@/progress/useProgress";
import { useServices } from "@/services/services";
import { useSetting, useSettingsStore } from "@/settings/useSettings";
import { formatNumber, formatPercent } from "@/text/format";
import { layout, maxFontScale, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { DrillPlayer } from "../drill/DrillPlayer";
import { useDrill } from "../drill/useDrill";
import { Summary } from "../results/Summary";

const TITLE = PLUS_FEATURES.endless.title;

const FILTER_LABELS: Record<EndlessFilter, string> = {
  all: "All hands",
  "even-mix": "Even mix",
  "close-calls": "Close calls",
  "weak-spots": "Weak spots",
};

export function EndlessScreen(): ReactNode {
  const { goBack, openPath } = useAppNavigation();
  const { getRandomNumber } = useServices();
  const progressStore = useProgressStore();
  const settingsStore = useSettingsStore();
  const { hasLargeText } = useViewport();
  const filter = useSetting("endlessFilter");
  const [dealHand] = useState(() => createHandDealer(getRandomNumber));
  const { drill, submitAnswer, showNextItem, replaceQuestion, finishEarly } = useDrill({
    mode: "endless",
    getItem: () =>
      dealHand(settingsStore.getState().endlessFilter, progressStore.getState().ruleTotals),
  });
  const { tally } = drill;
  // The filters stay until the deferred feedback replaces the question, so the table moves once.
  const showsFilters = [drill.phase, useDeferredValue(drill.phase)].includes("question");

  function selectFilter(endlessFilter: EndlessFilter): void {
    if (endlessFilter === settingsStore.getState().endlessFilter) return;
    settingsStore.setState({ endlessFilter });
    replaceQuestion();
  }

  if (drill.phase === "finished") {
    const figures = [
      { label: tally.answerCount === 1 ? "Hand" : "Hands", value: formatNumber(tally.answerCount) },
      { label: "Right", value: formatNumber(tally.correctCount) },
      { label: "Accuracy", value: formatPercent(getAccuracy(tally)) },
    ];
    return (
      <Summary
        title={TITLE}
        results={drill}
        headline={isGoodScore(tally) ? "Well bid" : undefined}
        footer={<AppButton label="Done" onPress={goBack} />}
      >
        <FigureTiles figures={figures} />
      </Summary>
    );
  }

  const lacksWeakSpots =
    filter === "weak-spots" && listWeakRuleIds(progressStore.getState().ruleTotals).length === 0;
  return (
    <Screen>
      <ScreenHeader
        title={TITLE}
        onClose={goBack}
        status={`${formatNumber(tally.correctCount)} right`}
      />
      {showsFilters && (
        <ChoicePills
          groupLabel="Hands to deal"
          labels={FILTER_LABELS}
          selectedValue={filter}
          onSelect={selectFilter}
        />
      )}
      {showsFilters && lacksWeakSpots && (
        <AppText
          variant="detail"
          isSecondary
          isCentered
          maxFontSizeMultiplier={maxFontScale.grid}
          style={{ paddingHorizontal: layout.pageMargin, paddingTop: spacing.xs }}
        >
          No weak spots yet, so this is an even mix.
        </AppText>
      )}
      <DrillPlayer
        drill={drill}
        onAnswer={submitAnswer}
        onNext={showNextItem}
        nextLabel={hasLargeText ? "Next" : "Next hand"}
        onOpenLesson={(lessonId) => openPath(getRefresherPath(lessonId))}
      />
      {/* Leaving shows the tally first, once there is one. */}
      <RemovalGuard isActive={tally.answerCount > 0} onBlock={finishEarly} />
    </Screen>
  );
}
