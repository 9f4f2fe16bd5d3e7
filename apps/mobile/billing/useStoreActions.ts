import { useMutation, useMutationState, useQueryClient } from "@tanstack/react-query";
import { useServices } from "@/services/services";
import { BillingError, type BillingErrorCode, type ProductId } from "./billing";
import { useEntitlementStore } from "./useEntitlement";

type StoreAction =
  | { readonly kind: "purchase"; readonly productId: ProductId }
  | { readonly kind: "restore" }
  | { readonly kind: "manage" };

export type StoreOutcome = BillingErrorCode | "Purchased" | "Restored" | "NothingToRestore";

export interface StoreActions {
  /** Does nothing while another store action is in progress. */
  readonly runAction: (action: StoreAction) => void;
  readonly pendingKind: StoreAction["kind"] | null;
  readonly latestKind: StoreAction["kind"] | null;
  /** The result of the latest action. */
  readonly outcome: StoreOutcome | null;
  readonly clearOutcome: () => void;
}

function getErrorOutcome(error: Error): StoreOutcome {
  return error instanceof BillingError ? error.code : "StoreUnreachable";
}

/** Purchase, restore and management. A failed action leaves the cached entitlement unchanged. */
export function useStoreActions(): StoreActions {
  const { billing } = useServices();
  const entitlementStore = useEntitlementStore();
  const queryClient = useQueryClient();

  async function performAction(action: StoreAction): Promise<StoreOutcome | null> {
    if (action.kind === "manage") {
      await billing.openManagement();
      return null;
    }
    const entitlement = await (action.kind === "purchase"
      ? billing.purchase(action.productId)
      : billing.restore());
    entitlementStore.setState(entitlement);
    if (action.kind === "purchase") return entitlement.active ? "Purchased" : "Declined";
    return entitlement.active ? "Restored" : "NothingToRestore";
  }

  const mutation = useMutation({ mutationFn: performAction });
  // An action stays in progress after the screen that started it has closed.
  const [pendingKind = null] = useMutationState({
    filters: { status: "pending" },
    select: ({ state }) => (state.variables as StoreAction).kind,
  });
  return {
    runAction(action) {
      if (queryClient.isMutating() === 0) mutation.mutate(action);
    },
    pendingKind,
    latestKind: mutation.variables?.kind ?? null,
    outcome: mutation.error ? getErrorOutcome(mutation.error) : (mutation.data ?? null),
    clearOutcome: mutation.reset,
  };
}
