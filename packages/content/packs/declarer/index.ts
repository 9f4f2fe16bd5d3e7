import type { PackIndex } from "../../src/packIndex";

export const DECLARER_PACKS: PackIndex = {
  topics: {
    "declarer-counting-winners": () => require("./counting-winners.json"),
    "declarer-winner-order": () => require("./winner-order.json"),
    "declarer-drawing-trump": () => require("./drawing-trump.json"),
    "declarer-promotion": () => require("./promotion.json"),
    "declarer-long-suits": () => require("./long-suits.json"),
    "declarer-finesse": () => require("./finesse.json"),
    "declarer-ruffing": () => require("./ruffing.json"),
    "declarer-entries": () => require("./entries.json"),
  },
  extraSets: {
    "declarer-bring-it-home": () => require("./bring-it-home.json"),
    "declarer-one-more-trick": () => require("./one-more-trick.json"),
    "declarer-first-things-first": () => require("./first-things-first.json"),
    "declarer-challenge": () => require("./challenge.json"),
  },
};
