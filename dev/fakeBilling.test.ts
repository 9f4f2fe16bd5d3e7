import { type Billing, PRODUCT_IDS } from "@/billing/billing";
import { createFakeBilling, type FakeBilling, SLOW_DELAY_MS } from "./fakeBilling";

jest.useFakeTimers();

let now: Date;
let billing: FakeBilling;

beforeEach(() => {
  now = new Date("2027-03-01T12:00:00.000Z");
  billing = createFakeBilling(() => now);
});

describe("products", () => {
  test("lists three plans with a trial on the subscriptions", async () => {
    await expect(billing.getProducts()).resolves.toEqual([
      { id: "monthly", displayPrice: "$3.99", isTrialEligible: true },
      { id: "yearly", displayPrice: "$24.99", isTrialEligible: true },
      { id: "lifetime", displayPrice: "$59.99", isTrialEligible: false },
    ]);
  });

  test("offers no second trial", async () => {
    await billing.purchase("monthly");
    const products = await billing.getProducts();
    expect(products.filter(({ isTrialEligible }) => isTrialEligible)).toEqual([]);
  });
});

describe("purchase", () => {
  test.each(PRODUCT_IDS)("grants %s", async (product) => {
    await expect(billing.purchase(product)).resolves.toMatchObject({ active: true, product });
  });

  test("starts a 7-day trial", async () => {
    const expected = { inTrial: true, expiresAt: "2027-03-08T12:00:00.000Z" };
    await expect(billing.purchase("yearly")).resolves.toMatchObject(expected);
  });

  test("starts a paid period for an ineligible account", async () => {
    billing.setTrialEligibility(false);
    const expected = { inTrial: false, expiresAt: "2027-03-31T12:00:00.000Z" };
    await expect(billing.purchase("monthly")).resolves.toMatchObject(expected);
  });

  test("renews when the trial ends", async () => {
    await billing.purchase("monthly");
    now = new Date("2027-03-08T12:00:00.000Z");
    await expect(billing.getEntitlement()).resolves.toEqual({
      active: true,
      product: "monthly",
      inTrial: false,
      expiresAt: "2027-04-07T12:00:00.000Z",
      checkedAt: "2027-03-08T12:00:00.000Z",
    });
  });

  test("keeps lifetime when a subscription is bought", async () => {
    billing.setOwnedProduct("lifetime");
    const expected = { product: "lifetime", expiresAt: null };
    await expect(billing.purchase("monthly")).resolves.toMatchObject(expected);
  });

  test.each([
    ["cancel", "Cancelled"],
    ["decline", "Declined"],
    ["pending", "Pending"],
  ] as const)("with behavior %s rejects as %s and grants nothing", async (behavior, code) => {
    billing.setBehavior(behavior);
    await expect(billing.purchase("yearly")).rejects.toMatchObject({ code });
    await expect(billing.restore()).resolves.toMatchObject({ active: false });
  });
});

describe.each<[string, (billing: Billing) => Promise<unknown>]>([
  ["getProducts", (billing) => billing.getProducts()],
  ["purchase", (billing) => billing.purchase("yearly")],
  ["restore", (billing) => billing.restore()],
  ["getEntitlement", (billing) => billing.getEntitlement()],
  ["openManagement", (billing) => billing.openManagement()],
])("%s", (_methodName, callMethod) => {
  test("rejects with behavior unreachable", async () => {
    billing.setBehavior("unreachable");
    await expect(callMethod(billing)).rejects.toMatchObject({ code: "StoreUnreachable" });
  });

  test("resolves after SLOW_DELAY_MS with behavior slow", async () => {
    billing.setBehavior("slow");
    const onResolved = jest.fn();
    callMethod(billing).then(onResolved);
    await jest.advanceTimersByTimeAsync(SLOW_DELAY_MS - 1);
    expect(onResolved).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResolved).toHaveBeenCalled();
  });
});

describe("controls", () => {
  test("getBehavior returns the behavior that was set", () => {
    billing.setBehavior("decline");
    expect(billing.getBehavior()).toBe("decline");
  });

  test("setOwnedProduct(null) ends the plan", async () => {
    await billing.purchase("yearly");
    billing.setOwnedProduct(null);
    await expect(billing.getEntitlement()).resolves.toMatchObject({ active: false, product: null });
  });

  test("setOwnedProduct reaches listeners only through notifyListeners", () => {
    const listener = jest.fn();
    billing.subscribeToEntitlement(listener);
    billing.setOwnedProduct("yearly");
    expect(listener).not.toHaveBeenCalled();
    billing.notifyListeners();
    expect(listener.mock.calls).toMatchObject([[{ product: "yearly", inTrial: false }]]);
  });

  test("notifyListeners skips an unsubscribed listener", () => {
    const listener = jest.fn();
    const unsubscribe = billing.subscribeToEntitlement(listener);
    unsubscribe();
    billing.notifyListeners();
    expect(listener).not.toHaveBeenCalled();
  });

  test("approvePendingPurchase emits the pending plan once", async () => {
    const listener = jest.fn();
    billing.subscribeToEntitlement(listener);
    billing.setBehavior("pending");
    await Promise.allSettled([billing.purchase("lifetime")]);
    billing.approvePendingPurchase();
    billing.approvePendingPurchase();
    expect(listener.mock.calls).toMatchObject([[{ active: true, product: "lifetime" }]]);
  });
});
