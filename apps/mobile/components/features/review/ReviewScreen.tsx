import type { ReviewEntry } from "@tenace/learning-engine";
import { type ReactNode, useState } from "react";
import { Quiz } from "@/components/features/drill/Quiz";
import { PLUS_FEATURES } from "@/components/features/paywall/plusFeatures";
import { PlusGate } from "@/navigation/PlusGate";
import { ReviewOverview } from "./ReviewOverview";
import { ReviewSummary } from "./ReviewSummary";

/** About five minutes of questions. */
const ROUND_ITEM_COUNT = 10;

/** Only the overview is gated, so that a lapse does not interrupt a round in progress. */
export function ReviewScreen(): ReactNode {
  const [itemKeys, setItemKeys] = useState<readonly string[] | null>(null);
  const [roundIndex, setRoundIndex] = useState(0);

  function startRound(dueEntries: readonly ReviewEntry[]): void {
    setRoundIndex(roundIndex + 1);
    setItemKeys(dueEntries.slice(0, ROUND_ITEM_COUNT).map(({ itemKey }) => itemKey));
  }

  if (!itemKeys) {
    return (
      <PlusGate path="/review">
        <ReviewOverview roundItemCount={ROUND_ITEM_COUNT} onStart={startRound} />
      </PlusGate>
    );
  }
  return (
    <Quiz
      key={roundIndex}
      title={PLUS_FEATURES.review.title}
      mode="review"
      itemKeys={itemKeys}
      leaveMessage="Your answers so far are saved. The rest will wait for you."
      renderSummary={(results) => (
        <ReviewSummary results={results} onContinue={startRound} onDone={() => setItemKeys(null)} />
      )}
    />
  );
}
