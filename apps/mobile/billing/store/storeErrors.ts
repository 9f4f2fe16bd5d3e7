import { BillingError, type BillingErrorCode } from "@/billing/billing";
import type { StoreErrorCode } from "@/modules/store-billing";

const UNREACHABLE_CODES: readonly StoreErrorCode[] = [
  "ERROR",
  "NETWORK_ERROR",
  "SERVICE_DISCONNECTED",
  "SERVICE_UNAVAILABLE",
];

export function hasStoreErrorCode(error: unknown, code: StoreErrorCode): boolean {
  return typeof error === "object" && error !== null && "code" in error && error.code === code;
}

/** `fallbackCode` covers every `error` that is neither a cancellation nor a connection failure. */
export function mapStoreError(error: unknown, fallbackCode: BillingErrorCode): BillingError {
  if (error instanceof BillingError) return error;
  if (hasStoreErrorCode(error, "USER_CANCELED")) {
    return new BillingError("Cancelled", { cause: error });
  }
  const isUnreachable = UNREACHABLE_CODES.some((code) => hasStoreErrorCode(error, code));
  return new BillingError(isUnreachable ? "StoreUnreachable" : fallbackCode, { cause: error });
}
