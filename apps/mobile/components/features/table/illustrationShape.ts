import { parsePartialHand } from "@tenace/bridge-engine";
import type { Diagram, Illustration } from "@tenace/content";
import { MAX_SINGLE_ROW_CARD_COUNT } from "./handLayout";

const PART_NAMES = [
  "hand",
  "cards",
  "trick",
  "auction",
  "diagram",
  "suitLayout",
  "boardScores",
] as const;

function countIllustrationParts(illustration: Illustration): number {
  return PART_NAMES.filter((name) => illustration[name]).length;
}

export function hasIllustration(illustration: Illustration): boolean {
  return countIllustrationParts(illustration) > 0;
}

function hasSeats({ trick, diagram, suitLayout }: Illustration): boolean {
  return Boolean(trick ?? diagram ?? suitLayout);
}

export function isTallIllustration(illustration: Illustration): boolean {
  return (
    hasSeats(illustration) ||
    illustration.boardScores !== undefined ||
    countIllustrationParts(illustration) > 1
  );
}

/** Removes the auction from an illustration of card play. */
export function omitContextAuction(illustration: Illustration): Illustration {
  return hasSeats(illustration) ? { ...illustration, auction: undefined } : illustration;
}

/** Whether every hand of `diagram` fits in one row of cards, at every trick. */
export function isShortEnding(diagram: Diagram): boolean {
  return parsePartialHand(diagram.deal.S).length <= MAX_SINGLE_ROW_CARD_COUNT;
}
