import { BillingError } from "@/billing/billing";
import type { StoreBillingModule } from "@/modules/store-billing";

export const QUERY_TIMEOUT_MS = 30_000;

/** Offline, both stores answer from a cache that may be empty, and report no error. */
export async function assertOnline(store: StoreBillingModule): Promise<void> {
  if (!(await store.isOnline())) throw new BillingError("StoreUnreachable");
}

/** Rejects with `StoreUnreachable` after `QUERY_TIMEOUT_MS`. Not for calls that await the user. */
export function applyQueryTimeout<Value>(query: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError("StoreUnreachable")), QUERY_TIMEOUT_MS);
    query.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
