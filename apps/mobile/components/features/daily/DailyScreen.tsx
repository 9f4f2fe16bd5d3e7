import { buildDailySession, getLocalDay, markDay } from "@tenace/learning-engine";
import { type ReactNode, useState } from "react";
import { useHasPlus } from "@/billing/useEntitlement";
import { AppButton } from "@/components/ui/AppButton";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { useProgressStore } from "@/progress/useProgress";
import { useServices } from "@/services/services";
import { Quiz } from "../drill/Quiz";
import { StreakWeek } from "../results/StreakWeek";
import { Summary } from "../results/Summary";

const TITLE = "Daily session";

export function DailyScreen(): ReactNode {
  const { goBack } = useAppNavigation();
  const { clock } = useServices();
  const hasPlus = useHasPlus();
  const progressStore = useProgressStore();
  const [session] = useState(() =>
    buildDailySession(progressStore.getState(), getLocalDay(clock.getNow()), hasPlus),
  );
  return (
    <Quiz
      title={TITLE}
      mode="daily"
      itemKeys={session.itemKeys}
      leaveMessage="Your answers so far are saved, but the session counts for your streak only when you finish it."
      recordCompletion={(progress) => markDay(progress, getLocalDay(clock.getNow()))}
      renderSummary={(results) => (
        <Summary
          title={TITLE}
          results={results}
          footer={<AppButton label="Done" onPress={goBack} />}
        >
          <StreakWeek />
        </Summary>
      )}
    />
  );
}
