import { registerRootComponent } from "expo";
import { ENTITLEMENT_FORMAT } from "@/billing/entitlementFormat";
import { createStoreBilling } from "@/billing/store/createStoreBilling";
import { systemClock } from "@/services/clock";
import type { Services } from "@/services/services";
import { readDocument } from "@/storage/storedDocument";
import { App } from "./App";
import { createAppStores } from "./appStores";

const services: Services = {
  billing: createStoreBilling({
    getNow: systemClock.getNow,
    getCachedEntitlement: () => readDocument(ENTITLEMENT_FORMAT),
  }),
  clock: systemClock,
  getRandomNumber: Math.random,
};

// A deep link can start a second Android activity, and with it a second root. Roots share the
// stores, or one would overwrite the other's progress.
const stores = createAppStores();

registerRootComponent(() => <App services={services} stores={stores} />);
