import type { Illustration } from "@tenace/content";

/** For each kind of illustration, a measure of the space that it needs; 0 when it is absent. */
export const ILLUSTRATION_SIZES = {
  hand: ({ hand = "" }) => Math.max(...hand.split(" ").map((holding) => holding.length)),
  cards: ({ cards }) => cards?.length ?? 0,
  trick: ({ trick }) => trick?.cards.length ?? 0,
  auction: ({ auction }) => auction?.calls.length ?? 0,
  diagram: ({ diagram }) =>
    diagram?.visibleSeats.map((seat) => diagram.deal[seat]).join("").length ?? 0,
  "suit-layout": ({ suitLayout }) => Object.values(suitLayout?.holdings ?? {}).join("").length,
  "board-scores": ({ boardScores }) => boardScores?.otherScores.length ?? 0,
} satisfies Record<string, (illustration: Illustration) => number>;
