import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { MessageScreen } from "@/components/layout/Message";
import { ActionButton } from "@/components/ui/ActionButton";

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <MessageScreen
      icon="alert-circle-outline"
      tint="red"
      title="Something went wrong"
      detail="Tenace could not show this screen. Your progress is safe."
    >
      <ActionButton label="Try again" onPress={retry} />
    </MessageScreen>
  );
}
