import {
  type Card,
  countTricksWon,
  createPosition,
  getOpeningLeader,
  getSeatToPlay,
  getTrumpSuit,
  isSameSide,
  mapSeats,
  type Position,
  parsePartialHand,
  playCards,
  type Seat,
  TRICKS_PER_DEAL,
} from "@tenace/bridge-engine";
import type { Diagram } from "./schema";

export interface TrickTally {
  readonly declarerTrickCount: number;
  readonly defenderTrickCount: number;
}

/** A table reads its diagram many times in one render, so each deal is parsed once. */
const startingPositions = new WeakMap<Diagram, Position>();

function createStartingPosition(diagram: Diagram): Position {
  const hands = mapSeats((seat) => parsePartialHand(diagram.deal[seat]));
  const leader = diagram.leader ?? getOpeningLeader(diagram.declarer);
  return createPosition(hands, getTrumpSuit(diagram.contract), leader);
}

/** Returns the position after `cards`, which default to the diagram's `playedCards`. */
export function getDiagramPosition(
  diagram: Diagram,
  cards: readonly Card[] = diagram.playedCards,
): Position {
  const startingPosition = startingPositions.get(diagram) ?? createStartingPosition(diagram);
  startingPositions.set(diagram, startingPosition);
  return playCards(startingPosition, cards);
}

/**
 * Returns the seat from which the learner sees the table: the only face-up hand besides dummy,
 * or else the player who chooses the next card.
 */
export function getLearnerSeat(diagram: Diagram): Seat {
  const { declarer, visibleSeats } = diagram;
  const [onlySeat, ...otherSeats] = visibleSeats.filter(
    (seat) => seat === declarer || !isSameSide(seat, declarer),
  );
  if (onlySeat && otherSeats.length === 0) return onlySeat;
  const seatToPlay = getSeatToPlay(getDiagramPosition(diagram));
  return isSameSide(seatToPlay, declarer) ? declarer : seatToPlay;
}

export function isOpeningLead(diagram: Diagram): boolean {
  return diagram.leader === undefined && diagram.playedCards.length === 0;
}

/** Counts each side's tricks at `position`, including those won before an ending starts. */
export function getTrickTally(diagram: Diagram, position: Position): TrickTally {
  const declarerTrickCount =
    (diagram.declarerTrickCount ?? 0) + countTricksWon(position, diagram.declarer);
  const remainingTrickCount = position.hands[getSeatToPlay(position)].length;
  return {
    declarerTrickCount,
    defenderTrickCount: TRICKS_PER_DEAL - remainingTrickCount - declarerTrickCount,
  };
}
