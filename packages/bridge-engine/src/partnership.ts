import { SUITS, type Suit } from "./cards";
import type { SuitLengths } from "./evaluation";
import type { ContractCategory } from "./scoring";

const MIN_FIT_LENGTH = 8;

/** Returns the suits in which the two hands are known to hold eight or more cards. */
export function listFitSuits(lengths: SuitLengths, partnerLengths: Partial<SuitLengths>): Suit[] {
  return SUITS.filter((suit) => lengths[suit] + (partnerLengths[suit] ?? 0) >= MIN_FIT_LENGTH);
}

/** Returns what a partnership with `combinedPoints` aims for in notrump or a major. */
export function getTargetCategory(combinedPoints: number): ContractCategory {
  if (combinedPoints >= 37) return "Grand slam";
  if (combinedPoints >= 33) return "Small slam";
  return combinedPoints >= 25 ? "Game" : "Part-score";
}
