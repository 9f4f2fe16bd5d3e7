import type { RandomSource } from "@tenace/bridge-engine";

const MODULUS = 2 ** 32;

/** A repeatable random source: a 32-bit linear congruential generator. */
export function createSeededRandom(seed: number): RandomSource {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / MODULUS;
  };
}
