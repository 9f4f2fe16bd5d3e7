import { createSeededRandom } from "@tenace/bridge-engine/test/seededRandom";
import type { Item } from "@tenace/content";
import { getTopicQuiz } from "@tenace/content/test/catalogItems";
import { createHandDealer, shuffleTimedItems } from "@tenace/learning-engine";

/** A new learner's Daily session is the first quiz of the Card room. */
export const FIRST_DAILY_ITEMS = getTopicQuiz("card").loadPack().items;

/** The `seed` launch parameter for which Endless and Timed ask the items listed here. */
export const SEED = 3;

/** Matches the spoken label of a trick with all four cards. */
export const COMPLETE_TRICK_PATTERN = /^This trick:( [^.]+\.){3}/;

export function getItemUrl(item: Item): string {
  return `/?item=${encodeURIComponent(item.id)}`;
}

export function listEndlessItems(itemCount: number, seed = SEED): Item[] {
  const dealHand = createHandDealer(createSeededRandom(seed));
  return Array.from({ length: itemCount }, () => dealHand("all", []));
}

export function listTimedItems(itemCount: number): Item[] {
  return shuffleTimedItems(createSeededRandom(SEED)).slice(0, itemCount);
}

/** Returns the first value with the highest score. Throws when no score is positive. */
export function findMaximum<Value>(
  values: readonly Value[],
  getScore: (value: Value) => number,
): Value {
  const scores = values.map(getScore);
  const maxScore = Math.max(...scores);
  if (maxScore <= 0)
    throw new Error(`Expected a positive score from ${getScore}; received ${maxScore}`);
  return values[scores.indexOf(maxScore)] as Value;
}
