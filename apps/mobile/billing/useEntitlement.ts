import { createContext, useSyncExternalStore } from "react";
import { type StoreApi, useStore } from "zustand";
import { useServices } from "@/services/services";
import { useRequiredContext } from "@/services/useRequiredContext";
import type { Entitlement } from "./billing";
import { isEntitled } from "./gate";

export const EntitlementContext = createContext<StoreApi<Entitlement> | null>(null);

export function useEntitlementStore(): StoreApi<Entitlement> {
  return useRequiredContext(EntitlementContext, "EntitlementContext");
}

export function useEntitlement(): Entitlement {
  return useStore(useEntitlementStore());
}

export function useHasPlus(): boolean {
  const { clock } = useServices();
  const entitlement = useEntitlement();
  return useSyncExternalStore(clock.subscribeToDayChange, () =>
    isEntitled(entitlement, clock.getNow()),
  );
}
