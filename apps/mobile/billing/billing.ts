export const PRODUCT_IDS = ["monthly", "yearly", "lifetime"] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  readonly id: ProductId;
  /** The recurring or one-time price, formatted by the store. */
  readonly displayPrice: string;
  /** Whether the store offers this account the 7-day free trial. */
  readonly isTrialEligible: boolean;
}

/** `expiresAt` and `checkedAt` are ISO 8601 timestamps. */
export interface Entitlement {
  readonly active: boolean;
  readonly product: ProductId | null;
  readonly inTrial: boolean;
  readonly expiresAt: string | null;
  readonly checkedAt: string;
}

export type BillingErrorCode = "StoreUnreachable" | "Declined" | "Cancelled" | "Pending";

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, options?: ErrorOptions) {
    super(`Billing call failed with code ${code}`, options);
    this.name = "BillingError";
    this.code = code;
  }
}

/** Every promise rejects with a `BillingError`. */
export interface Billing {
  getProducts(): Promise<readonly Product[]>;
  purchase(productId: ProductId): Promise<Entitlement>;
  /** Resolves with an inactive entitlement when the account owns nothing. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openManagement(): Promise<void>;
  /** Reports approvals, renewals and refunds. Returns the unsubscribe function. */
  subscribeToEntitlement(listener: (entitlement: Entitlement) => void): () => void;
}
