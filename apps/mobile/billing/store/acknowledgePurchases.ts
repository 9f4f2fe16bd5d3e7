import type { StoreBillingModule, StorePurchase } from "@/modules/store-billing";

/**
 * Play refunds a purchase that is not acknowledged within three days, and StoreKit redelivers a
 * transaction until it is finished. Never rejects: the next purchase query retries a failure.
 */
export async function acknowledgePurchases(
  store: StoreBillingModule,
  purchases: readonly StorePurchase[],
): Promise<void> {
  const unacknowledgedPurchases = purchases.filter(
    ({ isAcknowledged, state }) => !isAcknowledged && state !== "pending",
  );
  await Promise.allSettled(
    unacknowledgedPurchases.map(({ token }) => store.acknowledgePurchase(token)),
  );
}
