import { getOpeningBid, parseHand } from "@tenace/bridge-engine";
import {
  type BidItem,
  findItem,
  findItemQuiz,
  findPackLesson,
  type Item,
  type Lesson,
} from "@tenace/content";
import type { Attempt } from "./progress";

const ALL_OPENINGS_PACK_ID = "auction-all-openings";

/** An item key is the id of a written item, or the hand string of a generated one. */
export function isGeneratedHandKey(itemKey: string): boolean {
  return itemKey.startsWith("S:");
}

export function getAttemptItemKey({ id, itemId, generatedHand }: Attempt): string {
  const itemKey = itemId ?? generatedHand;
  if (itemKey === null) throw new Error(`Attempt "${id}" has neither itemId nor generatedHand`);
  return itemKey;
}

export function createHandItem(hand: string): BidItem {
  const answer = getOpeningBid(parseHand(hand)).call;
  return {
    id: hand,
    kind: "bid",
    prompt: "What is your opening bid?",
    hand,
    answer,
    explanation: "",
  };
}

export function findItemByKey(itemKey: string): Item | undefined {
  return isGeneratedHandKey(itemKey) ? createHandItem(itemKey) : findItem(itemKey);
}

/** Returns the coaching cards that teach `item`. An extra set has none, except for opening bids. */
export function findCoachingLesson(item: Item): Lesson | undefined {
  const quiz = findItemQuiz(item.id);
  if (quiz && !quiz.isExtra) return findPackLesson(quiz.packId, "cards");
  return item.kind === "bid" ? findPackLesson(ALL_OPENINGS_PACK_ID, "cards") : undefined;
}
