import { ADVANCED_PLAY_PACKS } from "../packs/advanced-play";
import { AUCTION_PACKS } from "../packs/auction";
import { CARD_PACKS } from "../packs/card";
import { CONVENTIONS_PACKS } from "../packs/conventions";
import { DECLARER_PACKS } from "../packs/declarer";
import { DEFENSE_PACKS } from "../packs/defense";
import { DUPLICATE_PACKS } from "../packs/duplicate";
import type { PackIndex } from "./packIndex";

export type Tier = "free" | "plus";

export type RoomId =
  "card" | "auction" | "declarer" | "defense" | "conventions" | "advanced-play" | "duplicate";

export interface Room {
  readonly id: RoomId;
  readonly title: string;
  /** A few words for the room's tile. */
  readonly subtitle: string;
  /** What the learner does here, for the top of the Room screen. */
  readonly goal: string;
  readonly tier: Tier;
  readonly packs: PackIndex;
}

/** In display order. */
export const ROOMS: readonly Room[] = [
  {
    id: "card",
    title: "Card room",
    subtitle: "Points and tricks",
    goal: "Get to know the cards",
    tier: "free",
    packs: CARD_PACKS,
  },
  {
    id: "auction",
    title: "Auction room",
    subtitle: "Opening the bidding",
    goal: "Read a hand, choose a bid",
    tier: "free",
    packs: AUCTION_PACKS,
  },
  {
    id: "declarer",
    title: "Declarer room",
    subtitle: "Making contracts",
    goal: "Plan the play, make the contract",
    tier: "free",
    packs: DECLARER_PACKS,
  },
  {
    id: "defense",
    title: "Defense room",
    subtitle: "Leads and signals",
    goal: "Beat the contract together",
    tier: "free",
    packs: DEFENSE_PACKS,
  },
  {
    id: "conventions",
    title: "Conventions",
    subtitle: "Stayman, transfers and doubles",
    goal: "Bid as club players do",
    tier: "plus",
    packs: CONVENTIONS_PACKS,
  },
  {
    id: "advanced-play",
    title: "Advanced play",
    subtitle: "Hold-ups, odds and endplays",
    goal: "Find the extra trick",
    tier: "plus",
    packs: ADVANCED_PLAY_PACKS,
  },
  {
    id: "duplicate",
    title: "Duplicate strategy",
    subtitle: "Scoring, tactics and the club",
    goal: "Get ready for a club game",
    tier: "plus",
    packs: DUPLICATE_PACKS,
  },
];

export function findRoom(roomId: string): Room | undefined {
  return ROOMS.find((room) => room.id === roomId);
}

export function listRooms(tier: Tier): Room[] {
  return ROOMS.filter((room) => room.tier === tier);
}
