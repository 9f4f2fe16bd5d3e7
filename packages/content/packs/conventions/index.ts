import type { PackIndex } from "../../src/packIndex";

export const CONVENTIONS_PACKS: PackIndex = {
  topics: {},
  extraSets: {},
};
