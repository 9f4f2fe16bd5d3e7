import type { PackIndex } from "../../src/packIndex";

export const ADVANCED_PLAY_PACKS: PackIndex = {
  topics: {},
  extraSets: {},
};
