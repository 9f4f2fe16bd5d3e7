import path from "node:path";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { RandomSource } from "@tenace/bridge-engine";
import { createSeededRandom } from "@tenace/bridge-engine/test/seededRandom";
import { createDevServices, type DevServices } from "@tenace/dev/devServices";
import type { FakeStoreBehavior } from "@tenace/dev/fakeBilling";
import { EMPTY_PROGRESS, type Progress } from "@tenace/learning-engine";
import { createTimestamp, TODAY } from "@tenace/learning-engine/test/builders";
import { renderRouter } from "expo-router/testing-library";
import { AppProviders } from "@/AppProviders";
import type { Entitlement, ProductId } from "@/billing/billing";
import { ENTITLEMENT_FORMAT } from "@/billing/entitlementFormat";
import { PROGRESS_FORMAT } from "@/progress/progressFormat";
import { SETTINGS_FORMAT, type Settings } from "@/settings/settingsFormat";
import { readDocument, writeDocument } from "@/storage/storedDocument";
import { setWindowMetrics, waitUntilInteractive } from "./device";

/** Local noon on `TODAY`, Wednesday, January 13, 2027. */
export const LAUNCH_TIME = new Date(createTimestamp(TODAY));
export const RANDOM_SEED = 1;

const ROUTES_DIRECTORY = path.join(__dirname, "../app");

export interface AppOptions {
  /** The deep link that launches the app. */
  readonly url?: string;
  /** The plan that the store account owns. The cached entitlement agrees with it. */
  readonly plan?: ProductId;
  readonly storeBehavior?: FakeStoreBehavior;
  readonly progress?: Partial<Progress>;
  readonly settings?: Partial<Settings>;
  /** Overrides fields of the cached entitlement, without changing the store account. */
  readonly entitlement?: Partial<Entitlement>;
  readonly getRandomNumber?: RandomSource;
  /** Runs after storage and the services are prepared, and before the first render. */
  readonly beforeLaunch?: (services: DevServices) => unknown;
}

export interface TestApp extends DevServices {
  getPathname(): string;
  /** Unmounts the app and launches it at `url`, with the same storage and services. */
  restart(url?: string): Promise<void>;
}

async function launchApp(
  services: DevServices,
  initialUrl = "/",
): Promise<ReturnType<typeof renderRouter>> {
  const view = renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await waitUntilInteractive();
  return view;
}

/** Launches the real routes under fake timers. With no options, it is a fresh install. */
export async function renderApp({
  url,
  plan,
  storeBehavior = "succeed",
  progress,
  settings,
  entitlement,
  getRandomNumber = createSeededRandom(RANDOM_SEED),
  beforeLaunch,
}: AppOptions = {}): Promise<TestApp> {
  jest.useFakeTimers({ now: LAUNCH_TIME });
  setWindowMetrics();
  const services = createDevServices(getRandomNumber);
  const { billing } = services;
  billing.setOwnedProduct(plan ?? null);

  await AsyncStorage.clear();
  if (progress) await writeDocument(PROGRESS_FORMAT, { ...EMPTY_PROGRESS, ...progress });
  if (settings)
    await writeDocument(SETTINGS_FORMAT, { ...SETTINGS_FORMAT.initialState, ...settings });
  if (plan || entitlement)
    await writeDocument(ENTITLEMENT_FORMAT, {
      ...(await billing.getEntitlement()),
      ...entitlement,
    });
  billing.setBehavior(storeBehavior);
  await beforeLaunch?.(services);

  let view = await launchApp(services, url);
  return {
    ...services,
    getPathname: () => view.getPathname(),
    async restart(restartUrl) {
      view.unmount();
      view = await launchApp(services, restartUrl);
    },
  };
}

export async function readStoredProgress(): Promise<Progress> {
  return (await readDocument(PROGRESS_FORMAT)) ?? EMPTY_PROGRESS;
}

export function readStoredEntitlement(): Promise<Entitlement | null> {
  return readDocument(ENTITLEMENT_FORMAT);
}
