import {
  type Billing,
  BillingError,
  type BillingErrorCode,
  type Entitlement,
  type Product,
  type ProductId,
} from "@/billing/billing";
import { type StoreBillingModule, storeBillingModule } from "@/modules/store-billing";
import { listProducts, SKUS, SUBSCRIPTION_SKUS } from "./catalog";
import { createPurchaseQuery } from "./createPurchaseQuery";
import { deriveEntitlement } from "./deriveEntitlement";
import { purchaseProduct } from "./purchaseProduct";
import { applyQueryTimeout, assertOnline } from "./reachability";
import { mapStoreError } from "./storeErrors";
import { unavailableBilling } from "./unavailableBilling";

export interface StoreBillingDependencies {
  readonly getNow: () => Date;
  /** Lets a cached lifetime plan survive a store query that omits it. */
  readonly getCachedEntitlement: () => Entitlement | null;
}

/** `Billing` on the App Store or Google Play. */
export function createStoreBilling(dependencies: StoreBillingDependencies): Billing {
  if (storeBillingModule === null) return unavailableBilling;
  return createBillingAdapter(storeBillingModule, dependencies);
}

export function createBillingAdapter(
  store: StoreBillingModule,
  { getNow, getCachedEntitlement }: StoreBillingDependencies,
): Billing {
  const queryPurchases = createPurchaseQuery(store);

  async function getProducts(): Promise<Product[]> {
    await assertOnline(store);
    const offerLists = await applyQueryTimeout(
      Promise.all([
        store.getOffers(SUBSCRIPTION_SKUS, "subscription"),
        store.getOffers([SKUS.lifetime], "oneTime"),
      ]),
    );
    const products = listProducts(offerLists.flat());
    if (products.length === 0) throw new BillingError("StoreUnreachable");
    return products;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const purchases = await queryPurchases();
    return deriveEntitlement({
      purchases,
      // Play's only signal of a refund is that a successful online query omits the purchase.
      isOmissionRevocation: !store.listsRevokedPurchases,
      cachedEntitlement: getCachedEntitlement(),
      now: getNow(),
    });
  }

  async function purchase(productId: ProductId): Promise<Entitlement> {
    const cachedEntitlement = getCachedEntitlement();
    const purchases = await purchaseProduct(store, queryPurchases, productId);
    const entitlement = deriveEntitlement({
      purchases,
      // The list is partial if the query after the purchase failed.
      isOmissionRevocation: false,
      cachedEntitlement,
      now: getNow(),
    });
    // The store accepted the order but has not delivered it; a later update or refresh does.
    if (!entitlement.active) throw new BillingError("Pending");
    return entitlement;
  }

  async function restore(): Promise<Entitlement> {
    await assertOnline(store);
    await store.syncPurchases?.();
    return getEntitlement();
  }

  async function openManagement(): Promise<void> {
    const product = getCachedEntitlement()?.product;
    const isSubscription = product === "monthly" || product === "yearly";
    await store.openManagement(isSubscription ? SKUS[product] : null);
  }

  function subscribeToEntitlement(listener: (entitlement: Entitlement) => void): () => void {
    let isSubscribed = true;
    const subscription = store.addListener("onPurchasesChanged", async () => {
      // After a failed query, the next refresh reports the change.
      const entitlement = await getEntitlement().catch(() => null);
      if (entitlement !== null && isSubscribed) listener(entitlement);
    });
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  }

  return {
    getProducts: () => mapRejection(getProducts(), "StoreUnreachable"),
    purchase: (productId) => mapRejection(purchase(productId), "Declined"),
    restore: () => mapRejection(restore(), "StoreUnreachable"),
    getEntitlement: () => mapRejection(getEntitlement(), "StoreUnreachable"),
    openManagement: () => mapRejection(openManagement(), "StoreUnreachable"),
    subscribeToEntitlement,
  };
}

function mapRejection<Value>(call: Promise<Value>, fallbackCode: BillingErrorCode): Promise<Value> {
  return call.catch((error: unknown) => {
    throw mapStoreError(error, fallbackCode);
  });
}
