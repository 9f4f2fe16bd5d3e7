import { createSeededRandom } from "@tenace/bridge-engine/test/seededRandom";
import { parse } from "expo-linking";
import { z } from "zod";
import { ENTITLEMENT_FORMAT } from "@/billing/entitlementFormat";
import { readDocument } from "@/storage/storedDocument";
import { createDevServices, type DevServices } from "./devServices";
import { FAKE_STORE_BEHAVIORS } from "./fakeBilling";
import { SCENARIOS } from "./scenarios";

const launchOptionsSchema = z.object({
  /** Scenario names, separated by commas. */
  scenario: z.string().optional(),
  store: z.enum(FAKE_STORE_BEHAVIORS).optional(),
  seed: z.coerce.number().optional(),
  /** The id of an item to preview. */
  item: z.string().optional(),
});

export type LaunchOptions = z.infer<typeof launchOptionsSchema>;

export function parseLaunchOptions(url: string | null): LaunchOptions {
  return launchOptionsSchema.parse((url && parse(url).queryParams) || {});
}

export async function prepareLaunch({
  scenario,
  store,
  seed,
}: LaunchOptions): Promise<DevServices> {
  const services = createDevServices(seed === undefined ? Math.random : createSeededRandom(seed));
  // The fake store lives in memory, so it learns of an earlier purchase from the app's cache.
  // An unreadable cache is left for the app to report.
  const cachedEntitlement = await readDocument(ENTITLEMENT_FORMAT).catch(() => null);
  services.billing.setOwnedProduct(cachedEntitlement?.product ?? null);

  for (const name of scenario?.split(",") ?? []) {
    const applyScenario = SCENARIOS[name];
    if (!applyScenario)
      throw new Error(
        `Unknown scenario "${name}"; expected one of ${Object.keys(SCENARIOS).join(", ")}`,
      );
    await applyScenario(services);
  }
  if (store) services.billing.setBehavior(store);
  return services;
}
