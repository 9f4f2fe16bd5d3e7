import type { Progress } from "@tenace/learning-engine";
import { useNavigation } from "expo-router";
import { createContext, useCallback, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";
import { useRequiredContext } from "@/services/useRequiredContext";

export const ProgressContext = createContext<StoreApi<Progress> | null>(null);

/** Returns the store without subscribing. Update it with the learning engine's functions. */
export function useProgressStore(): StoreApi<Progress> {
  return useRequiredContext(ProgressContext, "ProgressContext");
}

/** Subscribes a screen to progress. A covered screen ignores changes until it has focus again. */
export function useProgress(): Progress {
  const store = useProgressStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation.addListener("focus", onChange);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}
