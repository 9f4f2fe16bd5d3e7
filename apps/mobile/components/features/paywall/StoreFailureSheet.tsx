import type { ReactNode } from "react";
import type { StoreOutcome } from "@/billing/useStoreActions";
import { AppButton } from "@/components/ui/AppButton";
import { AppText } from "@/components/ui/AppText";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { STORE_NOTICES } from "./storeNotices";

const TITLES: Partial<Record<StoreOutcome, string>> = {
  NothingToRestore: "Nothing to restore",
  Declined: "That did not go through",
  StoreUnreachable: "Check your connection",
};

/** Explains an `outcome` that needs the learner's attention. Shows nothing for any other. */
export function StoreFailureSheet({
  outcome,
  onClose,
}: {
  outcome: StoreOutcome | null;
  onClose: () => void;
}): ReactNode {
  const title = outcome && TITLES[outcome];
  if (!title) return null;
  return (
    <ModalSheet title={title} footer={<AppButton label="OK" onPress={onClose} />} onClose={onClose}>
      <AppText>{STORE_NOTICES[outcome].message}</AppText>
    </ModalSheet>
  );
}
