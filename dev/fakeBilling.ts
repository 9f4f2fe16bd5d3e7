import {
  type Billing,
  BillingError,
  type Entitlement,
  PRODUCT_IDS,
  type ProductId,
} from "@/billing/billing";

export const FAKE_STORE_BEHAVIORS = [
  "succeed",
  "cancel",
  "slow",
  "unreachable",
  "decline",
  "pending",
] as const;
/** `slow` and `unreachable` affect every call; `cancel`, `decline` and `pending` only `purchase`. */
export type FakeStoreBehavior = (typeof FAKE_STORE_BEHAVIORS)[number];

export const SLOW_DELAY_MS = 3000;

const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_DAYS = 7;
const PERIOD_DAYS = { monthly: 30, yearly: 365 } as const;
const DISPLAY_PRICES: Record<ProductId, string> = {
  monthly: "$3.99",
  yearly: "$24.99",
  lifetime: "$59.99",
};

export interface FakeBilling extends Billing {
  getBehavior(): FakeStoreBehavior;
  setBehavior(behavior: FakeStoreBehavior): void;
  /** Sets a paid plan with no trial, or none for null. Does not notify listeners. */
  setOwnedProduct(productId: ProductId | null): void;
  /** Emits the current entitlement. */
  notifyListeners(): void;
  setTrialEligibility(isEligible: boolean): void;
  /** Grants the pending purchase and emits the entitlement. Does nothing if none is pending. */
  approvePendingPurchase(): void;
}

interface Ownership {
  readonly productId: ProductId;
  /** The end of the trial, or null if the plan started without one. */
  readonly trialEndsAtMs: number | null;
  readonly purchasedAtMs: number;
}

/** An in-memory store. A subscription renews until `setOwnedProduct(null)` ends it. */
export function createFakeBilling(getNow: () => Date): FakeBilling {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let behavior: FakeStoreBehavior = "succeed";
  let ownership: Ownership | null = null;
  let pendingProductId: ProductId | null = null;
  let isTrialEligible = true;

  async function simulateRequest(): Promise<void> {
    if (behavior === "unreachable") throw new BillingError("StoreUnreachable");
    if (behavior === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  }

  function grantProduct(productId: ProductId): void {
    pendingProductId = null;
    if (ownership?.productId === "lifetime") return;
    const purchasedAtMs = getNow().getTime();
    const startsTrial = isTrialEligible && productId !== "lifetime";
    const trialEndsAtMs = startsTrial ? purchasedAtMs + TRIAL_DAYS * DAY_MS : null;
    ownership = { productId, purchasedAtMs, trialEndsAtMs };
    if (startsTrial) isTrialEligible = false;
  }

  async function getEntitlement(): Promise<Entitlement> {
    await simulateRequest();
    return createEntitlement(ownership, getNow());
  }

  function notifyListeners(): void {
    const entitlement = createEntitlement(ownership, getNow());
    for (const listener of listeners) listener(entitlement);
  }

  return {
    async getProducts() {
      await simulateRequest();
      return PRODUCT_IDS.map((id) => ({
        id,
        displayPrice: DISPLAY_PRICES[id],
        isTrialEligible: isTrialEligible && id !== "lifetime",
      }));
    },
    async purchase(productId) {
      await simulateRequest();
      if (behavior === "cancel") throw new BillingError("Cancelled");
      if (behavior === "decline") throw new BillingError("Declined");
      if (behavior === "pending") {
        pendingProductId = productId;
        throw new BillingError("Pending");
      }
      grantProduct(productId);
      return createEntitlement(ownership, getNow());
    },
    restore: getEntitlement,
    getEntitlement,
    openManagement: simulateRequest,
    subscribeToEntitlement(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    getBehavior: () => behavior,
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    setOwnedProduct(productId) {
      const purchasedAtMs = getNow().getTime();
      ownership = productId === null ? null : { productId, purchasedAtMs, trialEndsAtMs: null };
    },
    notifyListeners,
    setTrialEligibility(isEligible) {
      isTrialEligible = isEligible;
    },
    approvePendingPurchase() {
      if (pendingProductId === null) return;
      grantProduct(pendingProductId);
      notifyListeners();
    },
  };
}

function createEntitlement(ownership: Ownership | null, now: Date): Entitlement {
  const checkedAt = now.toISOString();
  if (ownership === null) {
    return { active: false, product: null, inTrial: false, expiresAt: null, checkedAt };
  }
  return {
    active: true,
    product: ownership.productId,
    inTrial: ownership.trialEndsAtMs !== null && now.getTime() < ownership.trialEndsAtMs,
    expiresAt: getRenewalDate(ownership, now)?.toISOString() ?? null,
    checkedAt,
  };
}

function getRenewalDate(ownership: Ownership, now: Date): Date | null {
  if (ownership.productId === "lifetime") return null;
  const periodMs = PERIOD_DAYS[ownership.productId] * DAY_MS;
  const firstChargeAtMs = ownership.trialEndsAtMs ?? ownership.purchasedAtMs;
  const chargeCount = Math.floor((now.getTime() - firstChargeAtMs) / periodMs) + 1;
  return new Date(firstChargeAtMs + chargeCount * periodMs);
}
