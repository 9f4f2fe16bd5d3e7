import { type Card, getRank, getSuit, getSuitCards, type Rank, SUITS, type Suit } from "./cards";
import type { Hand } from "./hands";
import type { Seat } from "./seats";

export const SUIT_SYMBOLS: Record<Suit, string> = { S: "♠", H: "♥", D: "♦", C: "♣" };

/** Singular and lowercase. */
export const SUIT_NAMES: Record<Suit, string> = { S: "spade", H: "heart", D: "diamond", C: "club" };

export const SEAT_NAMES: Record<Seat, string> = { N: "North", E: "East", S: "South", W: "West" };

const RANK_NAMES: Partial<Record<Rank, string>> = { A: "ace", K: "king", Q: "queen", J: "jack" };
const COUNT_WORDS = "no one two three four five six seven eight nine ten".split(" ");

export function formatRank(rank: Rank): string {
  return rank === "T" ? "10" : rank;
}

/** Returns the spoken rank, such as "queen" or "10". */
export function describeRank(rank: Rank): string {
  return RANK_NAMES[rank] ?? formatRank(rank);
}

/** Returns the learner-facing card, such as "♥10". */
export function formatCard(card: Card): string {
  return SUIT_SYMBOLS[getSuit(card)] + formatRank(getRank(card));
}

/** Returns the spoken card, such as "queen of spades". */
export function describeCard(card: Card): string {
  return `${describeRank(getRank(card))} of ${SUIT_NAMES[getSuit(card)]}s`;
}

/** Returns the learner-facing hand, such as "♠AKJ52 ♥K4 ♦Q73 ♣962". */
export function formatHandWithSymbols(hand: Hand): string {
  return SUITS.map((suit) => {
    const ranks = getSuitCards(hand, suit).map((card) => formatRank(getRank(card)));
    return SUIT_SYMBOLS[suit] + (ranks.join("") || "—");
  }).join(" ");
}

/** Returns a word up to ten ("no" for 0), and digits above ten. */
export function describeCount(count: number): string {
  return COUNT_WORDS[count] ?? String(count);
}

/** Returns a phrase such as "five spades", "one club" or "no hearts". */
export function describeSuitLength(suit: Suit, length: number): string {
  return `${describeCount(length)} ${SUIT_NAMES[suit]}${length === 1 ? "" : "s"}`;
}
