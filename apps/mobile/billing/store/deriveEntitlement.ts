import type { Entitlement, ProductId } from "@/billing/billing";
import type { StorePurchase } from "@/modules/store-billing";
import { SKUS } from "./catalog";

const PRODUCT_PRECEDENCE: readonly ProductId[] = ["lifetime", "yearly", "monthly"];

export interface EntitlementInput {
  readonly purchases: readonly StorePurchase[];
  /** Whether a lifetime purchase that is absent from `purchases` has been revoked. */
  readonly isOmissionRevocation: boolean;
  readonly cachedEntitlement: Entitlement | null;
  readonly now: Date;
}

/** Ignores expiry dates: a subscription in its billing grace period is active past its expiry. */
export function deriveEntitlement(input: EntitlementInput): Entitlement {
  const checkedAt = input.now.toISOString();
  if (shouldKeepCachedLifetime(input)) {
    return { active: true, product: "lifetime", inTrial: false, expiresAt: null, checkedAt };
  }

  const activePurchases = input.purchases.filter(({ state }) => state === "purchased");
  for (const product of PRODUCT_PRECEDENCE) {
    const purchase = activePurchases.find(({ sku }) => sku === SKUS[product]);
    if (purchase === undefined) continue;
    const { isTrial, expiresAtMs } = purchase;
    const expiresAt = expiresAtMs === null ? null : new Date(expiresAtMs).toISOString();
    return { active: true, product, inTrial: isTrial, expiresAt, checkedAt };
  }
  return { active: false, product: null, inTrial: false, expiresAt: null, checkedAt };
}

/** StoreKit can omit a valid non-consumable, so only a revocation clears a cached lifetime. */
function shouldKeepCachedLifetime(input: EntitlementInput): boolean {
  const { purchases, isOmissionRevocation, cachedEntitlement } = input;
  const isLifetimeCached = cachedEntitlement?.active && cachedEntitlement.product === "lifetime";
  if (!isLifetimeCached || isOmissionRevocation) return false;

  // A refunded purchase stays in the history after lifetime is bought again.
  const lifetimePurchases = purchases.filter(({ sku }) => sku === SKUS.lifetime);
  const isRevoked =
    lifetimePurchases.length > 0 && lifetimePurchases.every(({ state }) => state === "revoked");
  return !isRevoked;
}
