import type { Progress } from "@tenace/learning-engine";
import type { Entitlement } from "@/billing/billing";
import { ENTITLEMENT_FORMAT } from "@/billing/entitlementFormat";
import { PROGRESS_FORMAT } from "@/progress/progressFormat";
import { SETTINGS_FORMAT, type Settings } from "@/settings/settingsFormat";
import { createPersistedStore, type PersistedStore } from "@/storage/persistedStore";

export interface AppStores {
  readonly progress: PersistedStore<Progress>;
  readonly entitlement: PersistedStore<Entitlement>;
  readonly settings: PersistedStore<Settings>;
}

export function createAppStores(): AppStores {
  return {
    progress: createPersistedStore(PROGRESS_FORMAT),
    entitlement: createPersistedStore(ENTITLEMENT_FORMAT),
    settings: createPersistedStore(SETTINGS_FORMAT),
  };
}
