import { createPurchaseQuery } from "./createPurchaseQuery";
import { QUERY_TIMEOUT_MS } from "./reachability";
import { createPurchase, createStoreError } from "./test/fixtures";
import { createPendingPromise, resolveAfter } from "./test/promises";
import { createScriptedBilling } from "./test/scriptedBilling";

jest.useFakeTimers();

const unacknowledgedPurchase = createPurchase("yearly", { isAcknowledged: false });

test("acknowledges an unacknowledged purchase", async () => {
  const { store } = createScriptedBilling({ purchases: [unacknowledgedPurchase] });
  await createPurchaseQuery(store)();
  expect(store.purchases).toMatchObject([{ isAcknowledged: true }]);
});

test.each([
  ["acknowledged", createPurchase("yearly")],
  ["pending", createPurchase("lifetime", { state: "pending", isAcknowledged: false })],
])("does not acknowledge a purchase that is %s", async (_description, purchase) => {
  const { store } = createScriptedBilling({ purchases: [purchase] });
  const acknowledgePurchase = jest.spyOn(store, "acknowledgePurchase");
  await createPurchaseQuery(store)();
  expect(acknowledgePurchase).not.toHaveBeenCalled();
});

test("retries a failed acknowledgement on the next query", async () => {
  const { store } = createScriptedBilling({ purchases: [unacknowledgedPurchase] });
  jest.spyOn(store, "acknowledgePurchase").mockRejectedValueOnce(createStoreError("ERROR"));
  const queryPurchases = createPurchaseQuery(store);
  await queryPurchases();
  await queryPurchases();
  expect(store.purchases).toMatchObject([{ isAcknowledged: true }]);
});

test("does not wait for the acknowledgement", async () => {
  const { store } = createScriptedBilling({ purchases: [unacknowledgedPurchase] });
  store.acknowledgePurchase = createPendingPromise;
  await expect(createPurchaseQuery(store)()).resolves.toEqual([unacknowledgedPurchase]);
});

test("resolves concurrent queries in call order", async () => {
  const { store } = createScriptedBilling();
  jest.spyOn(store, "getPurchases").mockReturnValueOnce(resolveAfter(1000, []));
  const queryPurchases = createPurchaseQuery(store);
  const resolutionOrder: string[] = [];
  queryPurchases().then(() => resolutionOrder.push("slow"));
  queryPurchases().then(() => resolutionOrder.push("fast"));
  await jest.advanceTimersByTimeAsync(1000);
  expect(resolutionOrder).toEqual(["slow", "fast"]);
});

test("times out a query so that the next one runs", async () => {
  const { store } = createScriptedBilling();
  jest.spyOn(store, "getPurchases").mockImplementationOnce(createPendingPromise);
  const queryPurchases = createPurchaseQuery(store);
  const results = Promise.allSettled([queryPurchases(), queryPurchases()]);
  await jest.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS);
  expect(await results).toMatchObject([{ reason: { code: "StoreUnreachable" } }, { value: [] }]);
});
