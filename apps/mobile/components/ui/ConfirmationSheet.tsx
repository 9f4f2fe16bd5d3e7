import type { ReactNode } from "react";
import { AppText } from "./AppText";
import { ButtonPair } from "./ButtonPair";
import { ModalSheet } from "./ModalSheet";

interface ConfirmationSheetProps {
  readonly title: string;
  readonly message: string;
  readonly cancelLabel: string;
  readonly confirmLabel: string;
  readonly onCancel: () => void;
  readonly onConfirm: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  cancelLabel,
  confirmLabel,
  onCancel,
  onConfirm,
}: ConfirmationSheetProps): ReactNode {
  const buttons = (
    <ButtonPair
      secondary={{ label: cancelLabel, onPress: onCancel }}
      primary={{ label: confirmLabel, onPress: onConfirm, emphasis: "destructive" }}
    />
  );
  return (
    <ModalSheet title={title} footer={buttons} onClose={onCancel}>
      <AppText>{message}</AppText>
    </ModalSheet>
  );
}
