import type { RandomSource } from "../src";

/** Returns a 32-bit linear congruential generator. Equal seeds give equal sequences. */
export function createSeededRandom(seed: number): RandomSource {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}
