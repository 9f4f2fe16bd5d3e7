import {
  type Card,
  getLegalCards,
  getPartner,
  getSeatToPlay,
  getStandardLead,
  getSuit,
  getSuitCards,
  isSameSide,
  type Position,
  playCards,
  sortCards,
} from "@tenace/bridge-engine";
import type { PlayAnalysis } from "../analysis";
import { getDiagramPosition, isOpeningLead } from "../diagram";
import type { PlayItem } from "../schema";
import { catchProblems, checkCondition, type Problem } from "./problem";

export type AnalysisSource = (item: PlayItem) => PlayAnalysis | undefined;

function listAcceptedCards(item: PlayItem): Card[] {
  return sortCards([item.answer, ...item.alternativeAnswers]);
}

function checkVisibleSeats({ diagram }: PlayItem, position: Position): Problem[] {
  const { declarer, visibleSeats } = diagram;
  const seatToPlay = getSeatToPlay(position);
  if (isOpeningLead(diagram)) {
    return checkCondition(
      visibleSeats.join() === seatToPlay,
      "diagram.visibleSeats",
      `An opening lead shows only ${seatToPlay}`,
    );
  }
  const requiredSeats = [
    getPartner(declarer),
    isSameSide(seatToPlay, declarer) ? declarer : seatToPlay,
  ];
  return checkCondition(
    requiredSeats.every((seat) => visibleSeats.includes(seat)),
    "diagram.visibleSeats",
    `${seatToPlay} is to play, so ${requiredSeats.join(" and ")} must be visible`,
  );
}

function checkOpeningLead(item: PlayItem, position: Position): Problem[] {
  const hand = position.hands[getSeatToPlay(position)];
  return [
    ...checkCondition(item.auction !== undefined, "auction", "An opening lead shows the auction"),
    ...listAcceptedCards(item).flatMap((card) => {
      const standardLead = getStandardLead(hand, getSuit(card), position.trump);
      return checkCondition(
        card === standardLead,
        "answer",
        `The standard lead is ${standardLead ?? "disputed"}; the key is ${card}`,
      );
    }),
  ];
}

function checkLegality(item: PlayItem, position: Position): Problem[] {
  const illegalCard = listAcceptedCards(item).find(
    (card) => !getLegalCards(position).includes(card),
  );
  return [
    ...checkCondition(
      !illegalCard,
      "answer",
      `Card ${illegalCard} is illegal for ${getSeatToPlay(position)}`,
    ),
    ...catchProblems("solutionCards", () => {
      playCards(position, item.solutionCards);
      return checkCondition(
        item.solutionCards[0] === item.answer,
        "solutionCards",
        `Expected ${item.answer} first`,
      );
    }),
  ];
}

function checkWrongCardExplanations(item: PlayItem, position: Position): Problem[] {
  const wrongCards = getLegalCards(position).filter(
    (card) => !listAcceptedCards(item).includes(card),
  );
  const keys = Object.keys(item.wrongAnswerExplanations);
  const unusedKey = keys.find(
    (key) => !wrongCards.some((card) => key === card || key === getSuit(card)),
  );
  const unexplainedCards = wrongCards.filter(
    (card) => !keys.includes(card) && !keys.includes(getSuit(card)),
  );
  return [
    ...checkCondition(wrongCards.length > 0, "alternativeAnswers", "Every legal card is accepted"),
    ...checkCondition(
      !unusedKey,
      "wrongAnswerExplanations",
      `Key "${unusedKey}" matches no legal wrong card`,
    ),
    ...checkCondition(
      unexplainedCards.length === 0,
      "wrongAnswerExplanations",
      `No reason covers ${unexplainedCards.join(" ")}`,
    ),
  ];
}

/** Two cards of a hand are equivalent when no card still in play ranks between them. */
function checkEquivalentCards(item: PlayItem, position: Position): Problem[] {
  const acceptedCards = listAcceptedCards(item);
  const cardsInPlay = sortCards([
    ...Object.values(position.hands).flat(),
    ...position.currentTrick.cards,
  ]);
  const omittedCard = getLegalCards(position).find((card) => {
    const suitCards = getSuitCards(cardsInPlay, getSuit(card));
    const index = suitCards.indexOf(card);
    const neighbors = [suitCards[index - 1], suitCards[index + 1]];
    return (
      !acceptedCards.includes(card) &&
      acceptedCards.some((accepted) => neighbors.includes(accepted))
    );
  });
  return checkCondition(
    !omittedCard,
    "alternativeAnswers",
    `Card ${omittedCard} is equivalent to an accepted card`,
  );
}

function checkTrickCounts(item: PlayItem, position: Position, analysis: PlayAnalysis): Problem[] {
  const { declarerTrickCounts, solutionTrickCount } = analysis;
  const trickCounts = Object.values(declarerTrickCounts);
  const isDeclaring = isSameSide(getSeatToPlay(position), item.diagram.declarer);
  const bestTrickCount = isDeclaring ? Math.max(...trickCounts) : Math.min(...trickCounts);
  const bestCards = getLegalCards(position).filter(
    (card) => declarerTrickCounts[card] === bestTrickCount,
  );
  const acceptedCards = listAcceptedCards(item);
  const isKeyValid =
    item.gradingBasis === "tricks"
      ? acceptedCards.join() === bestCards.join()
      : acceptedCards.every((card) => bestCards.includes(card));
  return [
    ...checkCondition(
      isKeyValid,
      "answer",
      `The best cards are [${bestCards.join(" ")}]; the key is [${acceptedCards.join(" ")}]. Declarer's tricks: ${JSON.stringify(declarerTrickCounts)}`,
    ),
    ...checkCondition(
      solutionTrickCount === declarerTrickCounts[item.answer],
      "solutionCards",
      `The line leads to ${solutionTrickCount} tricks for declarer; best play after ${item.answer} leads to ${declarerTrickCounts[item.answer]}`,
    ),
  ];
}

/** Expects a diagram that has passed `checkIllustration`. */
export function checkPlayItem(item: PlayItem, getAnalysis: AnalysisSource): Problem[] {
  const position = getDiagramPosition(item.diagram);
  const legalityProblems = checkLegality(item, position);
  if (legalityProblems.length > 0) return legalityProblems;

  const analysis = getAnalysis(item);
  return [
    ...checkVisibleSeats(item, position),
    ...checkWrongCardExplanations(item, position),
    ...(isOpeningLead(item.diagram) ? checkOpeningLead(item, position) : []),
    ...(item.gradingBasis === "odds" ? checkEquivalentCards(item, position) : []),
    ...(analysis
      ? checkTrickCounts(item, position, analysis)
      : [
          {
            field: "diagram",
            message: "No solver results for this position; run `npm run content:analyze`",
          },
        ]),
  ];
}
