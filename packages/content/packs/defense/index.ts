import type { PackIndex } from "../../src/packIndex";

export const DEFENSE_PACKS: PackIndex = {
  topics: {},
  extraSets: {},
};
