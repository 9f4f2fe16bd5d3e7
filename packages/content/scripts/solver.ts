import {
  type Card,
  formatHand,
  getLegalCards,
  getRankValue,
  getSuit,
  type Position,
  SEATS,
  SUITS,
} from "@tenace/bridge-engine";
import koffi from "koffi";

/** The `futureTricks` struct of libdds. `equals` is a bitmask of lower, equivalent ranks. */
interface FutureTricks {
  cards: number;
  suit: Int32Array;
  rank: Int32Array;
  equals: Int32Array;
  score: Int32Array;
}

const NOTRUMP_INDEX = 4;
const TARGET_MAXIMUM = -1;
const SOLUTIONS_ALL_CARDS = 3;
const MODE_ALWAYS_SEARCH = 1;
const RETURN_NO_FAULT = 1;

koffi.struct("dealPBN", {
  trump: "int",
  first: "int",
  currentTrickSuit: "int[3]",
  currentTrickRank: "int[3]",
  remainCards: "char[80]",
});
koffi.struct("futureTricks", {
  nodes: "int",
  cards: "int",
  suit: "int[13]",
  rank: "int[13]",
  equals: "int[13]",
  score: "int[13]",
});
const solveBoard = koffi
  .load("libdds.so.0")
  .func(
    "int SolveBoardPBN(dealPBN deal, int target, int solutions, int mode, _Out_ futureTricks *result, int threadIndex)",
  );

function formatPbnDeal({ hands }: Position): string {
  const pbnHands = SEATS.map((seat) =>
    formatHand(hands[seat])
      .replace(/[SHDC]:|-/g, "")
      .replaceAll(" ", "."),
  );
  return `N:${pbnHands.join(" ")}`;
}

function findCardScore(result: FutureTricks, card: Card): number {
  const score = result.score.slice(0, result.cards).find((_, index) => {
    const rankMask = (1 << (result.rank[index] ?? 0)) | (result.equals[index] ?? 0);
    return (
      result.suit[index] === SUITS.indexOf(getSuit(card)) &&
      (rankMask & (1 << getRankValue(card))) !== 0
    );
  });
  if (score === undefined) throw new Error(`SolveBoardPBN returned no score for card ${card}`);
  return score;
}

/** Maps each legal card to the remaining tricks, this one included, that the side to play takes. */
export function solvePosition(position: Position): Map<Card, number> {
  const { leader, cards } = position.currentTrick;
  const padValues = (values: number[]): number[] => [...values, 0, 0, 0].slice(0, 3);
  const deal = {
    trump: position.trump ? SUITS.indexOf(position.trump) : NOTRUMP_INDEX,
    first: SEATS.indexOf(leader),
    currentTrickSuit: padValues(cards.map((card) => SUITS.indexOf(getSuit(card)))),
    currentTrickRank: padValues(cards.map(getRankValue)),
    remainCards: formatPbnDeal(position),
  };
  const result = {} as FutureTricks;
  const status = solveBoard(
    deal,
    TARGET_MAXIMUM,
    SOLUTIONS_ALL_CARDS,
    MODE_ALWAYS_SEARCH,
    result,
    0,
  );
  if (status !== RETURN_NO_FAULT) {
    throw new Error(`SolveBoardPBN returned status ${status} for "${deal.remainCards}"`);
  }
  return new Map(getLegalCards(position).map((card) => [card, findCardScore(result, card)]));
}
