import { type Card, getSuit } from "@tenace/bridge-engine";

/** Seven 44-point cards leave the narrowest phones room for only this gap between suits. */
export const MIN_SUIT_GAP = 4;

export const MAX_SINGLE_ROW_CARD_COUNT = 6;
/** A longer run of one suit is unreadable in one row. */
const MAX_UNBROKEN_CARD_COUNT = 10;

export interface HandLayout {
  readonly rows: readonly (readonly Card[])[];
  /** The width of each card's pressable area. */
  readonly slotWidth: number;
}

export function isSuitBoundary(cards: readonly Card[], index: number): boolean {
  const [previousCard, card] = [cards[index - 1], cards[index]];
  return (
    previousCard !== undefined && card !== undefined && getSuit(previousCard) !== getSuit(card)
  );
}

/** Breaks at the suit boundary nearest the middle. */
function splitIntoRows(cards: readonly Card[]): (readonly Card[])[] {
  if (cards.length <= MAX_SINGLE_ROW_CARD_COUNT) return [cards];
  const getLongerRowLength = (index: number): number => Math.max(index, cards.length - index);
  const [splitIndex = Math.ceil(cards.length / 2)] = [...cards.keys()]
    .filter(
      (index) =>
        isSuitBoundary(cards, index) && getLongerRowLength(index) <= MAX_UNBROKEN_CARD_COUNT,
    )
    .sort((first, second) => getLongerRowLength(first) - getLongerRowLength(second));
  return [cards.slice(0, splitIndex), cards.slice(splitIndex)];
}

export function calculateHandLayout(
  cards: readonly Card[],
  availableWidth: number,
  maxSlotWidth: number,
  suitGap = MIN_SUIT_GAP,
): HandLayout {
  const rows = splitIntoRows(cards);
  const fittingWidths = rows.map((row) => {
    const gapCount = row.filter((_, index) => isSuitBoundary(row, index)).length;
    return Math.floor((availableWidth - gapCount * suitGap) / row.length);
  });
  return { rows, slotWidth: Math.min(maxSlotWidth, ...fittingWidths) };
}
