import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { MessageScreen } from "@/components/layout/Message";
import { AppButton } from "@/components/ui/AppButton";
import { useAppNavigation } from "@/navigation/useAppNavigation";

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { returnToPath } = useAppNavigation();
  return (
    <MessageScreen
      icon="alert-circle-outline"
      tint="red"
      title="Something went wrong"
      detail="Tenace could not show this screen. Your progress is safe."
    >
      <AppButton label="Try again" onPress={retry} />
      <AppButton label="Go to Home" emphasis="secondary" onPress={() => returnToPath("/")} />
    </MessageScreen>
  );
}
