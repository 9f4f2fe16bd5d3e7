import fc from "fast-check";
import {
  countHighCardPoints,
  DECK,
  type Deal,
  getSuitCards,
  type Hand,
  mapSeats,
  SEATS,
  SUITS,
  type SuitLengths,
  sortCards,
} from "../src";

export const PROPERTY_OPTIONS = { seed: 52, numRuns: 1000 };

function listAllSuitLengths(): SuitLengths[] {
  const allLengths: SuitLengths[] = [];
  for (let S = 0; S <= 13; S++) {
    for (let H = 0; S + H <= 13; H++) {
      for (let D = 0; S + H + D <= 13; D++) allLengths.push({ S, H, D, C: 13 - S - H - D });
    }
  }
  return allLengths;
}

/** The 560 ways to divide 13 cards among four suits. */
export const ALL_SUIT_LENGTHS = listAllSuitLengths();

const shuffledHandArbitrary = fc
  .shuffledSubarray([...DECK], { minLength: 13, maxLength: 13 })
  .map(sortCards);

const uniformShapeHandArbitrary = fc.constantFrom(...ALL_SUIT_LENGTHS).chain((lengths) => {
  const holdings = SUITS.map((suit) =>
    fc.subarray(getSuitCards(DECK, suit), { minLength: lengths[suit], maxLength: lengths[suit] }),
  );
  return fc.tuple(...holdings).map((suitCards) => suitCards.flat());
});

/** Mixes shuffled hands with the voids and very long suits that a shuffle rarely deals. */
export const handArbitrary: fc.Arbitrary<Hand> = fc.oneof(
  shuffledHandArbitrary,
  uniformShapeHandArbitrary,
);

/** Hands of 0 to 21 HCP, the range of the opening rules. */
export const openingHandArbitrary = handArbitrary.filter((hand) => countHighCardPoints(hand) <= 21);

export const dealArbitrary: fc.Arbitrary<Deal> = fc
  .shuffledSubarray([...DECK], { minLength: 52 })
  .map((deck) =>
    mapSeats((seat) => sortCards(deck.filter((_, index) => SEATS[index % 4] === seat))),
  );
