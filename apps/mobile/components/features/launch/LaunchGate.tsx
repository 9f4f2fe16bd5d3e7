import { hideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { subscribeToAppState } from "@/services/appState";
import { useColors } from "@/theme/AppThemeProvider";
import { useAppFonts } from "@/theme/useAppFonts";
import { SaveFailureBanner } from "./SaveFailureBanner";
import { StorageFailureScreen } from "./StorageFailureScreen";
import { type NamedStore, useFirstStore } from "./useFirstStore";

/** Loads the fonts and `stores` behind the splash screen. Renders `children` once every store is ready. */
export function LaunchGate({
  stores,
  children,
}: {
  stores: readonly NamedStore[];
  children: ReactNode;
}): ReactNode {
  const backgroundColor = useColors().page;
  const areFontsSettled = useAppFonts();
  const loadingStore = useFirstStore(stores, ({ loadState }) => loadState === "loading");
  const unreadyStore = useFirstStore(stores, ({ loadState }) => loadState !== "ready");
  const isSettled = areFontsSettled && !loadingStore;

  useEffect(() => {
    for (const { store } of stores) void store.loadDocument();
  }, [stores]);
  useEffect(() => {
    // The retry timer does not run in the background, where the system may terminate the app.
    return subscribeToAppState("background", () => {
      for (const { store } of stores) void store.retryWrite();
    });
  }, [stores]);
  useEffect(() => {
    if (isSettled) void hideAsync();
  }, [isSettled]);

  return (
    <View style={[styles.root, { backgroundColor }]}>
      <SaveFailureBanner stores={stores} />
      {isSettled && (unreadyStore ? <StorageFailureScreen {...unreadyStore} /> : children)}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
