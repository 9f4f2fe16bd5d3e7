import type { PackIndex } from "../../src/packIndex";

export const DECLARER_PACKS: PackIndex = {
  topics: {},
  extraSets: {},
};
