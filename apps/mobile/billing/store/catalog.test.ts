import { listProducts, selectOffer } from "./catalog";
import { createOffer } from "./test/fixtures";

const basePlan = createOffer("yearly");

describe("selectOffer", () => {
  test.each(["P1W", "P7D"])("prefers a %s trial to the base plan", (freeTrialPeriod) => {
    const trial = createOffer("yearly", { offerId: "trial", freeTrialPeriod });
    expect(selectOffer([basePlan, trial], "yearly")).toBe(trial);
  });

  test.each([null, "P3D"])("skips a special offer with trial period %s", (freeTrialPeriod) => {
    const promotion = createOffer("yearly", { offerId: "promotion", freeTrialPeriod });
    expect(selectOffer([promotion, basePlan], "yearly")).toBe(basePlan);
  });

  test("returns null when only other products have offers", () => {
    expect(selectOffer([basePlan], "monthly")).toBeNull();
  });
});

describe("listProducts", () => {
  test("orders products independently of the store's order", () => {
    const products = listProducts([createOffer("lifetime"), basePlan, createOffer("monthly")]);
    expect(products.map(({ id }) => id)).toEqual(["monthly", "yearly", "lifetime"]);
  });

  test("reports the price and trial eligibility of each offered product", () => {
    const products = listProducts([
      createOffer("monthly", { displayPrice: "¥600" }),
      createOffer("yearly", { displayPrice: "¥3,800", freeTrialPeriod: "P1W" }),
    ]);
    expect(products).toEqual([
      { id: "monthly", displayPrice: "¥600", isTrialEligible: false },
      { id: "yearly", displayPrice: "¥3,800", isTrialEligible: true },
    ]);
  });

  test("does not report a shorter trial as the 7-day trial", () => {
    const products = listProducts([createOffer("yearly", { freeTrialPeriod: "P3D" })]);
    expect(products).toMatchObject([{ isTrialEligible: false }]);
  });
});
