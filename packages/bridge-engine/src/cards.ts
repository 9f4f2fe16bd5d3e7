/** Display order, which is also descending bidding rank. */
export const SUITS = ["S", "H", "D", "C"] as const;
export type Suit = (typeof SUITS)[number];

/** Descending order. `T` is the ten. */
export const RANKS = ["A", "K", "Q", "J", "T", "9", "8", "7", "6", "5", "4", "3", "2"] as const;
export type Rank = (typeof RANKS)[number];

export type Card = `${Suit}${Rank}`;

/** All 52 cards in display order. */
export const DECK: readonly Card[] = SUITS.flatMap((suit) =>
  RANKS.map((rank): Card => `${suit}${rank}`),
);

const HONOR_POINTS: Partial<Record<Rank, number>> = { A: 4, K: 3, Q: 2, J: 1 };

// Dealing and parsing look up thousands of cards for one tap.
const DECK_INDEXES = new Map<string, number>(DECK.map((card, index) => [card, index]));
const CARD_POINTS = new Map(DECK.map((card) => [card, HONOR_POINTS[getRank(card)]]));

function getDeckIndex(card: Card): number {
  return DECK_INDEXES.get(card) as number;
}

export function isCard(text: string): text is Card {
  return DECK_INDEXES.has(text);
}

export function parseCard(text: string): Card {
  if (!isCard(text)) {
    throw new Error(`Expected a card as suit then rank, such as "SQ"; received "${text}"`);
  }
  return text;
}

export function getSuit(card: Card): Suit {
  return card[0] as Suit;
}

export function getRank(card: Card): Rank {
  return card[1] as Rank;
}

/** Returns 14 for an ace, down to 2 for a two. */
export function getRankValue(card: Card): number {
  return 14 - RANKS.indexOf(getRank(card));
}

export function getCardPoints(card: Card): number {
  return CARD_POINTS.get(card) ?? 0;
}

/** The honors are the ace, king, queen, jack and ten. */
export function isHonor(card: Card): boolean {
  return getRankValue(card) >= 10;
}

export function isMajor(suit: Suit): boolean {
  return suit === "S" || suit === "H";
}

export function sortCards(cards: readonly Card[]): Card[] {
  return [...cards].sort((first, second) => getDeckIndex(first) - getDeckIndex(second));
}

export function getSuitCards(cards: readonly Card[], suit: Suit): Card[] {
  return cards.filter((card) => getSuit(card) === suit);
}

export function findDuplicateCard(cards: readonly Card[]): Card | undefined {
  return cards.find((card, index) => cards.indexOf(card) !== index);
}
