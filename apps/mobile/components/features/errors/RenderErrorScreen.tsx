import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { MessageScreen } from "@/components/layout/Message";
import { ActionButton } from "@/components/ui/ActionButton";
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
      <ActionButton label="Try again" onPress={retry} />
      <ActionButton label="Go to Home" emphasis="secondary" onPress={() => returnToPath("/")} />
    </MessageScreen>
  );
}
