import { parseHand } from "@tenace/bridge-engine";
import type { Item } from "@tenace/content";
import { type DrillAnswer, formatAnswer } from "@tenace/learning-engine";
import { formatHoldings } from "@/text/holdings";

/** Quotes an answer of several words, so that it reads as part of a sentence. */
function quoteAnswer(item: Item, answer: string): string {
  const text = formatAnswer(item, answer);
  return text.includes(" ") && !text.includes("“") ? `“${text}”` : text;
}

export function describeChoice({ item, grade }: DrillAnswer): string {
  return `You ${item.kind === "play" ? "played" : "chose"} ${quoteAnswer(item, grade.chosen)}`;
}

export function describeMiss(answer: DrillAnswer): string {
  return `${describeChoice(answer)} · correct is ${quoteAnswer(answer.item, answer.item.answer)}`;
}

/** Identifies `item` in a list: an opening bid by its hand, any other by its prompt and any hand. */
export function describeItem(item: Item): string {
  if (item.kind === "play" || !item.hand) return item.prompt;
  const holdings = formatHoldings(parseHand(item.hand));
  return item.kind === "bid" ? holdings : `${item.prompt}\n${holdings}`;
}

/**
 * Returns the explanation as Markdown. A reason written for the wrong answer starts by naming that
 * answer, so that its "this" is not read as the correct one. A bid's reason already names the call.
 */
export function formatExplanation({ item, grade }: DrillAnswer): string {
  if (item.kind === "bid" || grade.explanation === item.explanation) return grade.explanation;
  const chosenText = formatAnswer(item, grade.chosen);
  const subject = /^(Yes|No)$| /.test(chosenText) ? "your answer" : chosenText;
  return `**Why not ${subject}?** ${grade.explanation}`;
}
