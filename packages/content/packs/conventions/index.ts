import type { PackIndex } from "../../src/packIndex";

export const CONVENTIONS_PACKS: PackIndex = {
  topics: {
    "conventions-stayman": () => require("./stayman.json"),
    "conventions-transfers": () => require("./transfers.json"),
    "conventions-preempts": () => require("./preempts.json"),
  },
  extraSets: {},
};
