import type { PackIndex } from "../../src/packIndex";

export const CONVENTIONS_PACKS: PackIndex = {
  topics: {
    "conventions-stayman": () => require("./stayman.json"),
    "conventions-transfers": () => require("./transfers.json"),
    "conventions-preempts": () => require("./preempts.json"),
    "conventions-strong-openings": () => require("./strong-openings.json"),
    "conventions-overcalls": () => require("./overcalls.json"),
    "conventions-takeout-doubles": () => require("./takeout-doubles.json"),
    "conventions-negative-doubles": () => require("./negative-doubles.json"),
    "conventions-ace-asking": () => require("./ace-asking.json"),
  },
  extraSets: {},
};
