import { BillingError, type BillingErrorCode, type ProductId } from "@/billing/billing";
import type {
  StoreBillingModule,
  StorePurchase,
  StorePurchaseResult,
} from "@/modules/store-billing";
import { acknowledgePurchases } from "./acknowledgePurchases";
import { getProductType, SKUS, selectOffer } from "./catalog";
import type { PurchaseQuery } from "./createPurchaseQuery";
import { createPurchaseRequest } from "./createPurchaseRequest";
import { applyQueryTimeout } from "./reachability";
import { showPurchaseSheet } from "./showPurchaseSheet";
import { hasStoreErrorCode } from "./storeErrors";

/** Buys `productId` and resolves with the account's purchases, the new one included. */
export async function purchaseProduct(
  store: StoreBillingModule,
  queryPurchases: PurchaseQuery,
  productId: ProductId,
): Promise<readonly StorePurchase[]> {
  const sku = SKUS[productId];
  const existingPurchases = await queryPurchases();
  const offers = await applyQueryTimeout(store.getOffers([sku], getProductType(productId)));
  const offer = selectOffer(offers, productId);
  if (offer === null) throw new BillingError("Declined");
  const request = createPurchaseRequest(productId, offer, existingPurchases);

  let result: StorePurchaseResult | null;
  try {
    result = await showPurchaseSheet(store, request);
  } catch (error) {
    if (!hasStoreErrorCode(error, "ITEM_ALREADY_OWNED")) throw error;
    return requireOwnership(await queryPurchases(), sku, "Declined");
  }
  if (result === null) return requireOwnership(await queryPurchases(), sku, "Cancelled");
  if (result.isPending) throw new BillingError("Pending");

  void acknowledgePurchases(store, result.purchases);
  // The user has paid, so a query that fails or lags must not fail the purchase.
  const queriedPurchases = await queryPurchases().catch(() => []);
  return [...result.purchases, ...queriedPurchases];
}

/** Returns `purchases` if they grant `sku`. Otherwise throws `Pending` or `notOwnedCode`. */
function requireOwnership(
  purchases: readonly StorePurchase[],
  sku: string,
  notOwnedCode: BillingErrorCode,
): readonly StorePurchase[] {
  const states = purchases.filter((purchase) => purchase.sku === sku).map(({ state }) => state);
  if (states.includes("purchased")) return purchases;
  throw new BillingError(states.includes("pending") ? "Pending" : notOwnedCode);
}
