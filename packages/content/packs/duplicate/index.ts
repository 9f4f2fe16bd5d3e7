import type { PackIndex } from "../../src/packIndex";

export const DUPLICATE_PACKS: PackIndex = {
  topics: {
    "duplicate-scoring": () => require("./scoring.json"),
  },
  extraSets: {},
};
