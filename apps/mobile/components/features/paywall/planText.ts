import type { Product, ProductId } from "@/billing/billing";

export const PLAN_NAMES: Record<ProductId, string> = {
  monthly: "Monthly",
  yearly: "Yearly",
  lifetime: "Lifetime",
};

const BILLING_PERIODS = { monthly: "month", yearly: "year" } as const;

export function formatPlanPrice({ id, displayPrice }: Product): string {
  return id === "lifetime" ? displayPrice : `${displayPrice} / ${BILLING_PERIODS[id]}`;
}

export function describePlanOffer({ id, isTrialEligible }: Product): string {
  if (id === "lifetime") return "Pay once";
  return isTrialEligible ? "7-day free trial" : `Billed ${id}`;
}

export function describePlanTerms({ id, displayPrice, isTrialEligible }: Product): string {
  if (id === "lifetime")
    return `One payment of ${displayPrice}, charged to your store account. Plus is then yours for good.`;
  const price = `${displayPrice} a ${BILLING_PERIODS[id]}`;
  const offer = isTrialEligible ? `Free for 7 days, then ${price}` : price;
  return `${offer}. Renews automatically until you cancel in your store account.`;
}
