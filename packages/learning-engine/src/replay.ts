import {
  CARDS_PER_TRICK,
  type Card,
  type Deal,
  getLegalCards,
  getSeatToPlay,
  getSuit,
  type Position,
  playCard,
  playCards,
  type Seat,
  type Trick,
} from "@tenace/bridge-engine";
import {
  type Diagram,
  getDiagramPosition,
  getTrickTally,
  type PlayItem,
  type TrickTally,
} from "@tenace/content";

/** What the table shows at one moment of a deal. */
export interface TableFrame {
  readonly hands: Deal;
  readonly trick: Trick;
  /** From 1 to 13. */
  readonly trickNumber: number;
  readonly tally: TrickTally;
  /** Null while a complete trick is on the table. */
  readonly seatToPlay: Seat | null;
}

export interface Replay {
  /** The deal before its first card, then after each card through the end of the right line. */
  readonly frames: readonly TableFrame[];
  /** The index of the frame in which the right card is played. */
  readonly answerIndex: number;
  /** The table with the learner's card on it. */
  readonly chosenFrame: TableFrame;
  /** Whether the right line starts with the learner's card. */
  readonly followsChosenCard: boolean;
}

function createOpenFrame(diagram: Diagram, position: Position): TableFrame {
  const tally = getTrickTally(diagram, position);
  return {
    hands: position.hands,
    trick: position.currentTrick,
    trickNumber: tally.declarerTrickCount + tally.defenderTrickCount + 1,
    tally,
    seatToPlay: getSeatToPlay(position),
  };
}

/** Like `createOpenFrame`, but a trick that has just been completed stays on the table. */
function createPlayedFrame(diagram: Diagram, position: Position): TableFrame {
  const frame = createOpenFrame(diagram, position);
  const lastTrick = position.completedTricks.at(-1);
  if (!lastTrick || frame.trick.cards.length > 0) return frame;
  return { ...frame, trick: lastTrick, trickNumber: frame.trickNumber - 1, seatToPlay: null };
}

/** Returns the table at the moment of the question. */
export function getQuestionFrame(diagram: Diagram): TableFrame {
  return createOpenFrame(diagram, getDiagramPosition(diagram));
}

/** Returns one frame for each trick completed before the question. */
export function listEarlierTrickFrames(diagram: Diagram): TableFrame[] {
  const trickCount = Math.floor(diagram.playedCards.length / CARDS_PER_TRICK);
  return Array.from({ length: trickCount }, (_, index) => {
    const cards = diagram.playedCards.slice(0, (index + 1) * CARDS_PER_TRICK);
    return createPlayedFrame(diagram, getDiagramPosition(diagram, cards));
  });
}

/** True when `cards` is legal and gives every trick to the same seat as `referenceCards`. */
function isEquivalentLine(
  start: Position,
  cards: readonly Card[],
  referenceCards: readonly Card[],
): boolean {
  let position = start;
  for (const card of cards) {
    if (!getLegalCards(position).includes(card)) return false;
    position = playCard(position, card);
  }
  return getSeatToPlay(position) === getSeatToPlay(playCards(start, referenceCards));
}

/** Exchanges an equally good `chosenCard` with the key, where the line is otherwise unchanged. */
function getSolutionLine(item: PlayItem, position: Position, chosenCard: Card): readonly Card[] {
  const { answer, alternativeAnswers, solutionCards } = item;
  if (!alternativeAnswers.includes(chosenCard) || getSuit(chosenCard) !== getSuit(answer))
    return solutionCards;
  const exchangedLine = solutionCards.map((card) => {
    if (card === answer) return chosenCard;
    return card === chosenCard ? answer : card;
  });
  return isEquivalentLine(position, exchangedLine, solutionCards) ? exchangedLine : solutionCards;
}

export function buildReplay(item: PlayItem, chosenCard: Card): Replay {
  const { diagram } = item;
  const questionPosition = getDiagramPosition(diagram);
  const solutionLine = getSolutionLine(item, questionPosition, chosenCard);

  let position = getDiagramPosition(diagram, []);
  const frames = [createOpenFrame(diagram, position)];
  for (const card of [...diagram.playedCards, ...solutionLine]) {
    position = playCard(position, card);
    frames.push(createPlayedFrame(diagram, position));
  }
  return {
    frames,
    answerIndex: diagram.playedCards.length + 1,
    chosenFrame: createPlayedFrame(diagram, playCard(questionPosition, chosenCard)),
    followsChosenCard: solutionLine[0] === chosenCard,
  };
}
