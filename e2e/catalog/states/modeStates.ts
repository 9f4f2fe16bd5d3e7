import { getElement } from "@tenace/content/test/catalogItems";
import { MISSED_HANDS_SEED } from "@tenace/dev/sampleProgress";
import { TIMED_DURATION_MS } from "@tenace/learning-engine";
import {
  FIRST_DAILY_ITEMS,
  listEndlessItems,
  listTimedItems,
  SEED,
} from "../../support/sampleContent";
import {
  advanceClock,
  answerCorrectly,
  answerIncorrectly,
  answerItems,
  type ScreenState,
  tapInDevMenu,
} from "../screenState";

const ENDLESS_URL = `/endless?scenario=subscriber&seed=${SEED}`;
const ENDLESS_ITEMS = listEndlessItems(4);
const FIRST_HAND = getElement(ENDLESS_ITEMS, 0);
const ONE_DUE_ITEM_STEPS = [
  answerIncorrectly(FIRST_HAND),
  "Close",
  "Done",
  tapInDevMenu("Next day"),
  "Mistake review, 1 due",
];
const MISSED_HANDS = listEndlessItems(10, MISSED_HANDS_SEED);
const BACKLOG_URL = "/review?scenario=subscriber,review-backlog";

const FIRST_TIMED_URL = `/timed?scenario=subscriber&seed=${SEED}`;
const RETURNING_TIMED_URL = `/timed?scenario=subscriber,returning&seed=${SEED}`;
const TIMED_ITEMS = listTimedItems(5);
const FIRST_TIMED_ITEM = getElement(TIMED_ITEMS, 0);

export const MODE_STATES: readonly ScreenState[] = [
  { name: "daily-question", url: "/daily?scenario=returning", expectedText: "1 of 10" },
  {
    name: "daily-summary",
    url: "/daily",
    steps: [answerItems(FIRST_DAILY_ITEMS, { missCount: 2 })],
    expectedText: "8 of 10 correct",
  },

  {
    name: "home-daily-done",
    url: "/daily",
    steps: [answerItems(FIRST_DAILY_ITEMS, { missCount: 2 }), "Done"],
    expectedText: /^Done for today/,
  },

  { name: "endless-question", url: ENDLESS_URL, expectedText: "0 right" },
  {
    name: "endless-no-weak-spots",
    url: ENDLESS_URL,
    steps: ["Weak spots"],
    expectedText: /^No weak spots yet/,
  },
  {
    name: "endless-correct",
    url: ENDLESS_URL,
    steps: [answerCorrectly(FIRST_HAND)],
    expectedText: /^Next( hand)?$/,
  },
  {
    name: "endless-incorrect",
    url: ENDLESS_URL,
    steps: [answerIncorrectly(FIRST_HAND)],
    expectedText: /^Next( hand)?$/,
  },
  {
    name: "endless-summary",
    url: ENDLESS_URL,
    steps: [answerItems(ENDLESS_ITEMS, { missCount: 1 }), "Close"],
    expectedText: "3 of 4 correct",
  },

  {
    name: "review-no-mistakes",
    url: "/review?scenario=subscriber",
    expectedText: "No mistakes yet",
  },
  {
    name: "review-nothing-due",
    url: "/review?scenario=subscriber,review-upcoming",
    expectedText: /^Nothing due/,
  },
  {
    name: "review-due",
    url: "/review?scenario=subscriber,returning",
    expectedText: /^\d+ items\sdue$/,
  },
  { name: "review-200-due", url: BACKLOG_URL, expectedText: "200 items due" },
  { name: "review-question", url: BACKLOG_URL, steps: ["Start"], expectedText: /^1 of \d+$/ },
  {
    name: "review-one-due",
    url: ENDLESS_URL,
    steps: ONE_DUE_ITEM_STEPS,
    expectedText: "1 item due",
  },
  {
    name: "review-feedback",
    url: ENDLESS_URL,
    steps: [...ONE_DUE_ITEM_STEPS, "Start", answerCorrectly(FIRST_HAND)],
    expectedText: /^Stage 1 of 5/,
  },
  {
    name: "review-retired",
    url: "/review?scenario=subscriber,review-final-stage",
    steps: ["Start", answerCorrectly(getElement(MISSED_HANDS, 0))],
    expectedText: /retired from review/,
  },
  {
    name: "review-round-summary",
    url: BACKLOG_URL,
    steps: ["Start", answerItems(MISSED_HANDS, { missCount: 2 })],
    expectedText: "8 of 10 correct",
  },
  {
    name: "review-summary",
    url: ENDLESS_URL,
    steps: [...ONE_DUE_ITEM_STEPS, "Start", answerItems([FIRST_HAND])],
    expectedText: "1 of 1 correct",
  },

  { name: "timed-start-first-run", url: FIRST_TIMED_URL, expectedText: "How many can you get?" },
  {
    name: "timed-start-with-best",
    url: RETURNING_TIMED_URL,
    expectedText: "How many can you get?",
  },
  { name: "timed-question", url: RETURNING_TIMED_URL, steps: ["Start"], expectedText: "Best: 12" },
  {
    name: "timed-last-seconds",
    url: RETURNING_TIMED_URL,
    steps: ["Start", advanceClock(TIMED_DURATION_MS - 8000)],
    expectedText: /^\d seconds left$/,
  },
  {
    name: "timed-correct",
    url: RETURNING_TIMED_URL,
    steps: ["Start", answerCorrectly(FIRST_TIMED_ITEM)],
    expectedText: "Correct",
  },
  {
    name: "timed-incorrect",
    url: RETURNING_TIMED_URL,
    steps: ["Start", answerIncorrectly(FIRST_TIMED_ITEM)],
    expectedText: "Incorrect",
  },
  {
    name: "timed-results-new-best",
    url: FIRST_TIMED_URL,
    steps: [
      "Start",
      (app) => app.answerTimedItems(TIMED_ITEMS, { missCount: 2 }),
      advanceClock(TIMED_DURATION_MS),
    ],
    expectedText: "3 of 5 correct",
  },
  {
    name: "timed-results-no-answers",
    url: RETURNING_TIMED_URL,
    steps: ["Start", advanceClock(TIMED_DURATION_MS)],
    expectedText: "Play again",
  },
];
