import AsyncStorage from "@react-native-async-storage/async-storage";
import { EMPTY_PROGRESS, getLocalDay, type Progress } from "@tenace/learning-engine";
import dayjs from "dayjs";
import type { ProductId } from "@/billing/billing";
import { ENTITLEMENT_FORMAT } from "@/billing/entitlementFormat";
import { PROGRESS_FORMAT } from "@/progress/progressFormat";
import { writeDocument } from "@/storage/storedDocument";
import type { DevServices } from "./devServices";
import { addMissedHands, buildReturningProgress } from "./sampleProgress";

/** Prepares storage and the stand-ins before the app mounts. */
type Scenario = (services: DevServices) => Promise<void>;

const UPCOMING_DUE_OFFSETS = [3, 3, 3, 3, 4, 6, 6, 7, 7];

function createPlanScenario(productId: ProductId | null): Scenario {
  return async ({ billing }) => {
    billing.setOwnedProduct(productId);
    billing.setTrialEligibility(productId === null);
    await writeDocument(ENTITLEMENT_FORMAT, await billing.getEntitlement());
  };
}

function createProgressScenario(buildProgress: (now: Date) => Progress): Scenario {
  return ({ clock }) => writeDocument(PROGRESS_FORMAT, buildProgress(clock.getNow()));
}

/** Makes the next `method` call for the progress key fail, so that a retry succeeds. */
function createStorageFailureScenario(method: "getItem" | "setItem"): Scenario {
  return async () => {
    const originalMethod = AsyncStorage[method] as (
      key: string,
      value?: string,
    ) => Promise<unknown>;
    function failOnce(key: string, value?: string): Promise<unknown> {
      if (key !== PROGRESS_FORMAT.key) return originalMethod(key, value);
      Object.assign(AsyncStorage, { [method]: originalMethod });
      return Promise.reject(new Error(`Simulated ${method} failure for key "${key}"`));
    }
    Object.assign(AsyncStorage, { [method]: failOnce });
  };
}

/** Each sets one thing, so they combine: `?scenario=subscriber,review-backlog`. */
export const SCENARIOS: Readonly<Record<string, Scenario>> = {
  "fresh-install": async ({ billing }) => {
    billing.setOwnedProduct(null);
    await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  },
  free: createPlanScenario(null),
  subscriber: createPlanScenario("yearly"),
  lifetime: createPlanScenario("lifetime"),
  "offline-lapse": async ({ billing, clock }) => {
    billing.setOwnedProduct("yearly");
    const checkedAt = dayjs(clock.getNow()).subtract(8, "day").toISOString();
    await writeDocument(ENTITLEMENT_FORMAT, { ...(await billing.getEntitlement()), checkedAt });
    billing.setBehavior("unreachable");
  },
  "trial-used": async ({ billing }) => billing.setTrialEligibility(false),
  returning: createProgressScenario(buildReturningProgress),
  "long-streak": createProgressScenario((now) => ({
    ...buildReturningProgress(now),
    streak: { current: 1204, longest: 1204, lastDay: getLocalDay(now) },
  })),
  "review-upcoming": createProgressScenario((now) =>
    addMissedHands(EMPTY_PROGRESS, now, UPCOMING_DUE_OFFSETS),
  ),
  "review-backlog": createProgressScenario((now) =>
    addMissedHands(EMPTY_PROGRESS, now, [...Array(200).fill(0), ...UPCOMING_DUE_OFFSETS]),
  ),
  "review-final-stage": createProgressScenario((now) => {
    const progress = addMissedHands(EMPTY_PROGRESS, now, [0]);
    return {
      ...progress,
      reviewEntries: progress.reviewEntries.map((entry) => ({ ...entry, stage: 5 })),
    };
  }),
  "damaged-progress": () => AsyncStorage.setItem(PROGRESS_FORMAT.key, '{"version":1,"state":{"att'),
  "newer-format": () => AsyncStorage.setItem(PROGRESS_FORMAT.key, '{"version":99,"state":{}}'),
  "read-failure": createStorageFailureScenario("getItem"),
  "write-failure": createStorageFailureScenario("setItem"),
  // Endless and Timed draw a random number in their first render.
  "render-error": async (services) => {
    services.getRandomNumber = () => {
      throw new Error("Simulated render error");
    };
  },
};
