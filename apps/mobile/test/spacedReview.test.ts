import {
  getElement,
  getExtraSet,
  getFirstItem,
  getTopicQuiz,
  listItemIds,
} from "@tenace/content/test/catalogItems";
import { addMissedHands } from "@tenace/dev/sampleProgress";
import { createHandItem, EMPTY_PROGRESS } from "@tenace/learning-engine";
import {
  createMiss,
  createMisses,
  createReviewEntry,
  createTimestamp,
  GENERATED_HAND,
  recordAttempts,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from "@tenace/learning-engine/test/builders";
import { screen } from "@testing-library/react-native";
import { advanceTime, suspendAndResume } from "./device";
import {
  FIRST_DECK,
  FIRST_DECK_PATH,
  FIRST_ITEM,
  FIRST_QUIZ_PATH,
  getTimeAfterLaunch,
} from "./fixtures";
import { LAUNCH_TIME, readStoredProgress, renderApp } from "./renderApp";
import {
  answerItems,
  getControl,
  tapControl,
  tapCorrectAnswer,
  tapToLastCoachingCard,
  tapWrongAnswer,
} from "./taps";

const HOUR_MS = 3_600_000;
const DAILY_CARD_LABEL = /Daily session/;

describe("the Daily session", () => {
  test("asks a due miss before the unseen items of its room", async () => {
    const { items } = getTopicQuiz("auction").loadPack();
    const [unseenItem, missedItem] = [getElement(items, 0), getElement(items, 5)];
    await renderApp({
      url: "/daily",
      progress: recordAttempts([createMiss(missedItem.id, YESTERDAY)]),
    });

    await answerItems([missedItem, unseenItem]);

    expect((await readStoredProgress()).attempts.slice(1)).toMatchObject([
      { itemId: missedItem.id, mode: "daily" },
      { itemId: unseenItem.id, mode: "daily" },
    ]);
  });

  test("skips a free learner's eleventh most recent miss", async () => {
    const recentQuiz = getTopicQuiz("auction");
    const misses = createMisses([FIRST_ITEM.id, ...listItemIds(recentQuiz)], YESTERDAY);
    await renderApp({ url: "/daily", progress: recordAttempts(misses) });

    expect(screen.getByText(getFirstItem(recentQuiz).prompt)).toBeOnTheScreen();
    expect(screen.getByText("1 of 10")).toBeOnTheScreen();
  });

  test.each([
    { learner: "a subscriber", plan: "yearly", dueText: "3 due" },
    { learner: "a free learner", plan: undefined, dueText: "1 due" },
  ] as const)(
    "counts a free, a paid and a generated miss as $dueText for $learner",
    async ({ plan, dueText }) => {
      const itemKeys = [FIRST_ITEM.id, getFirstItem(getExtraSet("card")).id, GENERATED_HAND];
      await renderApp({ plan, progress: recordAttempts(createMisses(itemKeys, YESTERDAY)) });

      expect(getControl(DAILY_CARD_LABEL)).toHaveTextContent(dueText, { exact: false });
    },
  );
});

describe("the Review screen", () => {
  test("names the next date when nothing is due", async () => {
    const reviewEntries = [createReviewEntry({ stage: 2, dueAt: "2027-01-16" })];
    await renderApp({ url: "/review", plan: "yearly", progress: { reviewEntries } });

    expect(screen.getByText("Nothing due — next item on January 16")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Start")).not.toBeOnTheScreen();
  });

  describe("with two items due and four upcoming", () => {
    const progress = addMissedHands(EMPTY_PROGRESS, LAUNCH_TIME, [0, 0, 2, 2, 2, 9]);

    beforeEach(() => renderApp({ url: "/review", plan: "yearly", progress }));

    test("counts the due items", () => {
      expect(screen.getByText("2 items due")).toBeOnTheScreen();
    });

    test("forecasts the others", () => {
      expect(screen.getByText("4 not yet due")).toBeOnTheScreen();
      expect(screen.getByLabelText("Friday: 3 due")).toBeOnTheScreen();
    });
  });

  describe("after a round of ten, with twelve items due", () => {
    const progress = addMissedHands(EMPTY_PROGRESS, LAUNCH_TIME, Array(12).fill(0));
    const items = progress.reviewEntries.map(({ itemKey }) => createHandItem(itemKey));

    beforeEach(async () => {
      await renderApp({ url: "/review", plan: "yearly", progress });
      await tapControl("Start");
      await answerItems(items.slice(0, 10));
    });

    test("keeps the other two for later", async () => {
      await tapControl("Done");

      expect(screen.getByText("2 items due")).toBeOnTheScreen();
    });

    test("asks the other two in the next round", async () => {
      await tapControl("Next round");
      await answerItems(items.slice(10));

      expect(screen.getByText("All caught up")).toBeOnTheScreen();
    });
  });

  test("omits an entry whose item has left the packs", async () => {
    const reviewEntries = [createReviewEntry({ itemKey: "card-removed-topic-1" })];
    await renderApp({ url: "/review", plan: "yearly", progress: { reviewEntries } });

    expect(screen.getByText("No mistakes yet")).toBeOnTheScreen();
  });
});

describe("a review entry", () => {
  test("returns after 1, 1, 3, 7, 14 and 30 days, and then retires", async () => {
    const reviews = [
      { day: "2027-01-14", note: /^Stage 1 .* January 15$/ },
      { day: "2027-01-15", note: /^Stage 2 .* January 18$/ },
      { day: "2027-01-18", note: /^Stage 3 .* January 25$/ },
      { day: "2027-01-25", note: /^Stage 4 .* February 8$/ },
      { day: "2027-02-08", note: /^Stage 5 .* March 10$/ },
      { day: "2027-03-10", note: /retired/ },
    ];
    const app = await renderApp({ url: FIRST_QUIZ_PATH, plan: "lifetime" });
    await tapWrongAnswer(FIRST_ITEM);
    expect(screen.getByText("Next review tomorrow, January 14")).toBeOnTheScreen();
    await app.restart("/review");

    for (const { day, note } of reviews) {
      await suspendAndResume(new Date(createTimestamp(day)));
      await tapControl("Start");
      await tapCorrectAnswer(FIRST_ITEM);
      expect(screen.getByText(note)).toBeOnTheScreen();
      await tapControl("Next");
      await tapControl("Done");
    }

    expect((await readStoredProgress()).reviewEntries).toEqual([]);
  });

  test("resets to stage 0 on a wrong answer in Review", async () => {
    const reviewEntries = [createReviewEntry({ stage: 4 })];
    await renderApp({ url: "/review", plan: "yearly", progress: { reviewEntries } });
    await tapControl("Start");

    await tapWrongAnswer(FIRST_ITEM);

    expect((await readStoredProgress()).reviewEntries).toMatchObject([
      { stage: 0, dueAt: TOMORROW },
    ]);
  });

  test.each([
    { mode: "the Daily session", url: "/daily", stage: 3 },
    { mode: "a lesson", url: FIRST_QUIZ_PATH, stage: 2 },
  ])("at stage 2 is at stage $stage after a correct answer in $mode", async ({ url, stage }) => {
    await renderApp({ url, progress: { reviewEntries: [createReviewEntry({ stage: 2 })] } });

    await tapCorrectAnswer(FIRST_ITEM);

    expect((await readStoredProgress()).reviewEntries).toMatchObject([{ stage }]);
  });
});

describe.each([
  { appState: "open", passMidnight: () => advanceTime(12 * HOUR_MS) },
  { appState: "suspended", passMidnight: () => suspendAndResume(getTimeAfterLaunch(12, "hour")) },
])("when midnight passes with the app $appState", ({ passMidnight }) => {
  test("Home counts the items that have become due", async () => {
    await renderApp({ plan: "yearly", progress: recordAttempts([createMiss(FIRST_ITEM.id)]) });
    expect(screen.queryByLabelText(/1 due/)).not.toBeOnTheScreen();

    await passMidnight();

    expect(getControl(DAILY_CARD_LABEL)).toHaveTextContent(/1 due/);
    expect(screen.getByLabelText("Mistake review, 1 due")).toBeOnTheScreen();
  });

  test("a streak that ended two days ago shows as 0", async () => {
    await renderApp({ progress: { streak: { current: 3, longest: 3, lastDay: YESTERDAY } } });
    expect(screen.getByLabelText("Streak: 3 days")).toBeOnTheScreen();

    await passMidnight();

    expect(screen.getByLabelText("Streak: 0 days")).toBeOnTheScreen();
  });

  test("a lesson in progress marks the day on which it is finished", async () => {
    const streak = { current: 3, longest: 3, lastDay: TODAY };
    await renderApp({ url: FIRST_DECK_PATH, progress: { streak } });

    await passMidnight();
    await tapToLastCoachingCard(FIRST_DECK);

    expect((await readStoredProgress()).streak).toEqual({
      current: 4,
      longest: 4,
      lastDay: TOMORROW,
    });
  });
});

test("a lesson finished after the date moved backwards leaves the streak unchanged", async () => {
  const streak = { current: 3, longest: 5, lastDay: TODAY };
  await renderApp({ url: FIRST_DECK_PATH, progress: { streak } });

  await suspendAndResume(getTimeAfterLaunch(-4, "day"));
  await tapToLastCoachingCard(FIRST_DECK);
  await tapControl("Close");

  expect(screen.getByLabelText("Streak: 3 days")).toBeOnTheScreen();
  expect((await readStoredProgress()).streak).toEqual(streak);
});
