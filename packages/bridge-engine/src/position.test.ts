import fc from "fast-check";
import { dealArbitrary, PROPERTY_OPTIONS } from "../test/arbitraries";
import { parseCards } from "../test/notation";
import { type Card, DECK, SUITS, sortCards } from "./cards";
import { parsePartialHand } from "./hands";
import {
  countTricksWon,
  createPosition,
  getLegalCards,
  getSeatToPlay,
  type Position,
  playCard,
  playCards,
} from "./position";
import { SEATS } from "./seats";

const ENDING = {
  N: parsePartialHand("S:- H:K4 D:2 C:-"),
  E: parsePartialHand("S:- H:A D:K C:9"),
  S: parsePartialHand("S:3 H:- D:5 C:2"),
  W: parsePartialHand("S:- H:Q D:A C:8"),
};

/** Plays `cards` in ENDING, with spades as trump and West on lead. */
function playEnding(cards: string): Position {
  return playCards(createPosition(ENDING, "S", "W"), parseCards(cards));
}

/** Positions reached by `minCardCount` to 52 legal cards from any deal. */
function createPositionArbitrary(minCardCount: number): fc.Arbitrary<Position> {
  const cardIndexes = fc.array(fc.nat(12), { minLength: minCardCount, maxLength: 52, size: "max" });
  return fc
    .tuple(dealArbitrary, fc.constantFrom(null, ...SUITS), fc.constantFrom(...SEATS), cardIndexes)
    .map(([deal, trump, leader, indexes]) => {
      let position = createPosition(deal, trump, leader);
      for (const index of indexes) {
        const legalCards = getLegalCards(position);
        position = playCard(position, legalCards[index % legalCards.length] as Card);
      }
      return position;
    });
}

describe("createPosition", () => {
  test("names the card counts of unequal hands", () => {
    expect(() => createPosition({ ...ENDING, E: ["HA"] }, null, "W")).toThrow("N=3, E=1, S=3, W=3");
  });

  test("names a card that is in two hands", () => {
    expect(() => createPosition({ ...ENDING, E: parseCards("HA DA C9") }, null, "W")).toThrow(
      "Card DA",
    );
  });
});

describe("getLegalCards", () => {
  test.each([
    ["the leader may play any card", "", "HQ DA C8"],
    ["a player follows suit when able", "HQ", "HK H4"],
    ["a player who is void may ruff or discard", "HQ HK HA", "S3 D5 C2"],
  ])("%s", (_, playedCards, legalCards) => {
    expect(getLegalCards(playEnding(playedCards))).toEqual(parseCards(legalCards));
  });

  test("in any position, every held card is legal except a revoke", () => {
    fc.assert(
      fc.property(createPositionArbitrary(0), (position) => {
        const hand = position.hands[getSeatToPlay(position)];
        const ledSuit = position.currentTrick.cards[0]?.[0];
        const canFollow = hand.some((card) => card[0] === ledSuit);
        expect(getLegalCards(position)).toEqual(
          hand.filter((card) => !canFollow || card[0] === ledSuit),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("playCard", () => {
  test("moves the card from the hand to the trick", () => {
    expect(playEnding("HQ")).toMatchObject({
      hands: { W: ["DA", "C8"] },
      currentTrick: { leader: "W", cards: ["HQ"] },
    });
  });

  test("gives the next lead to the winner of the trick", () => {
    expect(playEnding("HQ HK HA S3").currentTrick).toEqual({ leader: "S", cards: [] });
  });

  test("does not mutate the position", () => {
    const position = playEnding("HQ HK HA");
    playCard(position, "S3");
    expect(position).toEqual(playEnding("HQ HK HA"));
  });

  test.each([
    ["a revoke", "D2"],
    ["another player's card", "HA"],
  ] as const)("rejects %s, naming the card and the seat", (_, card) => {
    expect(() => playCard(playEnding("HQ"), card)).toThrow(`${card} is illegal for N`);
  });

  test("uses each card once over any complete deal", () => {
    fc.assert(
      fc.property(createPositionArbitrary(52), ({ completedTricks }) => {
        expect(sortCards(completedTricks.flatMap(({ cards }) => cards))).toEqual(DECK);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 100 },
    );
  });
});

test("countTricksWon credits a trick to both partners", () => {
  const position = playEnding("HQ HK HA S3 D5 DA D2 DK C8 H4 C9 C2");
  expect(SEATS.map((seat) => countTricksWon(position, seat))).toEqual([1, 2, 1, 2]);
});
