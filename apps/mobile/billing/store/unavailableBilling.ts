import { type Billing, BillingError } from "@/billing/billing";

function rejectAsUnreachable(): Promise<never> {
  const cause = new Error("Native module StoreBilling is not linked into this build");
  return Promise.reject(new BillingError("StoreUnreachable", { cause }));
}

/** Keeps the free content usable in a client without the native module, such as Expo Go. */
export const unavailableBilling: Billing = {
  getProducts: rejectAsUnreachable,
  purchase: rejectAsUnreachable,
  restore: rejectAsUnreachable,
  getEntitlement: rejectAsUnreachable,
  openManagement: rejectAsUnreachable,
  subscribeToEntitlement: () => () => {},
};
