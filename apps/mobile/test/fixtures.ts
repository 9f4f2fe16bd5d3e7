// Content is selected by its properties, so that editing a pack does not break these tests.
import {
  describeCard,
  getHandMetrics,
  getPartner,
  getSeatToPlay,
  getSuit,
  type HandMetrics,
  parseHand,
} from "@tenace/bridge-engine";
import { createSeededRandom } from "@tenace/bridge-engine/test/seededRandom";
import {
  type BidItem,
  findItemQuiz,
  getDiagramPosition,
  type Item,
  type Lesson,
  listLinkedTermIds,
  listRoomLessons,
  type PlayItem,
} from "@tenace/content";
import { listIllegalCards } from "@tenace/content/test/answers";
import {
  CATALOG_ITEMS,
  getElement,
  getTopicQuiz,
  PLAY_ITEMS,
} from "@tenace/content/test/catalogItems";
import { createHandDealer, shuffleTimedItems } from "@tenace/learning-engine";
import { createReviewEntry } from "@tenace/learning-engine/test/builders";
import dayjs, { type ManipulateType } from "dayjs";
import { toSpokenText } from "@/text/spokenText";
import { type AppOptions, LAUNCH_TIME, RANDOM_SEED, renderApp, type TestApp } from "./renderApp";

export const FIRST_DECK = getElement(listRoomLessons("card"), 0);
export const FIRST_DECK_PATH = `/lesson/${FIRST_DECK.id}`;
export const FIRST_DECK_CARDS = FIRST_DECK.loadPack().coachingCards ?? [];

export const FIRST_QUIZ = getTopicQuiz("card");
export const FIRST_QUIZ_PATH = `/lesson/${FIRST_QUIZ.id}`;
export const FIRST_QUIZ_ITEMS = FIRST_QUIZ.loadPack().items;
export const FIRST_ITEM = getElement(FIRST_QUIZ_ITEMS, 0);
export const SECOND_ITEM = getElement(FIRST_QUIZ_ITEMS, 1);

/** An item whose explanation marks exactly one glossary term. */
export const GLOSSARY_LINK_ITEM = getMatch(
  CATALOG_ITEMS,
  ({ explanation }) => listLinkedTermIds(explanation).length === 1,
);

/** A play item in which the learner must follow to a club, and holds other suits too. */
export const FOLLOW_SUIT_ITEM = getMatch(
  PLAY_ITEMS,
  (item) =>
    getSuit(item.answer) === "C" && listIllegalCards(item).length > 0 && !isDummyToPlay(item),
);
export const ILLEGAL_CARD_LABEL = describeCard(getElement(listIllegalCards(FOLLOW_SUIT_ITEM), 0));

export function isDummyToPlay({ diagram }: PlayItem): boolean {
  return getSeatToPlay(getDiagramPosition(diagram)) === getPartner(diagram.declarer);
}

/** Returns the first of `values` that satisfies `isMatch`, and throws when there is none. */
export function getMatch<Value>(
  values: readonly Value[],
  isMatch: (value: Value) => boolean,
): Value {
  return getElement(values.filter(isMatch), 0);
}

export function getTimeAfterLaunch(amount: number, unit: ManipulateType): Date {
  return dayjs(LAUNCH_TIME).add(amount, unit).toDate();
}

export function getItemQuiz(item: Item): Lesson {
  const quiz = findItemQuiz(item.id);
  if (!quiz) throw new Error(`Item "${item.id}" belongs to no quiz`);
  return quiz;
}

export function listPrecedingItems(item: Item): Item[] {
  const { items } = getItemQuiz(item).loadPack();
  return items.slice(0, items.indexOf(item));
}

/** Matches the Room screen's row for `lesson`, whose label ends with `spokenStatus`. */
export function getLessonLabel(lesson: Lesson, spokenStatus = ""): RegExp {
  const title = toSpokenText(lesson.loadPack().title).replace(/[?.()+]/g, "\\$&");
  const kind = lesson.kind === "quiz" ? "Quiz" : "Coaching cards";
  return new RegExp(`^${title}, ${kind}.*${spokenStatus}$`);
}

/** Returns the items that the first Timed run after `renderApp` asks. */
export function listTimedItems(itemCount: number): Item[] {
  return shuffleTimedItems(createSeededRandom(RANDOM_SEED)).slice(0, itemCount);
}

/** Returns the hand that Endless deals at `handIndex` under the "All hands" filter. */
export function getEndlessHand(handIndex: number, seed = RANDOM_SEED): BidItem {
  const dealHand = createHandDealer(createSeededRandom(seed));
  const hands = Array.from({ length: handIndex + 1 }, () => dealHand("all", []));
  return getElement(hands, handIndex);
}

const MAX_SEED = 100_000;

/** Returns a seed whose first Endless hand satisfies `isMatch`. */
export function findEndlessSeed(isMatch: (profile: HandMetrics) => boolean): number {
  for (let seed = 1; seed <= MAX_SEED; seed++) {
    if (isMatch(getHandMetrics(parseHand(getEndlessHand(0, seed).hand)))) return seed;
  }
  throw new Error(`No seed up to ${MAX_SEED} deals a hand that satisfies isMatch`);
}

/** Launches a subscriber's Daily session whose first question is `item`. */
export function renderDueItem(item: Item, options: AppOptions = {}): Promise<TestApp> {
  const reviewEntries = [createReviewEntry({ itemKey: item.id })];
  return renderApp({ url: "/daily", plan: "yearly", progress: { reviewEntries }, ...options });
}
