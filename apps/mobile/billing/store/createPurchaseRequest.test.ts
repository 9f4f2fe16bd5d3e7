import { SKUS } from "./catalog";
import { createPurchaseRequest } from "./createPurchaseRequest";
import { createOffer, createPurchase } from "./test/fixtures";

test.each([
  ["monthly", "subscription"],
  ["yearly", "subscription"],
  ["lifetime", "oneTime"],
] as const)("requests %s as product type %s", (productId, productType) => {
  const request = createPurchaseRequest(productId, createOffer(productId), []);
  expect(request).toMatchObject({ sku: SKUS[productId], productType });
});

test.each([
  ["yearly", "purchased", "monthly"],
  ["monthly", "purchased", "yearly"],
  ["yearly", "suspended", "monthly"],
] as const)("%s replaces a %s %s plan", (productId, state, existingProductId) => {
  const existingPurchase = createPurchase(existingProductId, { state, token: "old-token" });
  const request = createPurchaseRequest(productId, createOffer(productId), [existingPurchase]);
  expect(request.replacedPurchase).toEqual({ sku: SKUS[existingProductId], token: "old-token" });
});

test.each([
  ["lifetime", "purchased", "monthly"],
  ["monthly", "purchased", "lifetime"],
  ["monthly", "purchased", "monthly"],
  ["yearly", "inactive", "monthly"],
] as const)("%s does not replace the %s %s plan", (productId, state, existingProductId) => {
  const existingPurchase = createPurchase(existingProductId, { state });
  const request = createPurchaseRequest(productId, createOffer(productId), [existingPurchase]);
  expect(request.replacedPurchase).toBeNull();
});
