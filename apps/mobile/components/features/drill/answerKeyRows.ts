import {
  type Card,
  formatCard,
  formatRank,
  getLegalCards,
  getRank,
  getSuit,
  getSuitCards,
  isCard,
  parseCard,
  SUIT_NAMES,
  SUITS,
  sortCards,
} from "@tenace/bridge-engine";
import type { Item, PlayItem } from "@tenace/content";
import { getDiagramPosition } from "@tenace/content";
import { type DrillAnswer, describeCardOutcome, formatAnswer } from "@tenace/learning-engine";
import type { AnswerKeyRow } from "./AnswerKey";

/** Names each suit once, as in "♠A, K or ♥3". A whole suit of three or more is "Any spade". */
function formatAcceptedCards({ answer, alternativeAnswers, diagram }: PlayItem): string {
  const cards = sortCards([answer, ...alternativeAnswers]);
  const suitCards = getSuitCards(getLegalCards(getDiagramPosition(diagram)), getSuit(answer));
  if (cards.length > 2 && cards.join() === sortCards(suitCards).join())
    return `Any ${SUIT_NAMES[getSuit(answer)]}`;

  const names = SUITS.flatMap((suit) =>
    getSuitCards(cards, suit).map((card, index) =>
      index === 0 ? formatCard(card) : formatRank(getRank(card)),
    ),
  );
  return names.join(", ").replace(/, (\S+)$/, " or $1");
}

/** Returns the row that gives the correct answer after a miss. */
export function getCorrectAnswerRow(item: Item): AnswerKeyRow {
  if (item.kind === "play") {
    const label = item.alternativeAnswers.length > 0 ? "Correct cards" : "Correct card";
    return { label, answer: formatAcceptedCards(item), isCorrect: true };
  }
  const callLabel = item.answer === "Pass" ? "Correct call" : "Correct bid";
  const label = item.kind === "bid" ? callLabel : "Correct answer";
  return { label, answer: formatAnswer(item, item.answer), isCorrect: true };
}

/** Compares the tricks that a right and a wrong card take. Empty unless tricks decide the answer. */
export function listOutcomeRows({ item, grade }: DrillAnswer): AnswerKeyRow[] {
  if (item.kind !== "play" || describeCardOutcome(item, item.answer) === undefined) return [];

  const createRow = (label: string, card: Card, isCorrect: boolean): AnswerKeyRow => ({
    label,
    answer: formatCard(card),
    isCorrect,
    outcome: describeCardOutcome(item, card),
  });
  const chosenRow = createRow("Yours", parseCard(grade.chosen), grade.isCorrect);
  if (!grade.isCorrect)
    return [
      { ...createRow("Correct", item.answer, true), answer: formatAcceptedCards(item) },
      chosenRow,
    ];

  // After a correct answer, the comparison is with the first wrong card that has its own reason.
  const wrongCard = Object.keys(item.wrongAnswerExplanations).find(isCard);
  return wrongCard
    ? [chosenRow, createRow("Other", wrongCard, false)]
    : [{ ...chosenRow, label: "Result" }];
}
