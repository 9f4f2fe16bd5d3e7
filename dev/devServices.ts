import type { RandomSource } from "@tenace/bridge-engine";
import type { Services } from "@/services/services";
import { type AdjustableClock, createAdjustableClock } from "./adjustableClock";
import { createFakeBilling, type FakeBilling } from "./fakeBilling";

export interface DevServices extends Services {
  readonly billing: FakeBilling;
  readonly clock: AdjustableClock;
  getRandomNumber: RandomSource;
}

export function createDevServices(getRandomNumber: RandomSource): DevServices {
  const clock = createAdjustableClock();
  return { billing: createFakeBilling(clock.getNow), clock, getRandomNumber };
}
