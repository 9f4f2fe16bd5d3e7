import type { PackIndex } from "../../src/packIndex";

export const DUPLICATE_PACKS: PackIndex = {
  topics: {},
  extraSets: {},
};
