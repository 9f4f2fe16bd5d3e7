import type { Suit } from "./cards";
import { SUIT_SYMBOLS } from "./names";

/** Ascending bidding rank. */
export const STRAINS = ["C", "D", "H", "S", "NT"] as const;
export type Strain = (typeof STRAINS)[number];

export type Doubling = "" | "X" | "XX";

export interface Contract {
  readonly level: number;
  readonly strain: Strain;
  readonly doubling: Doubling;
}

export const TRICKS_PER_DEAL = 13;

const BOOK_TRICK_COUNT = 6;
const CONTRACT_PATTERN = /^([1-7])(C|D|H|S|NT)(X{0,2})$/;
const DOUBLING_SUFFIXES: Record<Doubling, string> = { "": "", X: " doubled", XX: " redoubled" };

export function parseContract(text: string): Contract {
  const match = CONTRACT_PATTERN.exec(text);
  if (!match) {
    throw new Error(`Expected a contract such as "3NT", "4SX" or "1CXX"; received "${text}"`);
  }
  return { level: Number(match[1]), strain: match[2] as Strain, doubling: match[3] as Doubling };
}

/** Returns the learner-facing contract, such as "4♠ doubled" for "4SX". */
export function formatContract(contract: string): string {
  const { level, strain, doubling } = parseContract(contract);
  return `${level}${strain === "NT" ? strain : SUIT_SYMBOLS[strain]}${DOUBLING_SUFFIXES[doubling]}`;
}

export function getTrumpSuit(contract: string): Suit | null {
  const { strain } = parseContract(contract);
  return strain === "NT" ? null : strain;
}

export function countTricksToMake(contract: string): number {
  return BOOK_TRICK_COUNT + parseContract(contract).level;
}

export function countTricksToDefeat(contract: string): number {
  return TRICKS_PER_DEAL + 1 - countTricksToMake(contract);
}
