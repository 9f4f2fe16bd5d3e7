import { type Card, findDuplicateCard, getSuit, getSuitCards, type Suit } from "./cards";
import { formatHand, type Hand } from "./hands";
import { isSameSide, rotateSeat, SEATS, type Seat } from "./seats";
import { CARDS_PER_TRICK, getTrickWinner, type Trick } from "./tricks";

export type Deal = Readonly<Record<Seat, Hand>>;

/** A moment in the play. `hands` holds the cards not yet played. */
export interface Position {
  readonly hands: Deal;
  readonly trump: Suit | null;
  readonly completedTricks: readonly Trick[];
  readonly currentTrick: Trick;
}

/** Throws unless the four hands are equally long and share no card. */
export function createPosition(hands: Deal, trump: Suit | null, leader: Seat): Position {
  if (SEATS.some((seat) => hands[seat].length !== hands[leader].length)) {
    const cardCounts = SEATS.map((seat) => `${seat}=${hands[seat].length}`).join(", ");
    throw new Error(`Expected hands of equal length; received ${cardCounts}`);
  }
  const duplicateCard = findDuplicateCard(SEATS.flatMap((seat) => hands[seat]));
  if (duplicateCard) throw new Error(`Card ${duplicateCard} is in more than one hand`);
  return { hands, trump, completedTricks: [], currentTrick: { leader, cards: [] } };
}

export function getSeatToPlay({ currentTrick }: Position): Seat {
  return rotateSeat(currentTrick.leader, currentTrick.cards.length);
}

export function getLegalCards(position: Position): readonly Card[] {
  const hand = position.hands[getSeatToPlay(position)];
  const [ledCard] = position.currentTrick.cards;
  const followingCards = ledCard ? getSuitCards(hand, getSuit(ledCard)) : [];
  return followingCards.length > 0 ? followingCards : hand;
}

/** Throws when the seat to play does not hold `card` or could follow suit. */
export function playCard(position: Position, card: Card): Position {
  const seat = getSeatToPlay(position);
  const hand = position.hands[seat];
  if (!getLegalCards(position).includes(card)) {
    const trickCards = position.currentTrick.cards.join(" ");
    throw new Error(
      `Card ${card} is illegal for ${seat}, who holds "${formatHand(hand)}", on trick [${trickCards}]`,
    );
  }
  const hands = { ...position.hands, [seat]: hand.filter((heldCard) => heldCard !== card) };
  const trick = { ...position.currentTrick, cards: [...position.currentTrick.cards, card] };
  if (trick.cards.length < CARDS_PER_TRICK) return { ...position, hands, currentTrick: trick };
  return {
    ...position,
    hands,
    completedTricks: [...position.completedTricks, trick],
    currentTrick: { leader: getTrickWinner(trick, position.trump), cards: [] },
  };
}

export function playCards(position: Position, cards: readonly Card[]): Position {
  return cards.reduce(playCard, position);
}

/** Counts the completed tricks won by `seat` and its partner. */
export function countTricksWon({ completedTricks, trump }: Position, seat: Seat): number {
  return completedTricks.filter((trick) => isSameSide(getTrickWinner(trick, trump), seat)).length;
}
