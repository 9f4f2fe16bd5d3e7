import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";

/** While `isActive`, asks before the close button, a back gesture or Android back leaves a quiz. */
export function LeaveGuard({
  isActive,
  message,
}: {
  isActive: boolean;
  message: string;
}): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      title="Leave before the end?"
      message={message}
      cancelLabel="Keep going"
      confirmLabel="Leave"
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        if (navigation.isFocused()) navigation.dispatch(blockedAction);
      }}
    />
  );
}
