import { getFirstItem, getTopicQuiz } from "@tenace/content/test/catalogItems";
import { getLessonPath } from "@/navigation/paths";
import { answerCorrectly, type ScreenState } from "../screenState";

const QUIZ = getTopicQuiz("card");

export const ERROR_STATES: readonly ScreenState[] = [
  { name: "error-unknown-route", url: "/no-such-route", expectedText: "Go to Home" },
  { name: "error-unknown-lesson", url: "/lesson/no-such-lesson", expectedText: "Go to Home" },
  {
    name: "error-read-failure",
    url: "/?scenario=read-failure",
    expectedText: "We could not read your progress",
  },
  {
    name: "error-damaged-progress",
    url: "/?scenario=damaged-progress",
    expectedText: "We could not open your progress",
  },
  {
    name: "error-start-fresh-confirmation",
    url: "/?scenario=damaged-progress",
    steps: ["Start fresh"],
    expectedText: "Start fresh?",
  },
  {
    name: "error-newer-format",
    url: "/?scenario=newer-format",
    expectedText: "Please update Tenace",
  },
  {
    name: "error-write-failure",
    url: `${getLessonPath(QUIZ.id)}?scenario=write-failure`,
    steps: [answerCorrectly(getFirstItem(QUIZ))],
    expectedText: /^We could not save your progress/,
  },
  {
    name: "error-render",
    url: "/endless?scenario=subscriber,render-error",
    expectedText: "Something went wrong",
    expectedErrorPattern: /Simulated render error/,
  },
];
