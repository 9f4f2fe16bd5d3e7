import { type CoachingCard, LESSONS, listLinkedTermIds, ROOMS } from "@tenace/content";
import { getFirstItem, getTopicQuiz } from "@tenace/content/test/catalogItems";
import { getLessonPath, getRoomPath } from "@/navigation/paths";
import { findMaximum } from "../../support/sampleContent";
import { ILLUSTRATION_SIZES } from "../illustrationSizes";
import { answerIncorrectly, answerItems, type ScreenState, type Step } from "../screenState";

const COACHING_CARDS = LESSONS.filter(({ kind }) => kind === "cards").flatMap((lesson) =>
  (lesson.loadPack().coachingCards ?? []).map((card, cardIndex) => ({ lesson, card, cardIndex })),
);

/** The coaching card with the highest score in the whole catalog. */
function createCoachingState(
  name: string,
  getScore: (card: CoachingCard, cardIndex: number) => number,
): ScreenState & { steps: Step[] } {
  const { lesson, cardIndex } = findMaximum(COACHING_CARDS, (entry) =>
    getScore(entry.card, entry.cardIndex),
  );
  return {
    name: `coaching-${name}`,
    url: `${getLessonPath(lesson.id)}?scenario=subscriber`,
    steps: Array(cardIndex).fill("Next"),
    expectedText: new RegExp(`^${cardIndex + 1} of \\d$`),
  };
}

const DEFINITION_CARD_STATE = createCoachingState(
  "definition",
  ({ markdown }) => listLinkedTermIds(markdown).length,
);

const QUIZ = getTopicQuiz("auction", 1);
const QUIZ_URL = `${getLessonPath(QUIZ.id)}?scenario=returning`;
const QUIZ_ITEMS = QUIZ.loadPack().items;

export const LESSON_STATES: readonly ScreenState[] = [
  ...ROOMS.map((room) => ({
    name: `room-${room.id}`,
    url: `${getRoomPath(room.id)}?scenario=subscriber,returning`,
    expectedText: room.goal,
  })),
  { name: "room-not-started", url: "/room/card", expectedText: /^0 of \d+ lessons$/ },
  {
    name: "room-locked-extra-sets",
    url: "/room/auction",
    expectedText: /questions, locked, needs Plus$/,
  },
  { name: "advanced-tables", url: "/advanced?scenario=subscriber", expectedText: /^Three tables/ },

  createCoachingState("first-card", (_, cardIndex) => Number(cardIndex === 0)),
  createCoachingState("last-card", (_, cardIndex) => cardIndex),
  createCoachingState("longest-text", ({ markdown }) => markdown.length),
  ...Object.entries(ILLUSTRATION_SIZES).map(([kind, getSize]) =>
    createCoachingState(`largest-${kind}`, getSize),
  ),
  {
    ...DEFINITION_CARD_STATE,
    steps: [...DEFINITION_CARD_STATE.steps, (app) => app.tapGlossaryLink()],
    expectedText: "Got it",
  },

  { name: "quiz-question", url: QUIZ_URL, expectedText: "1 of 10" },
  {
    name: "quiz-feedback",
    url: QUIZ_URL,
    steps: [answerIncorrectly(getFirstItem(QUIZ))],
    expectedText: "Lesson",
  },
  {
    name: "quiz-leave-confirmation",
    url: QUIZ_URL,
    steps: [answerItems(QUIZ_ITEMS.slice(0, 2), { missCount: 1 }), "Close"],
    expectedText: "Leave before the end?",
  },
  {
    name: "quiz-summary-perfect",
    url: getLessonPath(QUIZ.id),
    steps: [answerItems(QUIZ_ITEMS)],
    expectedText: "10 of 10 correct",
  },
  {
    name: "quiz-summary-misses",
    url: QUIZ_URL,
    steps: [answerItems(QUIZ_ITEMS, { missCount: 7 })],
    expectedText: "3 of 10 correct",
  },
  {
    name: "quiz-missed-question",
    url: QUIZ_URL,
    steps: [answerItems(QUIZ_ITEMS, { missCount: 1 }), /correct is/],
    expectedText: "Missed question",
  },
];
