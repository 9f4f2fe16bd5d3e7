import type { PackIndex } from "../../src/packIndex";

export const AUCTION_PACKS: PackIndex = {
  topics: {},
  extraSets: {},
};
