import { setImmediate } from "node:timers/promises";
import { type AppStores, createAppStores } from "@/appStores";

/** Resolves once every storage call that can settle has settled. */
export function flushStorageCalls(): Promise<void> {
  return setImmediate();
}

/** Creates and loads the three stores, as a launch does. Does not wait for a read that hangs. */
export async function launchStores(): Promise<AppStores> {
  const stores = createAppStores();
  for (const store of Object.values(stores)) void store.loadDocument();
  await flushStorageCalls();
  return stores;
}

export function getStates({ progress, entitlement, settings }: AppStores) {
  return {
    progress: progress.state.getState(),
    entitlement: entitlement.state.getState(),
    settings: settings.state.getState(),
  };
}
