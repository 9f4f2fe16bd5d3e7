import type { Entitlement, ProductId } from "@/billing/billing";
import type { StoreErrorCode, StoreOffer, StorePurchase } from "@/modules/store-billing";
import { SKUS } from "../catalog";

export const NOW = new Date("2027-03-01T12:00:00.000Z");

export function createOffer(productId: ProductId, overrides: Partial<StoreOffer> = {}): StoreOffer {
  return {
    sku: SKUS[productId],
    offerId: null,
    offerToken: null,
    displayPrice: "1,00 €",
    freeTrialPeriod: null,
    ...overrides,
  };
}

export function createPurchase(
  productId: ProductId,
  overrides: Partial<StorePurchase> = {},
): StorePurchase {
  return {
    token: `${productId}-token`,
    sku: SKUS[productId],
    state: "purchased",
    isAcknowledged: true,
    isTrial: false,
    expiresAtMs: null,
    ...overrides,
  };
}

export function createEntitlement(product: ProductId | null): Entitlement {
  const checkedAt = NOW.toISOString();
  return { active: product !== null, product, inTrial: false, expiresAt: null, checkedAt };
}

export function createStoreError(code: StoreErrorCode): Error {
  return Object.assign(new Error(`Native call failed with code ${code}`), { code });
}
