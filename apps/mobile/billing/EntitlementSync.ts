import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { subscribeToAppState } from "@/services/appState";
import { useServices } from "@/services/services";
import { useEntitlementStore } from "./useEntitlement";

/**
 * Refreshes the cached entitlement at launch, on foreground and on store events. A failed refresh
 * changes nothing. Render it only after the cache has loaded.
 */
export function EntitlementSync(): null {
  const { billing } = useServices();
  const store = useEntitlementStore();
  const { refetch } = useQuery({
    queryKey: ["entitlement"],
    async queryFn() {
      const cachedEntitlement = store.getState();
      const entitlement = await billing.getEntitlement();
      // A purchase that settled during this call is newer than its result.
      if (store.getState() === cachedEntitlement) store.setState(entitlement);
      return entitlement;
    },
  });

  useEffect(() => subscribeToAppState("active", () => void refetch()), [refetch]);
  useEffect(
    () => billing.subscribeToEntitlement((entitlement) => store.setState(entitlement)),
    [billing, store],
  );
  return null;
}
