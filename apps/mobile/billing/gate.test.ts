import { getExtraSet, getTopicQuiz } from "@tenace/content/test/catalogItems";
import type { Entitlement } from "./billing";
import { isEntitled, requiresPlus, resolveGatedPath } from "./gate";

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const SUBSCRIPTION: Entitlement = {
  active: true,
  product: "monthly",
  inTrial: false,
  expiresAt: "2027-02-13T12:00:00.000Z",
  checkedAt: "2027-01-13T12:00:00.000Z",
};

function getTimeAfterCheck(offsetMs: number): Date {
  return new Date(Date.parse(SUBSCRIPTION.checkedAt) + offsetMs);
}

describe("isEntitled", () => {
  test.each([0, WEEK_MS, -WEEK_MS])("trusts a subscription %d ms after its check", (offsetMs) => {
    expect(isEntitled(SUBSCRIPTION, getTimeAfterCheck(offsetMs))).toBe(true);
  });

  test.each([WEEK_MS + 1, -WEEK_MS - 1])(
    "rejects a subscription %d ms after its check",
    (offsetMs) => {
      expect(isEntitled(SUBSCRIPTION, getTimeAfterCheck(offsetMs))).toBe(false);
    },
  );

  test("trusts lifetime indefinitely", () => {
    const entitlement = { ...SUBSCRIPTION, product: "lifetime", expiresAt: null } as const;
    expect(isEntitled(entitlement, getTimeAfterCheck(1000 * WEEK_MS))).toBe(true);
  });

  test("ignores an expiresAt in the past", () => {
    const entitlement = { ...SUBSCRIPTION, expiresAt: "2027-01-01T12:00:00.000Z" };
    expect(isEntitled(entitlement, getTimeAfterCheck(0))).toBe(true);
  });

  test.each(["monthly", "lifetime"] as const)("rejects an inactive %s entitlement", (product) => {
    expect(isEntitled({ ...SUBSCRIPTION, product, active: false }, getTimeAfterCheck(0))).toBe(
      false,
    );
  });
});

describe("requiresPlus", () => {
  test.each([
    "/endless",
    "/review",
    "/timed",
    "/advanced",
    "/room/duplicate",
    `/lesson/${getExtraSet("defense").id}`,
    `/lesson/${getTopicQuiz("conventions").id}?from=drill`,
  ])("is true for %s", (path) => {
    expect(requiresPlus(path)).toBe(true);
  });

  test.each([
    "/",
    "/daily",
    "/room/card",
    `/lesson/${getTopicQuiz("defense").id}`,
    "/lesson/unknown",
  ])("is false for %s", (path) => {
    expect(requiresPlus(path)).toBe(false);
  });
});

test.each([
  { path: "/timed", hasPlus: false, expectedPath: "/paywall?next=%2Ftimed" },
  { path: "/timed", hasPlus: true, expectedPath: "/timed" },
  { path: "/daily", hasPlus: false, expectedPath: "/daily" },
])(
  "resolveGatedPath maps $path to $expectedPath when hasPlus is $hasPlus",
  ({ path, hasPlus, expectedPath }) => {
    expect(resolveGatedPath(path, hasPlus)).toBe(expectedPath);
  },
);
