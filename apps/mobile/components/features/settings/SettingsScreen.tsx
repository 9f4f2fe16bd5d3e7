import { EMPTY_PROGRESS } from "@tenace/learning-engine";
import Constants from "expo-constants";
import { type ReactNode, useState } from "react";
import { Screen, ScreenBody } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppText } from "@/components/ui/AppText";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { Row, TouchableRow } from "@/components/ui/Row";
import { RowSection } from "@/components/ui/Section";
import { useToast } from "@/components/ui/Toast";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { useProgressStore } from "@/progress/useProgress";
import { useColors } from "@/theme/AppThemeProvider";
import { useOpenTerms } from "../paywall/useOpenTerms";
import { ConventionsAdvice } from "../reference/ConventionsAdvice";
import { DisplaySections } from "./DisplaySections";
import { PlusSection } from "./PlusSection";

export function SettingsScreen(): ReactNode {
  const colors = useColors();
  const { goBack, openPath } = useAppNavigation();
  const progressStore = useProgressStore();
  const openTerms = useOpenTerms();
  const setToast = useToast();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function resetProgress(): void {
    progressStore.setState(EMPTY_PROGRESS);
    setIsConfirmingReset(false);
    setToast({ icon: "checkmark-circle", tint: "green", message: "Progress is reset" });
  }

  return (
    <Screen>
      <ScreenHeader title="Settings" onBack={goBack} />
      <ScreenBody reachesBottomEdge>
        <PlusSection />
        <DisplaySections />
        <RowSection title="Your progress">
          <TouchableRow
            title="Reset progress"
            titleColor={colors.tints.red.foreground}
            onPress={() => setIsConfirmingReset(true)}
          />
        </RowSection>
        <RowSection title="About">
          <TouchableRow title="Privacy" onPress={() => openPath("/privacy")} />
          <TouchableRow title="Terms" onPress={openTerms} />
          <Row
            title="Version"
            trailing={
              <AppText variant="row" isSecondary>
                {Constants.expoConfig?.version}
              </AppText>
            }
          />
        </RowSection>
        <ConventionsAdvice />
      </ScreenBody>
      {isConfirmingReset && (
        <ConfirmationSheet
          title="Reset your progress?"
          message="This cannot be undone. It erases your answers, lesson scores, review schedule, streak and timed best. Your plan and settings stay."
          cancelLabel="Cancel"
          confirmLabel="Reset"
          onCancel={() => setIsConfirmingReset(false)}
          onConfirm={resetProgress}
        />
      )}
    </Screen>
  );
}
