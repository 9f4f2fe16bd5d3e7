import type { ReactNode } from "react";
import { Message } from "@/components/layout/Message";
import { Screen, ScreenBody } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppText } from "@/components/ui/AppText";
import { Panel, PanelHeading } from "@/components/ui/Panel";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { useAppNavigation } from "@/navigation/useAppNavigation";

const TOPICS = [
  {
    title: "On your device",
    text: "Your answers, streak, settings and plan status are stored on this device. If your device makes its own backups, they may be included.",
  },
  {
    title: "Purchases",
    text: "Your app store handles payment under its own privacy policy. Tenace asks the store for prices and for the plan you own. It never sees your name or card.",
  },
  {
    title: "Erasing your data",
    text: "Reset progress, in Settings, erases your learning history. Deleting the app removes everything that it stored on this device.",
  },
];

export function PrivacyScreen(): ReactNode {
  const { goBack } = useAppNavigation();
  return (
    <Screen>
      <ScreenHeader title="Privacy" onBack={goBack} />
      <ScreenBody reachesBottomEdge>
        <Message
          picture={<TintedIcon icon="shield-checkmark-outline" tint="green" size={56} />}
          title="Tenace collects no data"
          detail="There is no account, no advertising and no tracking."
        />
        {TOPICS.map(({ title, text }) => (
          <Panel key={title}>
            <PanelHeading title={title} />
            <AppText variant="row">{text}</AppText>
          </Panel>
        ))}
      </ScreenBody>
    </Screen>
  );
}
