import { type Billing, PRODUCT_IDS } from "@/billing/billing";
import { SKUS } from "./catalog";
import { createStoreBilling } from "./createStoreBilling";
import { QUERY_TIMEOUT_MS } from "./reachability";
import { createEntitlement, createPurchase, createStoreError, NOW } from "./test/fixtures";
import { createPendingPromise } from "./test/promises";
import { createScriptedBilling } from "./test/scriptedBilling";

jest.useFakeTimers();

const UNREACHABLE_ERROR = { name: "BillingError", code: "StoreUnreachable" };

describe.each<[string, (billing: Billing) => Promise<unknown>]>([
  ["getProducts", (billing) => billing.getProducts()],
  ["purchase", (billing) => billing.purchase("yearly")],
  ["restore", (billing) => billing.restore()],
  ["getEntitlement", (billing) => billing.getEntitlement()],
])("%s without a store", (_methodName, callMethod) => {
  test("rejects as StoreUnreachable offline", async () => {
    const { billing } = createScriptedBilling({ isOnline: false });
    await expect(callMethod(billing)).rejects.toMatchObject(UNREACHABLE_ERROR);
  });

  test("rejects as StoreUnreachable when the native module is not linked", async () => {
    const billing = createStoreBilling({
      getNow: () => NOW,
      getCachedEntitlement: () => null,
    });
    await expect(callMethod(billing)).rejects.toMatchObject(UNREACHABLE_ERROR);
  });
});

describe("getProducts", () => {
  test("combines the subscriptions and the one-time product", async () => {
    const products = await createScriptedBilling().billing.getProducts();
    expect(products.map(({ id }) => id)).toEqual(PRODUCT_IDS);
  });

  test("rejects when the store has no products", async () => {
    const { billing } = createScriptedBilling({ offers: [] });
    await expect(billing.getProducts()).rejects.toMatchObject(UNREACHABLE_ERROR);
  });

  test("rejects when the query times out", async () => {
    const { billing, store } = createScriptedBilling();
    store.getOffers = createPendingPromise;
    const results = Promise.allSettled([billing.getProducts()]);
    await jest.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS);
    expect(await results).toMatchObject([{ reason: UNREACHABLE_ERROR }]);
  });
});

describe("getEntitlement", () => {
  test("keeps an omitted lifetime on a store that lists revocations", async () => {
    const options = { listsRevokedPurchases: true, cachedProduct: "lifetime" } as const;
    const { billing } = createScriptedBilling(options);
    await expect(billing.getEntitlement()).resolves.toEqual(createEntitlement("lifetime"));
  });

  test("clears an omitted lifetime on a store that omits refunds", async () => {
    const options = { listsRevokedPurchases: false, cachedProduct: "lifetime" } as const;
    const { billing } = createScriptedBilling(options);
    await expect(billing.getEntitlement()).resolves.toEqual(createEntitlement(null));
  });

  test("rejects a failed query as StoreUnreachable", async () => {
    const { billing, store } = createScriptedBilling();
    jest.spyOn(store, "getPurchases").mockRejectedValue(createStoreError("BILLING_UNAVAILABLE"));
    await expect(billing.getEntitlement()).rejects.toMatchObject(UNREACHABLE_ERROR);
  });

  test("does not prompt for credentials", async () => {
    const { billing, store } = createScriptedBilling();
    store.syncPurchases = jest.fn();
    await billing.getEntitlement();
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });
});

describe("restore", () => {
  test("grants a purchase that appears after syncPurchases", async () => {
    const { billing, store } = createScriptedBilling();
    store.syncPurchases = async () => {
      store.purchases = [createPurchase("lifetime")];
    };
    await expect(billing.restore()).resolves.toEqual(createEntitlement("lifetime"));
  });

  test("grants a purchase on a store without syncPurchases", async () => {
    const { billing } = createScriptedBilling({ purchases: [createPurchase("monthly")] });
    await expect(billing.restore()).resolves.toEqual(createEntitlement("monthly"));
  });

  test("is inactive when the account owns nothing", async () => {
    const { billing } = createScriptedBilling();
    await expect(billing.restore()).resolves.toEqual(createEntitlement(null));
  });

  test.each([
    [true, "Cancelled"],
    [false, "StoreUnreachable"],
  ])("with isOnline %s, rejects a cancelled sign-in as %s", async (isOnline, code) => {
    const { billing, store } = createScriptedBilling({ isOnline });
    store.syncPurchases = () => Promise.reject(createStoreError("USER_CANCELED"));
    await expect(billing.restore()).rejects.toMatchObject({ code });
  });
});

describe("openManagement", () => {
  test.each([
    ["yearly", SKUS.yearly],
    ["lifetime", null],
    [undefined, null],
  ] as const)("with cached product %s passes SKU %s", async (cachedProduct, expectedSku) => {
    const { billing, store } = createScriptedBilling({ cachedProduct });
    const openManagement = jest.spyOn(store, "openManagement");
    await billing.openManagement();
    expect(openManagement).toHaveBeenCalledWith(expectedSku);
  });

  test("rejects a native failure as StoreUnreachable", async () => {
    const { billing, store } = createScriptedBilling();
    jest.spyOn(store, "openManagement").mockRejectedValue(createStoreError("UNKNOWN"));
    await expect(billing.openManagement()).rejects.toMatchObject(UNREACHABLE_ERROR);
  });
});

describe("subscribeToEntitlement", () => {
  test.each([
    ["an approval", "purchased", "lifetime"],
    ["a refund", "revoked", null],
  ] as const)("reports %s", async (_description, state, expectedProduct) => {
    const { billing, store } = createScriptedBilling();
    const listener = jest.fn();
    billing.subscribeToEntitlement(listener);
    store.purchases = [createPurchase("lifetime", { state })];
    store.emitEvent("onPurchasesChanged");
    await jest.runAllTimersAsync();
    expect(listener.mock.calls).toEqual([[createEntitlement(expectedProduct)]]);
  });

  test("reports nothing when the query fails", async () => {
    const { billing, store } = createScriptedBilling({ isOnline: false });
    const listener = jest.fn();
    billing.subscribeToEntitlement(listener);
    store.emitEvent("onPurchasesChanged");
    await jest.runAllTimersAsync();
    expect(listener).not.toHaveBeenCalled();
  });

  test("reports nothing after unsubscribing during a query", async () => {
    const { billing, store } = createScriptedBilling();
    const listener = jest.fn();
    const unsubscribe = billing.subscribeToEntitlement(listener);
    store.emitEvent("onPurchasesChanged");
    unsubscribe();
    await jest.runAllTimersAsync();
    expect(listener).not.toHaveBeenCalled();
  });

  test("removes the native listener on unsubscribe", () => {
    const { billing, store } = createScriptedBilling();
    const unsubscribe = billing.subscribeToEntitlement(jest.fn());
    unsubscribe();
    expect(store.getListenerCount()).toBe(0);
  });
});
