import { PRODUCT_IDS } from "@/billing/billing";
import { SKUS } from "./catalog";
import { CALLBACK_TIMEOUT_MS } from "./showPurchaseSheet";
import { createEntitlement, createOffer, createPurchase, createStoreError } from "./test/fixtures";
import { createPendingPromise, resolveAfter } from "./test/promises";
import { createScriptedBilling } from "./test/scriptedBilling";

jest.useFakeTimers();

describe("a completed purchase", () => {
  test.each(PRODUCT_IDS)("grants %s", async (productId) => {
    const { billing } = createScriptedBilling();
    await expect(billing.purchase(productId)).resolves.toEqual(createEntitlement(productId));
  });

  test("requests the trial offer", async () => {
    const trial = { offerId: "trial", offerToken: "trial-token", freeTrialPeriod: "P1W" };
    const offers = [createOffer("yearly"), createOffer("yearly", trial)];
    const { billing, store } = createScriptedBilling({ offers });
    const purchase = jest.spyOn(store, "purchase");
    await billing.purchase("yearly");
    expect(purchase).toHaveBeenCalledWith(expect.objectContaining({ offerToken: "trial-token" }));
  });

  test("replaces the current subscription", async () => {
    const { billing, store } = createScriptedBilling({ purchases: [createPurchase("monthly")] });
    const purchase = jest.spyOn(store, "purchase");
    await billing.purchase("yearly");
    const replacedPurchase = { sku: SKUS.monthly, token: "monthly-token" };
    expect(purchase).toHaveBeenCalledWith(expect.objectContaining({ replacedPurchase }));
  });

  test("keeps the current plan when the store defers the change to the renewal", async () => {
    const purchases = [createPurchase("yearly")];
    const { billing, store } = createScriptedBilling({ purchases });
    store.purchase = async () => ({ isPending: false, purchases });
    await expect(billing.purchase("monthly")).resolves.toEqual(createEntitlement("yearly"));
  });

  test("is acknowledged before the store lists it", async () => {
    const { billing, store } = createScriptedBilling();
    store.getPurchases = async () => [];
    await billing.purchase("lifetime");
    expect(store.purchases).toMatchObject([{ isAcknowledged: true }]);
  });

  test("is granted when the following query fails", async () => {
    const { billing, store } = createScriptedBilling();
    jest
      .spyOn(store, "getPurchases")
      .mockResolvedValueOnce([])
      .mockRejectedValueOnce(createStoreError("NETWORK_ERROR"));
    await expect(billing.purchase("yearly")).resolves.toEqual(createEntitlement("yearly"));
  });

  test("is granted when its acknowledgement fails", async () => {
    const { billing, store } = createScriptedBilling();
    jest.spyOn(store, "acknowledgePurchase").mockRejectedValue(createStoreError("ERROR"));
    await expect(billing.purchase("yearly")).resolves.toEqual(createEntitlement("yearly"));
  });
});

describe("an incomplete purchase", () => {
  test.each([
    ["USER_CANCELED", "Cancelled"],
    ["BILLING_UNAVAILABLE", "Declined"],
    ["NETWORK_ERROR", "StoreUnreachable"],
  ] as const)("rejects native code %s as %s", async (storeCode, code) => {
    const { billing, store } = createScriptedBilling();
    jest.spyOn(store, "purchase").mockRejectedValue(createStoreError(storeCode));
    await expect(billing.purchase("yearly")).rejects.toMatchObject({ code });
  });

  test("is Declined when the product has no offer", async () => {
    const { billing } = createScriptedBilling({ offers: [] });
    await expect(billing.purchase("yearly")).rejects.toMatchObject({ code: "Declined" });
  });

  test("is Pending while it awaits approval, even with another active plan", async () => {
    const { billing, store } = createScriptedBilling({ purchases: [createPurchase("monthly")] });
    store.purchase = async () => ({ isPending: true, purchases: [] });
    await expect(billing.purchase("lifetime")).rejects.toMatchObject({ code: "Pending" });
  });

  test("is Pending when the store reports success without a purchase", async () => {
    const { billing, store } = createScriptedBilling();
    store.purchase = async () => ({ isPending: false, purchases: [] });
    await expect(billing.purchase("yearly")).rejects.toMatchObject({ code: "Pending" });
  });
});

describe("a product that is already owned", () => {
  test("is granted", async () => {
    const { billing, store } = createScriptedBilling({ purchases: [createPurchase("lifetime")] });
    jest.spyOn(store, "purchase").mockRejectedValue(createStoreError("ITEM_ALREADY_OWNED"));
    await expect(billing.purchase("lifetime")).resolves.toEqual(createEntitlement("lifetime"));
  });

  test.each([
    ["pending", "Pending"],
    ["suspended", "Declined"],
  ] as const)("in state %s rejects as %s", async (state, code) => {
    const purchases = [createPurchase("yearly", { state })];
    const { billing, store } = createScriptedBilling({ purchases });
    jest.spyOn(store, "purchase").mockRejectedValue(createStoreError("ITEM_ALREADY_OWNED"));
    await expect(billing.purchase("yearly")).rejects.toMatchObject({ code });
  });
});

describe("the purchase callback", () => {
  const yearlyResult = { isPending: false, purchases: [createPurchase("yearly")] };

  test.each([
    ["granted", [createPurchase("yearly")], { value: createEntitlement("yearly") }],
    ["Pending", [createPurchase("yearly", { state: "pending" })], { reason: { code: "Pending" } }],
    ["Cancelled", [createPurchase("monthly")], { reason: { code: "Cancelled" } }],
  ])("when lost, a query settles the purchase as %s", async (_outcome, purchases, expected) => {
    const { billing, store } = createScriptedBilling();
    store.purchase = () => {
      store.purchases = purchases;
      store.emitEvent("onPurchaseSheetClosed");
      return createPendingPromise();
    };
    const results = Promise.allSettled([billing.purchase("yearly")]);
    await jest.advanceTimersByTimeAsync(CALLBACK_TIMEOUT_MS);
    expect(await results).toMatchObject([expected]);
  });

  test("is accepted shortly after the sheet closes", async () => {
    const { billing, store } = createScriptedBilling();
    store.purchase = () => {
      store.emitEvent("onPurchaseSheetClosed");
      return resolveAfter(CALLBACK_TIMEOUT_MS - 1, yearlyResult);
    };
    const entitlement = billing.purchase("yearly");
    await jest.runAllTimersAsync();
    await expect(entitlement).resolves.toEqual(createEntitlement("yearly"));
  });

  test("has no timeout while the sheet is open", async () => {
    const { billing, store } = createScriptedBilling();
    const oneHourMs = 3_600_000;
    store.purchase = () => resolveAfter(oneHourMs, yearlyResult);
    const entitlement = billing.purchase("yearly");
    await jest.runAllTimersAsync();
    await expect(entitlement).resolves.toEqual(createEntitlement("yearly"));
  });

  test("removes its listener after the purchase settles", async () => {
    const { billing, store } = createScriptedBilling();
    await billing.purchase("yearly");
    expect(store.getListenerCount()).toBe(0);
  });
});
