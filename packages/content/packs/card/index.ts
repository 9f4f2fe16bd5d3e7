import type { PackIndex } from "../../src/packIndex";

export const CARD_PACKS: PackIndex = {
  topics: {
    "card-rank": () => require("./rank.json"),
    "card-tricks": () => require("./tricks.json"),
    "card-trump": () => require("./trump.json"),
    "card-points": () => require("./points.json"),
    "card-shape": () => require("./shape.json"),
    "card-roles": () => require("./roles.json"),
    "card-contracts": () => require("./contracts.json"),
    "card-game-and-slam": () => require("./game-and-slam.json"),
  },
  extraSets: {},
};
