import { type Entitlement, PRODUCT_IDS } from "@/billing/billing";
import { deriveEntitlement, type EntitlementInput } from "./deriveEntitlement";
import { createEntitlement, createPurchase, NOW } from "./test/fixtures";

function deriveWithDefaults(overrides: Partial<EntitlementInput>): Entitlement {
  return deriveEntitlement({
    purchases: [],
    isOmissionRevocation: false,
    cachedEntitlement: null,
    now: NOW,
    ...overrides,
  });
}

test("is inactive without purchases", () => {
  expect(deriveWithDefaults({ purchases: [] })).toEqual(createEntitlement(null));
});

test.each(PRODUCT_IDS)("grants a purchased %s plan", (productId) => {
  const purchases = [createPurchase(productId)];
  expect(deriveWithDefaults({ purchases })).toEqual(createEntitlement(productId));
});

test.each(["pending", "suspended", "revoked", "inactive"] as const)(
  "grants nothing in state %s",
  (state) => {
    const purchases = [createPurchase("yearly", { state })];
    expect(deriveWithDefaults({ purchases }).active).toBe(false);
  },
);

test("grants nothing for an unknown SKU", () => {
  const purchases = [createPurchase("yearly", { sku: "unknown_sku" })];
  expect(deriveWithDefaults({ purchases }).active).toBe(false);
});

test("reports a trial and its expiry", () => {
  const expiresAt = "2027-03-08T12:00:00.000Z";
  const purchases = [
    createPurchase("yearly", { isTrial: true, expiresAtMs: Date.parse(expiresAt) }),
  ];
  expect(deriveWithDefaults({ purchases })).toMatchObject({ inTrial: true, expiresAt });
});

test("stays active past the expiry during the billing grace period", () => {
  const purchases = [createPurchase("monthly", { expiresAtMs: NOW.getTime() - 1 })];
  expect(deriveWithDefaults({ purchases }).active).toBe(true);
});

test("prefers lifetime to a subscription", () => {
  const purchases = [createPurchase("yearly"), createPurchase("lifetime")];
  expect(deriveWithDefaults({ purchases }).product).toBe("lifetime");
});

test("clears a cached subscription that the store omits", () => {
  expect(deriveWithDefaults({ cachedEntitlement: createEntitlement("yearly") }).active).toBe(false);
});

describe("with a cached lifetime entitlement", () => {
  const cachedEntitlement = { ...createEntitlement("lifetime"), checkedAt: "2026-01-01T00:00:00Z" };
  const revokedLifetime = createPurchase("lifetime", { token: "refunded", state: "revoked" });

  test("keeps it when the store omits it", () => {
    expect(deriveWithDefaults({ cachedEntitlement })).toEqual(createEntitlement("lifetime"));
  });

  test("keeps it when another product is revoked", () => {
    const purchases = [createPurchase("monthly", { state: "revoked" })];
    expect(deriveWithDefaults({ cachedEntitlement, purchases }).product).toBe("lifetime");
  });

  test("keeps it when only an earlier lifetime purchase is revoked", () => {
    const purchases = [revokedLifetime, createPurchase("lifetime", { state: "inactive" })];
    expect(deriveWithDefaults({ cachedEntitlement, purchases }).product).toBe("lifetime");
  });

  test("clears it when it is revoked", () => {
    const purchases = [revokedLifetime];
    expect(deriveWithDefaults({ cachedEntitlement, purchases }).active).toBe(false);
  });

  test("clears it when omission means revocation", () => {
    expect(deriveWithDefaults({ cachedEntitlement, isOmissionRevocation: true }).active).toBe(
      false,
    );
  });

  test("falls back to a subscription when it is revoked", () => {
    const purchases = [revokedLifetime, createPurchase("monthly")];
    expect(deriveWithDefaults({ cachedEntitlement, purchases }).product).toBe("monthly");
  });
});
