import {
  type DrillResults,
  getReviewQueue,
  listMisses,
  type ReviewEntry,
} from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { useHasPlus } from "@/billing/useEntitlement";
import { PLUS_FEATURES } from "@/components/features/paywall/plusFeatures";
import { Summary } from "@/components/features/results/Summary";
import { AppButton } from "@/components/ui/AppButton";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { FigureTiles } from "@/components/ui/FigureTiles";
import { useProgress } from "@/progress/useProgress";
import { useToday } from "@/services/services";
import { formatNumber } from "@/text/format";
import { ReviewForecast } from "./ReviewForecast";

interface ReviewSummaryProps {
  readonly results: DrillResults;
  readonly onContinue: (dueEntries: readonly ReviewEntry[]) => void;
  readonly onDone: () => void;
}

/** The end of a round of review, which offers another while items are due. */
export function ReviewSummary({ results, onContinue, onDone }: ReviewSummaryProps): ReactNode {
  const today = useToday();
  const hasPlus = useHasPlus();
  const { dueEntries, upcomingEntries } = getReviewQueue(useProgress(), today, hasPlus);
  const figures = [
    { label: "Reviewed", value: formatNumber(results.tally.answerCount) },
    { label: "Still due", value: formatNumber(dueEntries.length) },
  ];
  const doneButton = { label: "Done", onPress: onDone };
  const footer =
    hasPlus && dueEntries.length > 0 ? (
      <ButtonPair
        secondary={doneButton}
        primary={{ label: "Next round", onPress: () => onContinue(dueEntries) }}
      />
    ) : (
      <AppButton {...doneButton} />
    );
  return (
    <Summary
      title={PLUS_FEATURES.review.title}
      results={results}
      headline={dueEntries.length === 0 ? "All caught up" : undefined}
      footer={footer}
    >
      <FigureTiles figures={figures} />
      {upcomingEntries.length > 0 && listMisses(results).length === 0 && (
        <ReviewForecast upcomingEntries={upcomingEntries} today={today} />
      )}
    </Summary>
  );
}
