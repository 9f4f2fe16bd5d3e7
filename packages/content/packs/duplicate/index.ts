import type { PackIndex } from "../../src/packIndex";

export const DUPLICATE_PACKS: PackIndex = {
  topics: {
    "duplicate-scoring": () => require("./scoring.json"),
    "duplicate-vulnerability": () => require("./vulnerability.json"),
    "duplicate-matchpoints": () => require("./matchpoints.json"),
    "duplicate-imps": () => require("./imps.json"),
    "duplicate-competing": () => require("./competing.json"),
    "duplicate-club": () => require("./club.json"),
  },
  extraSets: {},
};
