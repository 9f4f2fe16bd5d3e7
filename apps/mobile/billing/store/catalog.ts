import { PRODUCT_IDS, type Product, type ProductId } from "@/billing/billing";
import type { StoreOffer, StoreProductType } from "@/modules/store-billing";

/** The product identifiers in App Store Connect and Play Console. */
export const SKUS: Readonly<Record<ProductId, string>> = {
  monthly: "tenace_plus_monthly",
  yearly: "tenace_plus_yearly",
  lifetime: "tenace_plus_lifetime",
};

export const SUBSCRIPTION_SKUS: readonly string[] = [SKUS.monthly, SKUS.yearly];

export function getProductType(productId: ProductId): StoreProductType {
  return productId === "lifetime" ? "oneTime" : "subscription";
}

/** Returns the 7-day trial offer if the account has one, else the regular price, else null. */
export function selectOffer(
  offers: readonly StoreOffer[],
  productId: ProductId,
): StoreOffer | null {
  const productOffers = offers.filter((offer) => offer.sku === SKUS[productId]);
  const regularOffer = productOffers.find((offer) => offer.offerId === null);
  return productOffers.find(hasSevenDayTrial) ?? regularOffer ?? null;
}

/** Describes the offer that a purchase of each product would use. Omits products with no offer. */
export function listProducts(offers: readonly StoreOffer[]): Product[] {
  return PRODUCT_IDS.flatMap((id) => {
    const offer = selectOffer(offers, id);
    if (offer === null) return [];
    return { id, displayPrice: offer.displayPrice, isTrialEligible: hasSevenDayTrial(offer) };
  });
}

function hasSevenDayTrial(offer: StoreOffer): boolean {
  return offer.freeTrialPeriod === "P1W" || offer.freeTrialPeriod === "P7D";
}
