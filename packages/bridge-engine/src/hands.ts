import {
  type Card,
  findDuplicateCard,
  getRank,
  getSuitCards,
  isCard,
  SUITS,
  type Suit,
  sortCards,
} from "./cards";

/** Distinct cards in display order. */
export type Hand = readonly Card[];

export const HAND_SIZE = 13;

const HAND_PATTERN = /^S:(\S+) H:(\S+) D:(\S+) C:(\S+)$/;
const VOID = "-";

/** Parses the ranks held in one suit, such as "AQ5", or "-" for a void. */
export function parseHolding(suit: Suit, ranks: string): Card[] {
  if (ranks === VOID) return [];
  return sortCards(
    [...ranks].map((rank) => {
      const card = suit + rank;
      if (!isCard(card))
        throw new Error(`Holding "${suit}:${ranks}" has the invalid rank "${rank}"`);
      return card;
    }),
  );
}

/** Parses hand notation with any number of cards, as in an ending. */
export function parsePartialHand(text: string): Hand {
  const holdings = HAND_PATTERN.exec(text)?.slice(1);
  if (!holdings) {
    throw new Error(`Expected a hand such as "S:AKJ52 H:K4 D:Q73 C:962"; received "${text}"`);
  }
  const cards = SUITS.flatMap((suit, index) => parseHolding(suit, holdings[index] ?? VOID));
  const duplicateCard = findDuplicateCard(cards);
  if (duplicateCard) throw new Error(`Hand "${text}" repeats the card ${duplicateCard}`);
  return cards;
}

/** Parses a hand of 13 distinct cards, such as "S:AKJ52 H:K4 D:Q73 C:962". */
export function parseHand(text: string): Hand {
  const hand = parsePartialHand(text);
  if (hand.length !== HAND_SIZE) {
    throw new Error(`Hand "${text}" has ${hand.length} cards; expected ${HAND_SIZE}`);
  }
  return hand;
}

export function formatHand(hand: Hand): string {
  return SUITS.map(
    (suit) => `${suit}:${getSuitCards(hand, suit).map(getRank).join("") || VOID}`,
  ).join(" ");
}
