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
  extraSets: {
    "card-trick-by-trick": () => require("./trick-by-trick.json"),
    "card-size-up-your-hand": () => require("./size-up-your-hand.json"),
    "card-take-your-seat": () => require("./take-your-seat.json"),
    "card-the-last-few-cards": () => require("./the-last-few-cards.json"),
  },
};
