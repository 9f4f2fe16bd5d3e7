import type { PackIndex } from "../../src/packIndex";

export const ADVANCED_PLAY_PACKS: PackIndex = {
  topics: {
    "advanced-play-hold-up": () => require("./hold-up.json"),
    "advanced-play-ducking": () => require("./ducking.json"),
    "advanced-play-finesses": () => require("./finesses.json"),
    "advanced-play-losers": () => require("./losers.json"),
    "advanced-play-odds": () => require("./odds.json"),
    "advanced-play-endplay": () => require("./endplay.json"),
  },
  extraSets: {},
};
