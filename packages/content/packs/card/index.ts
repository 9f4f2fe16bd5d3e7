import type { PackIndex } from "../../src/packIndex";

export const CARD_PACKS: PackIndex = {
  topics: {},
  extraSets: {},
};
