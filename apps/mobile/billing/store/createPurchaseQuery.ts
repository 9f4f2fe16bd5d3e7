import type { StoreBillingModule, StorePurchase } from "@/modules/store-billing";
import { acknowledgePurchases } from "./acknowledgePurchases";
import { applyQueryTimeout, assertOnline } from "./reachability";

/** Lists the account's purchases and acknowledges new ones in the background. Rejects offline. */
export type PurchaseQuery = () => Promise<readonly StorePurchase[]>;

/**
 * Queries run in sequence. Otherwise a slow refresh that began before a purchase could resolve
 * after it, and replace the new entitlement with an inactive one.
 */
export function createPurchaseQuery(store: StoreBillingModule): PurchaseQuery {
  let previousQuery: Promise<unknown> = Promise.resolve();

  async function runQuery(): Promise<readonly StorePurchase[]> {
    await assertOnline(store);
    const purchases = await applyQueryTimeout(store.getPurchases());
    void acknowledgePurchases(store, purchases);
    return purchases;
  }

  return () => {
    const query = previousQuery.then(runQuery, runQuery);
    previousQuery = query;
    return query;
  };
}
