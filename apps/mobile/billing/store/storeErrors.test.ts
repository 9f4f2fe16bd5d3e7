import { BillingError } from "@/billing/billing";
import { mapStoreError } from "./storeErrors";
import { createStoreError } from "./test/fixtures";

test.each([
  ["ERROR", "StoreUnreachable"],
  ["NETWORK_ERROR", "StoreUnreachable"],
  ["SERVICE_DISCONNECTED", "StoreUnreachable"],
  ["SERVICE_UNAVAILABLE", "StoreUnreachable"],
  ["USER_CANCELED", "Cancelled"],
  ["BILLING_UNAVAILABLE", "Declined"],
  ["ITEM_UNAVAILABLE", "Declined"],
  ["UNKNOWN", "Declined"],
] as const)("maps %s to %s", (storeCode, expectedCode) => {
  expect(mapStoreError(createStoreError(storeCode), "Declined").code).toBe(expectedCode);
});

test.each([new TypeError("No code"), "text", null])("maps %p to fallbackCode", (error) => {
  expect(mapStoreError(error, "StoreUnreachable").code).toBe("StoreUnreachable");
});

test("keeps the native error as the cause", () => {
  const error = createStoreError("UNKNOWN");
  expect(mapStoreError(error, "Declined").cause).toBe(error);
});

test("returns a BillingError unchanged", () => {
  const error = new BillingError("Pending");
  expect(mapStoreError(error, "Declined")).toBe(error);
});
