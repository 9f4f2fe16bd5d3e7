import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { MessageScreen } from "@/components/layout/Message";
import { AppButton } from "@/components/ui/AppButton";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { useServices } from "@/services/services";
import type { LoadFailure } from "@/storage/persistedStore";
import type { NamedStore } from "./useFirstStore";

function describeFailure(failure: LoadFailure, name: string): { title: string; detail: string } {
  switch (failure) {
    case "readFailed":
      return {
        title: `We could not read your ${name}`,
        detail:
          "Nothing has been changed. Try again, and restart your device if it keeps happening.",
      };
    case "damaged":
      return {
        title: `We could not open your ${name}`,
        detail:
          "The saved copy looks damaged. You can start fresh, and Tenace will keep that copy on this device.",
      };
    case "archiveFailed":
      return {
        title: "We could not start fresh",
        detail: `The saved copy of your ${name} is still on this device, which may be full. Free up some space, then choose Start fresh again.`,
      };
    case "newerFormat":
      return {
        title: "Please update Tenace",
        detail: `A newer version of Tenace saved your ${name}. Get the update from your app store to carry on where you left off.`,
      };
  }
}

export function StorageFailureScreen({ name, store }: NamedStore): ReactNode {
  const { clock } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const failure = useStore(store.status, (status) => status.loadState);
  if (failure === "loading" || failure === "ready") return null;
  return (
    <MessageScreen icon="save-outline" tint="orange" {...describeFailure(failure, name)}>
      <AppButton label="Try again" onPress={store.loadDocument} />
      {failure !== "readFailed" && (
        <AppButton label="Start fresh" emphasis="secondary" onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmationSheet
          title="Start fresh?"
          message={`Tenace will open without your ${name}. The copy that it could not open stays on this device.`}
          cancelLabel="Cancel"
          confirmLabel="Yes, start fresh"
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => store.archiveDocument(clock.getNow())}
        />
      )}
    </MessageScreen>
  );
}
