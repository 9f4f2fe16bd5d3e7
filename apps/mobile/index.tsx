import { registerRootComponent } from "expo";
import { createStoreBilling } from "@/billing/store/createStoreBilling";
import { systemClock } from "@/services/clock";
import type { Services } from "@/services/services";
import { App } from "./App";
import { createAppStores } from "./appStores";

// A deep link can start a second Android activity, and with it a second root. Roots share the
// stores, or one would overwrite the other's progress.
const stores = createAppStores();

const services: Services = {
  billing: createStoreBilling({
    getNow: systemClock.getNow,
    // The app makes no store call until its stores have loaded.
    getCachedEntitlement: stores.entitlement.state.getState,
  }),
  clock: systemClock,
  getRandomNumber: Math.random,
};

registerRootComponent(() => <App services={services} stores={stores} />);
