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

/** Returns a line that identifies `item` in a list: its hand if it asks for a call, else its prompt. */
export function describeItem(item: Item): string {
  const isBiddingItem =
    item.kind === "bid" || (item.kind === "mc" && item.assertion?.type === "bidPromise");
  return isBiddingItem && item.hand ? formatHoldings(parseHand(item.hand)) : item.prompt;
}
