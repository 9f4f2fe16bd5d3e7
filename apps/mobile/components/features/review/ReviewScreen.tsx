import { type ReactNode, useState } from "react";
import { AppButton } from "@/components/ui/AppButton";
import { PlusGate } from "@/navigation/PlusGate";
import { Quiz } from "../drill/Quiz";
import { Summary } from "../results/Summary";
import { ReviewOverview } from "./ReviewOverview";

const TITLE = "Mistake review";

/** Only the overview is gated, so that a lapse does not interrupt a review in progress. */
export function ReviewScreen(): ReactNode {
  const [itemKeys, setItemKeys] = useState<readonly string[] | null>(null);
  if (!itemKeys) {
    return (
      <PlusGate path="/review">
        <ReviewOverview onStart={setItemKeys} />
      </PlusGate>
    );
  }
  return (
    <Quiz
      title={TITLE}
      mode="review"
      itemKeys={itemKeys}
      leaveMessage="Your answers so far are saved. The rest will wait for you."
      renderSummary={(results) => (
        <Summary
          title={TITLE}
          results={results}
          footer={<AppButton label="Done" onPress={() => setItemKeys(null)} />}
        />
      )}
    />
  );
}
