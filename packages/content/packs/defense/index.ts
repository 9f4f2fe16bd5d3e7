import type { PackIndex } from "../../src/packIndex";

export const DEFENSE_PACKS: PackIndex = {
  topics: {
    "defense-sequences": () => require("./sequences.json"),
    "defense-notrump-leads": () => require("./notrump-leads.json"),
    "defense-suit-leads": () => require("./suit-leads.json"),
    "defense-third-hand": () => require("./third-hand.json"),
    "defense-second-hand": () => require("./second-hand.json"),
    "defense-returning": () => require("./returning.json"),
    "defense-attitude": () => require("./attitude.json"),
    "defense-discards": () => require("./discards.json"),
  },
  extraSets: {
    "defense-trick-one": () => require("./trick-one.json"),
    "defense-reading-partner": () => require("./reading-partner.json"),
    "defense-honors": () => require("./honors.json"),
    "defense-setting-trick": () => require("./setting-trick.json"),
  },
};
