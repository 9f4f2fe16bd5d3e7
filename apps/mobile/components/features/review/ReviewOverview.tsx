import { getReviewQueue, type ReviewEntry, type ReviewQueue } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { Message } from "@/components/layout/Message";
import { Screen, ScreenBody, ScreenFooter } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppButton } from "@/components/ui/AppButton";
import { AppText } from "@/components/ui/AppText";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { useBackSwipe } from "@/navigation/useBackSwipe";
import { useProgress } from "@/progress/useProgress";
import { useToday } from "@/services/services";
import { formatCount, formatMonthAndDay } from "@/text/format";
import { PLUS_FEATURES } from "../paywall/plusFeatures";
import { CardFan } from "../table/CardFan";
import { DueItemList } from "./DueItemList";
import { ReviewForecast } from "./ReviewForecast";

function getHeadline({ dueEntries, upcomingEntries: [nextEntry] }: ReviewQueue): string {
  if (dueEntries.length > 0) return `${formatCount(dueEntries.length, "item")} due`;
  return nextEntry
    ? `Nothing due — next item on ${formatMonthAndDay(nextEntry.dueAt)}`
    : "No mistakes yet";
}

interface ReviewOverviewProps {
  readonly roundItemCount: number;
  readonly onStart: (dueEntries: readonly ReviewEntry[]) => void;
}

export function ReviewOverview({ roundItemCount, onStart }: ReviewOverviewProps): ReactNode {
  useBackSwipe();
  const { goBack, openPath } = useAppNavigation();
  const today = useToday();
  const queue = getReviewQueue(useProgress(), today, true);
  const { dueEntries, upcomingEntries } = queue;
  const hasDueItems = dueEntries.length > 0;
  return (
    <Screen>
      <ScreenHeader title={PLUS_FEATURES.review.title} onBack={goBack} />
      <ScreenBody isCentered>
        <Message
          picture={
            hasDueItems ? (
              <TintedIcon {...PLUS_FEATURES.review} size={56} />
            ) : (
              <CardFan cards={["SA", "HA", "CA", "DA"]} cardWidth={76} />
            )
          }
          title={getHeadline(queue)}
          detail={
            dueEntries.length > roundItemCount
              ? `They come in rounds of ${roundItemCount}, so you can stop whenever you like.`
              : "Each miss comes back at longer gaps until you know it for good."
          }
        />
        {upcomingEntries.length > 0 && (
          <ReviewForecast upcomingEntries={upcomingEntries} today={today} />
        )}
        {hasDueItems && <DueItemList entries={dueEntries} />}
        {hasDueItems && upcomingEntries.length === 0 && (
          <AppText variant="row" isSecondary isCentered>
            Nothing is scheduled for later days.
          </AppText>
        )}
      </ScreenBody>
      <ScreenFooter>
        {hasDueItems ? (
          <AppButton label="Start" onPress={() => onStart(dueEntries)} />
        ) : (
          <AppButton label="Deal some fresh hands" onPress={() => openPath("/endless")} />
        )}
      </ScreenFooter>
    </Screen>
  );
}
