import { type Card, getCardPoints, getSuit, type Suit } from "./cards";

export type SuitLengths = Readonly<Record<Suit, number>>;

/** Everything about a hand that the opening rules depend on. */
export interface HandMetrics {
  readonly points: number;
  readonly lengths: SuitLengths;
}

export function getHandMetrics(cards: readonly Card[]): HandMetrics {
  const lengths = { S: 0, H: 0, D: 0, C: 0 };
  let points = 0;
  for (const card of cards) {
    lengths[getSuit(card)] += 1;
    points += getCardPoints(card);
  }
  return { points, lengths };
}

export function countHighCardPoints(cards: readonly Card[]): number {
  return getHandMetrics(cards).points;
}

/** Returns the four suit lengths, longest first. */
export function getShape(lengths: SuitLengths): number[] {
  return Object.values(lengths).sort((first, second) => second - first);
}

export function formatShape(lengths: SuitLengths): string {
  return getShape(lengths).join("-");
}

/** True for 4-3-3-3, 4-4-3-2 and any 5-3-3-2, as teachers use the word. */
export function isBalanced(lengths: SuitLengths): boolean {
  return ["4-3-3-3", "4-4-3-2", "5-3-3-2"].includes(formatShape(lengths));
}

export function hasFiveCardMajor(lengths: SuitLengths): boolean {
  return lengths.S >= 5 || lengths.H >= 5;
}

/** True for the shapes that open 1NT: balanced, with no five-card major. */
export function isNotrumpShape(lengths: SuitLengths): boolean {
  return !hasFiveCardMajor(lengths) && isBalanced(lengths);
}
