import {
  explainOpeningBid,
  formatCall,
  formatCard,
  getLegalCards,
  getSuit,
  parseCard,
  parseHand,
  parseOpeningCall,
} from "@tenace/bridge-engine";
import {
  type BidItem,
  type ChoiceItem,
  getDiagramPosition,
  type Item,
  type PlayItem,
} from "@tenace/content";

export interface Grade {
  readonly chosen: string;
  readonly isCorrect: boolean;
  /** Markdown: the reason for the chosen answer, then the item's own explanation. */
  readonly explanation: string;
}

function createGrade(
  item: Item,
  chosen: string,
  isCorrect: boolean,
  reason: string | undefined,
): Grade {
  return {
    chosen,
    isCorrect,
    explanation: [reason, item.explanation].filter(Boolean).join("\n\n"),
  };
}

function gradeChoice(item: ChoiceItem, chosen: string): Grade {
  if (!item.options.includes(chosen))
    throw new Error(`"${chosen}" is not an option of item "${item.id}"`);
  return createGrade(item, chosen, chosen === item.answer, item.wrongAnswerExplanations[chosen]);
}

function gradeBid(item: BidItem, chosen: string): Grade {
  const reason = explainOpeningBid(parseHand(item.hand), parseOpeningCall(chosen));
  return createGrade(item, chosen, chosen === item.answer, reason);
}

function gradePlay(item: PlayItem, chosen: string): Grade {
  const card = parseCard(chosen);
  if (!getLegalCards(getDiagramPosition(item.diagram)).includes(card)) {
    throw new Error(`Card ${card} is illegal in item "${item.id}"`);
  }
  const isCorrect = card === item.answer || item.alternativeAnswers.includes(card);
  const reason = item.wrongAnswerExplanations[card] ?? item.wrongAnswerExplanations[getSuit(card)];
  return createGrade(item, chosen, isCorrect, isCorrect ? undefined : reason);
}

/** Throws when `chosen` is not one of the item's options, calls or legal cards. */
export function gradeAnswer(item: Item, chosen: string): Grade {
  if (item.kind === "mc") return gradeChoice(item, chosen);
  return item.kind === "bid" ? gradeBid(item, chosen) : gradePlay(item, chosen);
}

/** Returns an answer as the learner sees it, such as "1♠" for "1S". */
export function formatAnswer(item: Item, answer: string): string {
  if (item.kind === "mc") return answer;
  return item.kind === "bid" ? formatCall(parseOpeningCall(answer)) : formatCard(parseCard(answer));
}
