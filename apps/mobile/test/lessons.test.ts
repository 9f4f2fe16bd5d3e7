import {
  findGlossaryEntry,
  LESSONS,
  type Lesson,
  listLinkedTermIds,
  listRoomLessons,
  removeInlineMarkup,
} from "@tenace/content";
import { getElement, getExtraSet } from "@tenace/content/test/catalogItems";
import { completeLesson, EMPTY_PROGRESS } from "@tenace/learning-engine";
import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { waitUntilInteractive } from "./device";
import {
  FIRST_DECK,
  FIRST_DECK_CARDS,
  FIRST_DECK_PATH,
  FIRST_ITEM,
  FIRST_QUIZ,
  FIRST_QUIZ_ITEMS,
  FIRST_QUIZ_PATH,
  getLessonLabel,
  getMatch,
  SECOND_ITEM,
} from "./fixtures";
import { LAUNCH_TIME, readStoredProgress, renderApp } from "./renderApp";
import {
  answerItems,
  getControl,
  tapControl,
  tapCorrectAnswer,
  tapElement,
  tapToLastCoachingCard,
} from "./taps";

const CARD_COUNT = FIRST_DECK_CARDS.length;
const CORE_LESSONS = listRoomLessons("card").filter((lesson) => !lesson.isExtra);
const MISS_LABEL = /correct is/;

function listFirstCardTermIds(lesson: Lesson): string[] {
  return listLinkedTermIds(lesson.loadPack().coachingCards?.[0]?.markdown ?? "");
}

async function dragCoachingCard(translationX: number, velocityX = 0): Promise<void> {
  await act(async () => {
    fireGestureHandler(getByGestureTestId("coaching-swipe"), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX, velocityX },
    ]);
  });
  await waitUntilInteractive();
}

describe("a room", () => {
  test("lists its lessons in order, with the extra sets last", async () => {
    await renderApp({ url: "/room/card" });

    const labels = screen
      .getAllByLabelText(/, (Quiz · 10 questions|Coaching cards · \d cards)/)
      .map((row) => row.props.accessibilityLabel);
    expect(labels).toEqual(
      listRoomLessons("card").map((lesson) => expect.stringMatching(getLessonLabel(lesson))),
    );
  });

  test("is 100% complete without its extra sets", async () => {
    const progress = CORE_LESSONS.reduce(
      (current, { id }) => completeLesson(current, id, 0, LAUNCH_TIME),
      EMPTY_PROGRESS,
    );
    await renderApp({ plan: "yearly", progress });

    expect(screen.getByLabelText("Card room, 100% complete")).toBeOnTheScreen();
  });

  test("gains no percent from a completed extra set", async () => {
    const progress = completeLesson(EMPTY_PROGRESS, getExtraSet("card").id, 10, LAUNCH_TIME);
    await renderApp({ plan: "yearly", progress });

    expect(screen.getByLabelText("Card room, 0% complete")).toBeOnTheScreen();
  });
});

describe("coaching cards", () => {
  test("turn with the Next and Back buttons", async () => {
    await renderApp({ url: FIRST_DECK_PATH });

    await tapControl("Next");
    expect(screen.getByText(`2 of ${CARD_COUNT}`)).toBeOnTheScreen();

    await tapControl("Back");
    expect(screen.getByText(`1 of ${CARD_COUNT}`)).toBeOnTheScreen();
  });

  test.each([
    { gesture: "a swipe left", translationX: -150, velocityX: 0, cardNumber: 3 },
    { gesture: "a swipe right", translationX: 150, velocityX: 0, cardNumber: 1 },
    { gesture: "a short, fast swipe left", translationX: -30, velocityX: -900, cardNumber: 3 },
    { gesture: "a short, slow drag", translationX: -30, velocityX: 0, cardNumber: 2 },
  ])(
    "show card $cardNumber after $gesture on card 2",
    async ({ translationX, velocityX, cardNumber }) => {
      await renderApp({ url: FIRST_DECK_PATH });
      await tapControl("Next");

      await dragCoachingCard(translationX, velocityX);

      expect(screen.getByText(`${cardNumber} of ${CARD_COUNT}`)).toBeOnTheScreen();
    },
  );

  test("cannot turn back from the first card", async () => {
    await renderApp({ url: FIRST_DECK_PATH });

    await dragCoachingCard(150);

    expect(screen.getByText(`1 of ${CARD_COUNT}`)).toBeOnTheScreen();
    expect(getControl("Back")).toBeDisabled();
  });

  test("are incomplete when closed before the last card", async () => {
    await renderApp({ url: FIRST_DECK_PATH });
    await tapControl("Next");

    await tapControl("Close");

    expect(screen.getByLabelText("Card room, 0% complete")).toBeOnTheScreen();
    expect(screen.getByLabelText("Streak: 0 days")).toBeOnTheScreen();
  });

  test("are complete on reaching the last card", async () => {
    await renderApp({ url: "/room/card" });
    await tapControl(getLessonLabel(FIRST_DECK));

    await tapToLastCoachingCard(FIRST_DECK);
    await tapControl("Close");

    expect(screen.getByLabelText(getLessonLabel(FIRST_DECK, "completed"))).toBeOnTheScreen();
  });

  test("mark the day on reaching the last card", async () => {
    await renderApp({ url: FIRST_DECK_PATH });

    await tapToLastCoachingCard(FIRST_DECK);

    expect((await readStoredProgress()).streak.current).toBe(1);
  });

  test("lead to their quiz from the last card", async () => {
    await renderApp({ url: FIRST_DECK_PATH });
    await tapToLastCoachingCard(FIRST_DECK);

    await tapControl("Start quiz");

    expect(screen.getByText(FIRST_ITEM.prompt)).toBeOnTheScreen();
  });

  test("open a marked term's definition without leaving the lesson", async () => {
    const deck = getMatch(LESSONS, (lesson) => listFirstCardTermIds(lesson).length > 0);
    const entry = findGlossaryEntry(getElement(listFirstCardTermIds(deck), 0));
    const app = await renderApp({ url: `/lesson/${deck.id}` });

    await tapElement(getElement(screen.getAllByRole("link"), 0));

    expect(screen.getByText(String(entry?.definition))).toBeOnTheScreen();
    expect(app.getPathname()).toBe(`/lesson/${deck.id}`);
  });
});

