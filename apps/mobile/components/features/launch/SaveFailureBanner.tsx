import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Notice } from "@/components/ui/Notice";
import { TextButton } from "@/components/ui/TextButton";
import { spacing } from "@/theme/tokens";
import { type NamedStore, useFirstStore } from "./useFirstStore";

/** Stays above the screens for as long as a write is failing. */
export function SaveFailureBanner({ stores }: { stores: readonly NamedStore[] }): ReactNode {
  const insets = useSafeAreaInsets();
  const failedStore = useFirstStore(stores, (status) => status.hasWriteFailed);
  if (!failedStore) return null;
  return (
    <View style={[styles.banner, { marginTop: insets.top }]}>
      <Notice
        icon="alert-circle"
        tint="red"
        message={`We could not save your ${failedStore.name}. Your device may be full.`}
      >
        <TextButton label="Retry" onPress={failedStore.store.retryWrite} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
