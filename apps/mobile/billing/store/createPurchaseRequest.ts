import type { ProductId } from "@/billing/billing";
import type { StoreOffer, StorePurchase, StorePurchaseRequest } from "@/modules/store-billing";
import { getProductType, SUBSCRIPTION_SKUS } from "./catalog";

/** A plan change names the subscription that it replaces; otherwise Play bills both. */
export function createPurchaseRequest(
  productId: ProductId,
  offer: StoreOffer,
  existingPurchases: readonly StorePurchase[],
): StorePurchaseRequest {
  const productType = getProductType(productId);
  const otherSubscription = existingPurchases.find(
    (purchase) => purchase.sku !== offer.sku && isRenewableSubscription(purchase),
  );
  const isPlanChange = productType === "subscription" && otherSubscription !== undefined;
  return {
    sku: offer.sku,
    productType,
    offerToken: offer.offerToken,
    replacedPurchase: isPlanChange
      ? { sku: otherSubscription.sku, token: otherSubscription.token }
      : null,
  };
}

/** A suspended subscription bills again when its pause or account hold ends. */
function isRenewableSubscription({ sku, state }: StorePurchase): boolean {
  return SUBSCRIPTION_SKUS.includes(sku) && (state === "purchased" || state === "suspended");
}
