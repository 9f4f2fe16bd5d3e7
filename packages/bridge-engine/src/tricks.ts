import { type Card, getRankValue, getSuit, type Suit } from "./cards";
import { rotateSeat, SEATS, type Seat } from "./seats";

export const CARDS_PER_TRICK = SEATS.length;

/** `cards` are in playing order, clockwise from `leader`. */
export interface Trick {
  readonly leader: Seat;
  readonly cards: readonly Card[];
}

/** Returns the card that is winning so far. */
export function getWinningCard({ cards }: Trick, trump: Suit | null): Card {
  if (cards.length === 0) throw new Error("Expected a trick with at least 1 card; received 0");
  return cards.reduce((winningCard, card) => {
    const isHigher =
      getSuit(card) === getSuit(winningCard)
        ? getRankValue(card) > getRankValue(winningCard)
        : getSuit(card) === trump;
    return isHigher ? card : winningCard;
  });
}

/** Returns the seat that is winning so far. */
export function getTrickWinner(trick: Trick, trump: Suit | null): Seat {
  return rotateSeat(trick.leader, trick.cards.indexOf(getWinningCard(trick, trump)));
}

export function findPlayedCard({ leader, cards }: Trick, seat: Seat): Card | undefined {
  return cards.find((_, index) => rotateSeat(leader, index) === seat);
}