describe("leaving a quiz", () => {
  test("needs no confirmation before the first answer", async () => {
    const app = await renderApp({ url: FIRST_QUIZ_PATH });

    await tapControl("Close");

    expect(app.getPathname()).toBe("/");
  });

  test("can be cancelled midway, which keeps the current question", async () => {
    await renderApp({ url: FIRST_QUIZ_PATH });
    await answerItems([FIRST_ITEM]);

    await tapControl("Close");
    await tapControl("Keep going");
    await tapCorrectAnswer(SECOND_ITEM);

    expect(screen.getByText("2 of 10")).toBeOnTheScreen();
    expect(screen.getByText("Correct")).toBeOnTheScreen();
  });

  test("midway keeps the answers given and marks nothing complete", async () => {
    const app = await renderApp({ url: FIRST_QUIZ_PATH });
    await answerItems([FIRST_ITEM], { missCount: 1 });

    await tapControl("Close");
    await tapControl("Leave");

    expect(app.getPathname()).toBe("/");
    expect(await readStoredProgress()).toMatchObject({
      attempts: [{ itemId: FIRST_ITEM.id, correct: false, mode: "lesson" }],
      lessons: [],
      streak: { current: 0 },
    });
  });

  test("from the last feedback needs no confirmation and completes the lesson", async () => {
    await renderApp({ url: FIRST_QUIZ_PATH });
    await answerItems(FIRST_QUIZ_ITEMS.slice(0, 9));
    await tapCorrectAnswer(getElement(FIRST_QUIZ_ITEMS, 9));

    await tapControl("Close");

    expect(screen.getByLabelText("Streak: 1 day")).toBeOnTheScreen();
  });
});

describe("a finished quiz", () => {
  test("shows its score and misses", async () => {
    await renderApp({ url: FIRST_QUIZ_PATH });

    await answerItems(FIRST_QUIZ_ITEMS, { missCount: 2 });

    expect(screen.getByLabelText("8 of 10 correct")).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: MISS_LABEL })).toHaveLength(2);
  });

  test("returns to its room", async () => {
    const app = await renderApp({ url: FIRST_QUIZ_PATH });
    await answerItems(FIRST_QUIZ_ITEMS, { missCount: 2 });

    await tapControl("Back to the room");

    expect(app.getPathname()).toBe("/room/card");
  });

  test("reopens a miss with its explanation, and records no further attempt", async () => {
    await renderApp({ url: FIRST_QUIZ_PATH });
    await answerItems(FIRST_QUIZ_ITEMS, { missCount: 1 });

    await tapControl(MISS_LABEL);
    expect(screen.getByText(removeInlineMarkup(FIRST_ITEM.explanation))).toBeOnTheScreen();

    await tapControl("Done");
    expect(screen.getByLabelText("9 of 10 correct")).toBeOnTheScreen();
    expect((await readStoredProgress()).attempts).toHaveLength(10);
  });

  test("keeps its best score, room percent and streak after a restart", async () => {
    const app = await renderApp({ url: FIRST_QUIZ_PATH });
    await answerItems(FIRST_QUIZ_ITEMS, { missCount: 3 });

    await app.restart();
    expect(screen.getByLabelText("Streak: 1 day")).toBeOnTheScreen();

    await tapControl(`Card room, ${Math.round(100 / CORE_LESSONS.length)}% complete`);
    expect(
      screen.getByLabelText(getLessonLabel(FIRST_QUIZ, "best score 7 of 10")),
    ).toBeOnTheScreen();
  });
});

describe("a first score of 4 out of 10", () => {
  beforeEach(async () => {
    await renderApp({ url: FIRST_QUIZ_PATH });
    await answerItems(FIRST_QUIZ_ITEMS, { missCount: 6 });
  });

  test("is not celebrated as a record", () => {
    expect(screen.queryByText("New best score")).not.toBeOnTheScreen();
  });

  test("offers the quiz again", async () => {
    await tapControl("Try again");

    expect(screen.getByText("1 of 10")).toBeOnTheScreen();
  });
});
