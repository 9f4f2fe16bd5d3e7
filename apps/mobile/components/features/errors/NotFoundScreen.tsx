import type { ReactNode } from "react";
import { MessageScreen } from "@/components/layout/Message";
import { AppButton } from "@/components/ui/AppButton";
import { useAppNavigation } from "@/navigation/useAppNavigation";

export function NotFoundScreen(): ReactNode {
  const { returnToPath } = useAppNavigation();
  return (
    <MessageScreen
      icon="compass-outline"
      tint="blue"
      title="That page is not in the deck"
      detail="The link may be out of date. Every lesson is a tap or two from Home."
    >
      <AppButton label="Go to Home" onPress={() => returnToPath("/")} />
    </MessageScreen>
  );
}
