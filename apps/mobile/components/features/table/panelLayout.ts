import { type Hand, SUITS } from "@tenace/bridge-engine";
import { formatRanks } from "@/text/holdings";
import { spacing, textVariants } from "@/theme/tokens";

export interface PanelLayout {
  readonly width: number;
  readonly fontSize: number;
}

/** Widths in the bold font, as fractions of its size. Other characters are about `DIGIT_EM`. */
const CHARACTER_EMS: Readonly<Record<string, number>> = {
  A: 0.68,
  Q: 0.73,
  J: 0.42,
  1: 0.35,
  " ": 0.27,
};
const DIGIT_EM = 0.58;
const SYMBOL_EM = 0.76;
/** The padding and border of both sides, and the gap after the symbol. */
const FRAME_WIDTH = 2 * (spacing.sm + 1) + spacing.xs;
/** Room for the longest label, "Dummy (W)". */
const MIN_LINE_EM = 5;

function estimateLineEm(ranks: string): number {
  return [...ranks].reduce(
    (sum, character) => sum + (CHARACTER_EMS[character] ?? DIGIT_EM),
    SYMBOL_EM,
  );
}

function fitFontSize(lineEm: number, width: number, maxFontSize: number): number {
  return Math.max(textVariants.label.fontSize, Math.min(Math.floor(width / lineEm), maxFontSize));
}

/** Returns the largest type in which each of `hands` fits on one line of `width`. */
export function calculateRowFontSize(
  hands: readonly Hand[],
  width: number,
  maxFontSize: number,
): number {
  const rowEms = hands.map((hand) =>
    SUITS.reduce((sum, suit) => sum + estimateLineEm(` ${formatRanks(hand, suit)}`), 0),
  );
  return fitFontSize(Math.max(MIN_LINE_EM, ...rowEms), width, maxFontSize);
}

/** Sizes the panels of `hands` alike, in the largest type that keeps each suit on one line. */
export function calculatePanelLayout(
  hands: readonly Hand[],
  maxWidth: number,
  maxFontSize: number,
): PanelLayout {
  const lineEms = hands.flatMap((hand) =>
    SUITS.map((suit) => estimateLineEm(formatRanks(hand, suit))),
  );
  const lineEm = Math.max(MIN_LINE_EM, ...lineEms);
  const fontSize = fitFontSize(lineEm, maxWidth - FRAME_WIDTH, maxFontSize);
  return { fontSize, width: Math.min(maxWidth, Math.ceil(lineEm * fontSize) + FRAME_WIDTH) };
}
