import { type DrillResults, getAccuracy } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { PLUS_FEATURES } from "@/components/features/paywall/plusFeatures";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { FigureTiles } from "@/components/ui/FigureTiles";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { formatPercent } from "@/text/format";
import { Summary } from "../results/Summary";

interface TimedResultsProps {
  readonly results: DrillResults;
  readonly previousBestScore: number;
  readonly onPlayAgain: () => void;
}

export function TimedResults({
  results,
  previousBestScore,
  onPlayAgain,
}: TimedResultsProps): ReactNode {
  const { goBack } = useAppNavigation();
  const isNewBest = results.tally.correctCount > previousBestScore;
  const figures = [
    { label: "Score", value: String(results.tally.correctCount) },
    { label: "Accuracy", value: formatPercent(getAccuracy(results.tally)) },
    {
      label: isNewBest ? "Previous best" : "Best",
      value: previousBestScore > 0 ? String(previousBestScore) : "–",
    },
  ];
  return (
    <Summary
      title={PLUS_FEATURES.timed.title}
      results={results}
      headline="Run finished"
      achievement={isNewBest ? "New best" : undefined}
      listsExplanations
      footer={
        <ButtonPair
          secondary={{ label: "Done", onPress: goBack }}
          primary={{ label: "Play again", onPress: onPlayAgain }}
        />
      }
    >
      <FigureTiles figures={figures} />
    </Summary>
  );
}
