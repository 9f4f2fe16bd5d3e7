import { type Billing, PRODUCT_IDS, type ProductId } from "@/billing/billing";
import type {
  StoreBillingModule,
  StoreEventName,
  StoreOffer,
  StorePurchase,
} from "@/modules/store-billing";
import { SUBSCRIPTION_SKUS } from "../catalog";
import { createBillingAdapter } from "../createStoreBilling";
import { createEntitlement, createOffer, createPurchase, NOW } from "./fixtures";

export interface ScriptedStore extends StoreBillingModule {
  purchases: readonly StorePurchase[];
  emitEvent(eventName: StoreEventName): void;
  getListenerCount(): number;
}

interface ScriptOptions {
  readonly isOnline?: boolean;
  readonly listsRevokedPurchases?: boolean;
  readonly offers?: readonly StoreOffer[];
  readonly purchases?: readonly StorePurchase[];
  readonly cachedProduct?: ProductId;
}

/** `Billing` on a native module double. By default it is online and every purchase succeeds. */
export function createScriptedBilling(options: ScriptOptions = {}): {
  billing: Billing;
  store: ScriptedStore;
} {
  const { cachedProduct } = options;
  const store = createScriptedStore(options);
  const billing = createBillingAdapter(store, {
    getNow: () => NOW,
    getCachedEntitlement: () => (cachedProduct ? createEntitlement(cachedProduct) : null),
  });
  return { billing, store };
}

function createScriptedStore({
  isOnline = true,
  listsRevokedPurchases = true,
  offers = PRODUCT_IDS.map((productId) => createOffer(productId)),
  purchases = [],
}: ScriptOptions): ScriptedStore {
  const subscriptions = new Set<{ eventName: StoreEventName; listener: () => void }>();
  const store: ScriptedStore = {
    purchases,
    listsRevokedPurchases,
    isOnline: async () => isOnline,
    async getOffers(skus, productType) {
      const isSubscription = productType === "subscription";
      return offers.filter(
        ({ sku }) => skus.includes(sku) && SUBSCRIPTION_SKUS.includes(sku) === isSubscription,
      );
    },
    getPurchases: async () => store.purchases,
    async purchase({ sku }) {
      const purchase = createPurchase("monthly", {
        sku,
        token: "new-token",
        isAcknowledged: false,
      });
      store.purchases = [...store.purchases, purchase];
      return { isPending: false, purchases: [purchase] };
    },
    async acknowledgePurchase(token) {
      store.purchases = store.purchases.map((purchase) =>
        purchase.token === token ? { ...purchase, isAcknowledged: true } : purchase,
      );
    },
    openManagement: async () => {},
    addListener(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    emitEvent(eventName) {
      for (const subscription of subscriptions) {
        if (subscription.eventName === eventName) subscription.listener();
      }
    },
    getListenerCount: () => subscriptions.size,
  };
  return store;
}
