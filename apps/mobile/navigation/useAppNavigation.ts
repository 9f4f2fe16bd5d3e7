import { router, useNavigation } from "expo-router";
import { useMemo } from "react";
import { isEntitled, resolveGatedPath } from "@/billing/gate";
import { useEntitlementStore } from "@/billing/useEntitlement";
import { useServices } from "@/services/services";

export interface AppNavigation {
  openPath(path: string): void;
  replacePath(path: string): void;
  /** Goes back to `path`, or replaces this screen with it when it is not in the history. */
  returnToPath(path: string): void;
  /** Goes back, or to Home when a deep link left no history. */
  goBack(): void;
}

/**
 * Navigation that sends a locked path to the Paywall. Calls from a screen that has lost focus are
 * ignored, so a double tap navigates once.
 */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  const entitlementStore = useEntitlementStore();
  const { clock } = useServices();

  return useMemo(() => {
    function createCommand(method: "navigate" | "replace" | "dismissTo"): (path: string) => void {
      return (path) => {
        const hasPlus = isEntitled(entitlementStore.getState(), clock.getNow());
        if (navigation.isFocused()) router[method](resolveGatedPath(path, hasPlus));
      };
    }
    return {
      openPath: createCommand("navigate"),
      replacePath: createCommand("replace"),
      returnToPath: createCommand("dismissTo"),
      goBack() {
        if (!navigation.isFocused()) return;
        if (navigation.canGoBack()) navigation.goBack();
        else router.replace("/");
      },
    };
  }, [navigation, entitlementStore, clock]);
}
