import type { RandomSource } from "@tenace/bridge-engine";
import { type Day, getLocalDay } from "@tenace/learning-engine";
import { createContext, useSyncExternalStore } from "react";
import type { Billing } from "@/billing/billing";
import type { Clock } from "./clock";
import { useRequiredContext } from "./useRequiredContext";

/** What an entry point passes to the app: the real services, or stand-ins. */
export interface Services {
  readonly billing: Billing;
  readonly clock: Clock;
  readonly getRandomNumber: RandomSource;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}

/** Returns the local calendar day, and re-renders when it changes. */
export function useToday(): Day {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribeToDayChange, () => getLocalDay(clock.getNow()));
}
