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

/** The router runs a command on the next render, so its screen keeps focus until then. */
const screensWithQueuedCommand = new WeakSet<object>();

/**
 * Navigation that sends a locked path to the Paywall. Calls from a screen that has lost focus are
 * ignored, so a double tap navigates once.
 */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  const entitlementStore = useEntitlementStore();
  const { clock } = useServices();

  return useMemo(() => {
    function getGatedPath(path: string): string {
      return resolveGatedPath(path, isEntitled(entitlementStore.getState(), clock.getNow()));
    }
    function queueCommand(method: "navigate" | "replace" | "dismissTo", path: string): void {
      if (!navigation.isFocused() || screensWithQueuedCommand.has(navigation)) return;
      screensWithQueuedCommand.add(navigation);
      setTimeout(() => screensWithQueuedCommand.delete(navigation), 0);
      router[method](path);
    }
    return {
      openPath: (path) => queueCommand("navigate", getGatedPath(path)),
      replacePath: (path) => queueCommand("replace", getGatedPath(path)),
      // The Paywall is never in the history, so the route's own `PlusGate` handles a lapse.
      returnToPath: (path) => queueCommand("dismissTo", path),
      goBack() {
        if (!navigation.isFocused()) return;
        if (navigation.canGoBack()) navigation.goBack();
        else router.replace("/");
      },
    };
  }, [navigation, entitlementStore, clock]);
}
