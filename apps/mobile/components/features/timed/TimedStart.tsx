import type { ReactNode } from "react";
import { Message } from "@/components/layout/Message";
import { Screen, ScreenBody, ScreenFooter } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { Ring } from "@/components/ui/Ring";
import { Row } from "@/components/ui/Row";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { useProgress } from "@/progress/useProgress";
import { formatMonthAndDay, formatPercent } from "@/text/format";
import { spacing, textVariants } from "@/theme/tokens";

export function TimedStart({ onStart }: { onStart: () => void }): ReactNode {
  const { goBack } = useAppNavigation();
  const { timedBest } = useProgress();
  const dial = (
    <Ring
      label="90 seconds"
      size={156}
      tint="orange"
      fraction={1}
      initialFraction={0}
      durationMs={500}
    >
      <AppText variant="display" fixedSize={textVariants.display.fontSize}>
        90
      </AppText>
      <AppText isSecondary fixedSize={textVariants.row.fontSize}>
        seconds
      </AppText>
    </Ring>
  );
  return (
    <Screen>
      <ScreenHeader title="Timed challenge" onBack={goBack} />
      <ScreenBody>
        <Message
          picture={dial}
          title="How many can you get?"
          detail="Each right answer scores one, and a wrong one costs nothing. Leaving the app ends the run."
        />
        <Panel style={{ paddingVertical: spacing.xs }}>
          <Row
            title="Personal best"
            detail={
              timedBest
                ? `${formatPercent(timedBest.accuracy)} accuracy · ${formatMonthAndDay(timedBest.at)}`
                : "Your first score will set it"
            }
            leading={<TintedIcon icon="star" tint="gold" />}
            trailing={<AppText variant="title">{timedBest?.score ?? 0}</AppText>}
          />
        </Panel>
      </ScreenBody>
      <ScreenFooter>
        <ActionButton label="Start" onPress={onStart} />
      </ScreenFooter>
    </Screen>
  );
}
