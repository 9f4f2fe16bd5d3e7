import type { PackIndex } from "../../src/packIndex";

export const AUCTION_PACKS: PackIndex = {
  topics: {
    "auction-basics": () => require("./basics.json"),
    "auction-open-or-pass": () => require("./open-or-pass.json"),
    "auction-five-card-majors": () => require("./five-card-majors.json"),
    "auction-minors": () => require("./minors.json"),
    "auction-notrump": () => require("./notrump.json"),
    "auction-all-openings": () => require("./all-openings.json"),
    "auction-respond-notrump": () => require("./respond-notrump.json"),
    "auction-respond-major": () => require("./respond-major.json"),
    "auction-respond-minor": () => require("./respond-minor.json"),
    "auction-rebid": () => require("./rebid.json"),
  },
  extraSets: {
    "auction-close-calls": () => require("./close-calls.json"),
    "auction-two-suiters": () => require("./two-suiters.json"),
    "auction-find-the-fit": () => require("./find-the-fit.json"),
    "auction-how-high": () => require("./how-high.json"),
  },
};
