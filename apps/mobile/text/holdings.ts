import {
  type Card,
  formatRank,
  getRank,
  getSuitCards,
  SUIT_SYMBOLS,
  SUITS,
  type Suit,
} from "@tenace/bridge-engine";
import { joinWords } from "./lineBreaks";

/** Returns the ranks that `cards` has in `suit`, such as "K 10 4", or a dash for a void. */
export function formatRanks(cards: readonly Card[], suit: Suit): string {
  const ranks = getSuitCards(cards, suit).map((card) => formatRank(getRank(card)));
  return ranks.join(" ") || "—";
}

/** Returns a line such as "♠K 10 4  ♥A 2", which breaks only between suits. */
export function formatHoldings(cards: readonly Card[]): string {
  return SUITS.map((suit) => SUIT_SYMBOLS[suit] + joinWords(formatRanks(cards, suit))).join("  ");
}
