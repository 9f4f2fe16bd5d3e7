import type { ReactNode } from "react";
import { PLUS_FEATURES } from "@/components/features/paywall/plusFeatures";
import { Message } from "@/components/layout/Message";
import { Screen, ScreenBody, ScreenFooter } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppButton } from "@/components/ui/AppButton";
import { AppText } from "@/components/ui/AppText";
import { FigureRing } from "@/components/ui/FigureRing";
import { Panel } from "@/components/ui/Panel";
import { Row } from "@/components/ui/Row";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { useBackSwipe } from "@/navigation/useBackSwipe";
import { useProgress } from "@/progress/useProgress";
import { formatMonthAndDay, formatPercent } from "@/text/format";
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";

export function TimedStart({ onStart }: { onStart: () => void }): ReactNode {
  useBackSwipe();
  const { goBack } = useAppNavigation();
  const { hasMinimalHeight } = useViewport();
  const { timedBest } = useProgress();
  const dial = (
    <FigureRing label="90 seconds" tint="orange" fraction={1} value={90} caption="seconds" />
  );
  const personalBest = (
    <Panel style={{ paddingVertical: spacing.xs }}>
      <Row
        title="Personal best"
        detail={
          timedBest
            ? `${formatPercent(timedBest.accuracy)} accuracy · ${formatMonthAndDay(timedBest.at)}`
            : "Your first score will set it"
        }
        leading={<TintedIcon icon="star" tint="gold" />}
        trailing={timedBest && <AppText variant="title">{timedBest.score}</AppText>}
      />
    </Panel>
  );
  return (
    <Screen>
      <ScreenHeader title={PLUS_FEATURES.timed.title} onBack={goBack} />
      <ScreenBody isCentered>
        {hasMinimalHeight && personalBest}
        <Message
          picture={!hasMinimalHeight && dial}
          title="How many can you get?"
          detail="Ninety seconds of mixed questions. A miss costs no points, and leaving ends the run."
        />
        {!hasMinimalHeight && personalBest}
      </ScreenBody>
      <ScreenFooter>
        <AppButton label="Start" onPress={onStart} />
      </ScreenFooter>
    </Screen>
  );
}
