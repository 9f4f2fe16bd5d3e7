import {
  type Card,
  findDuplicateCard,
  findPlayedCard,
  getAuctionResult,
  HAND_SIZE,
  parseHand,
  validateAuction,
} from "@tenace/bridge-engine";
import { getDiagramPosition } from "../diagram";
import type { Diagram, Illustration, TableAuction } from "../schema";
import { listLayoutCards } from "./answers/itemFields";
import { catchProblems, checkCondition, type Problem } from "./problem";

function checkDistinctCards(field: string, cards: readonly Card[]): Problem[] {
  const duplicateCard = findDuplicateCard(cards);
  return checkCondition(!duplicateCard, field, `Card ${duplicateCard} appears twice`);
}

function checkDeal(diagram: Diagram): Problem[] {
  const earlierTrickCount = HAND_SIZE - getDiagramPosition(diagram, []).hands.N.length;
  const { leader, declarerTrickCount } = diagram;
  const isEnding = earlierTrickCount > 0;
  return [
    ...checkCondition(
      isEnding === (leader !== undefined) && isEnding === (declarerTrickCount !== undefined),
      "diagram.leader",
      "An ending needs leader and declarerTrickCount; a full deal has neither",
    ),
    ...checkCondition(
      (declarerTrickCount ?? 0) <= earlierTrickCount,
      "diagram.declarerTrickCount",
      `Expected at most ${earlierTrickCount}; received ${declarerTrickCount}`,
    ),
  ];
}

function checkDiagram(diagram: Diagram): Problem[] {
  const dealProblems = catchProblems("diagram.deal", () => checkDeal(diagram));
  if (dealProblems.length > 0) return dealProblems;
  return catchProblems("diagram.playedCards", () => {
    getDiagramPosition(diagram);
    return [];
  });
}

function checkAuction(auction: TableAuction, diagram: Diagram | undefined): Problem[] {
  validateAuction(auction);
  if (!diagram) return [];
  const result = getAuctionResult(auction);
  return checkCondition(
    result?.contract === diagram.contract && result.declarer === diagram.declarer,
    "auction",
    `Ends in ${result?.contract} by ${result?.declarer}; the diagram has ${diagram.contract} by ${diagram.declarer}`,
  );
}

/** The table has room for one figure, a hand and an auction. A diagram includes the hands. */
function checkCombination({
  hand,
  cards,
  trick,
  diagram,
  suitLayout,
  boardScores,
}: Illustration): Problem[] {
  const figureCount = [cards, trick, diagram, suitLayout, boardScores].filter(Boolean).length;
  return [
    ...checkCondition(
      figureCount <= 1,
      "illustration",
      "Use one of cards, trick, diagram, suitLayout and boardScores",
    ),
    ...checkCondition(!(hand && diagram), "hand", "A diagram already shows the hands"),
    ...checkCondition(
      !(hand && trick && findPlayedCard(trick, "S")),
      "trick",
      "South holds the 13 cards of hand, so South cannot have played to the trick",
    ),
  ];
}

export function checkIllustration(illustration: Illustration): Problem[] {
  const { hand, cards, trick, auction, diagram, suitLayout } = illustration;
  return [
    ...checkCombination(illustration),
    ...(cards ? checkDistinctCards("cards", cards) : []),
    ...(trick
      ? checkDistinctCards("trick", [...trick.cards, ...(hand ? parseHand(hand) : [])])
      : []),
    ...(suitLayout ? checkDistinctCards("suitLayout", listLayoutCards(suitLayout)) : []),
    ...(diagram ? checkDiagram(diagram) : []),
    ...(auction ? catchProblems("auction", () => checkAuction(auction, diagram)) : []),
  ];
}
