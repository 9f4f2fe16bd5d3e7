import { formatShape, getHandMetrics, parseHand } from "@tenace/bridge-engine";
import { createSeededRandom } from "@tenace/bridge-engine/test/seededRandom";
import { removeInlineMarkup } from "@tenace/content";
import { CATALOG_ITEMS, getTopicQuiz } from "@tenace/content/test/catalogItems";
import { buildReturningProgress } from "@tenace/dev/sampleProgress";
import { YESTERDAY } from "@tenace/learning-engine/test/builders";
import { screen } from "@testing-library/react-native";
import { advanceTime, suspendAndResume } from "./device";
import {
  FIRST_ITEM,
  FIRST_QUIZ_ITEMS,
  FIRST_QUIZ_PATH,
  FOLLOW_SUIT_ITEM,
  findEndlessSeed,
  getItemQuiz,
  getLessonLabel,
  getMatch,
  getTimeAfterLaunch,
  ILLEGAL_CARD_LABEL,
  listPrecedingItems,
  listTimedItems,
  renderDueItem,
} from "./fixtures";
import { LAUNCH_TIME, readStoredProgress, renderApp } from "./renderApp";
import {
  answerItems,
  answerTimedItems,
  tapControl,
  tapCorrectAnswer,
  tapWrongAnswer,
} from "./taps";

const UNSTARTED_ROOM_LABEL = /^(Card|Auction|Declarer|Defense) room, 0% complete$/;
const OFFLINE_MESSAGE = "Store unreachable, try again";

test("a fresh install shows four unlocked rooms at 0%, no streak and no sign-in", async () => {
  await renderApp();

  expect(screen.getAllByLabelText(UNSTARTED_ROOM_LABEL)).toHaveLength(4);
  expect(screen.getByLabelText("Streak: 0 days")).toBeOnTheScreen();
  expect(screen.queryByText(/sign.?(in|up)|log.?in|account/i)).not.toBeOnTheScreen();
});

test("1NT with 13 HCP and five spades is incorrect, and 1♠ is explained", async () => {
  const item = getMatch(CATALOG_ITEMS, (candidate) => {
    if (candidate.kind !== "bid" || getItemQuiz(candidate).roomId !== "auction") return false;
    const { points, lengths } = getHandMetrics(parseHand(candidate.hand));
    return points === 13 && lengths.S === 5 && lengths.H < 6;
  });
  await renderApp();
  await tapControl(/^Auction room/);
  await tapControl(getLessonLabel(getItemQuiz(item)));
  await answerItems(listPrecedingItems(item));

  await tapControl("1 notrump");

  expect(screen.getByText("Incorrect")).toBeOnTheScreen();
  expect(screen.root).toHaveTextContent(/Correct bid\s*1♠/);
  expect(screen.getByText(removeInlineMarkup(item.explanation))).toBeOnTheScreen();
});

test("Endless accepts 1NT with 16 HCP and 4-3-3-3, then deals a different hand", async () => {
  const seed = findEndlessSeed(
    ({ points, lengths }) => points === 16 && formatShape(lengths) === "4-3-3-3",
  );
  await renderApp({ plan: "yearly", getRandomNumber: createSeededRandom(seed) });
  await tapControl("Endless practice");
  const firstHandLabel = screen.getByLabelText(/^Your hand/).props["aria-label"];

  await tapControl("1 notrump");
  expect(screen.getByText("Correct")).toBeOnTheScreen();

  await tapControl("Next hand");
  expect(screen.getByLabelText(/^Your hand/)).not.toHaveAccessibleName(firstHandLabel);
});

test("a free learner who taps Timed sees three plans, with a trial on the subscriptions", async () => {
  const app = await renderApp();

  await tapControl(/^Timed challenge/);

  expect(app.getPathname()).toBe("/paywall");
  expect(screen.getAllByRole("radio")).toHaveLength(3);
  expect(screen.getByLabelText(/^Monthly/)).toHaveTextContent(/7-day free trial/);
  expect(screen.getByLabelText(/^Yearly/)).toHaveTextContent(/7-day free trial/);
  expect(screen.getByLabelText(/^Lifetime/)).not.toHaveTextContent(/trial/);
});

test("a miss is due the next day, and a correct review moves it to stage 1 a day later", async () => {
  await renderApp({ plan: "yearly", url: FIRST_QUIZ_PATH });
  await tapWrongAnswer(FIRST_ITEM);
  await tapControl("Close");
  await tapControl("Leave");

  await suspendAndResume(getTimeAfterLaunch(1, "day"));
  await tapControl(/^Mistake review/);
  expect(screen.getByText("1 item due")).toBeOnTheScreen();
  expect(screen.getByText(FIRST_ITEM.prompt)).toBeOnTheScreen();

  await tapControl("Start");
  await tapCorrectAnswer(FIRST_ITEM);
  expect(screen.getByText(/^Stage 1 .* January 15$/)).toBeOnTheScreen();
});

test("eight correct answers in 90 seconds are stored as a new best", async () => {
  await renderApp({ plan: "yearly" });
  await tapControl("Timed challenge");
  await tapControl("Start");
  await answerTimedItems(listTimedItems(8));

  await advanceTime(90_000);

  expect(screen.getByLabelText("Score: 8")).toBeOnTheScreen();
  expect(screen.getByText("New best")).toBeOnTheScreen();
  expect((await readStoredProgress()).timedBest).toMatchObject({ score: 8, accuracy: 1 });
});

test("the first Daily session of a day extends the streak, and the second does not", async () => {
  await renderApp({ progress: { streak: { current: 3, longest: 3, lastDay: YESTERDAY } } });

  await tapControl(/Daily session/);
  await answerItems(FIRST_QUIZ_ITEMS);
  await tapControl("Done");
  expect(screen.getByLabelText("Streak: 4 days")).toBeOnTheScreen();

  await tapControl(/Daily session/);
  await answerItems(getTopicQuiz("card", 1).loadPack().items);
  await tapControl("Done");
  expect(screen.getByLabelText("Streak: 4 days")).toBeOnTheScreen();
});

test("a Declarer lesson works offline, and only Restore shows the offline message", async () => {
  const quiz = getTopicQuiz("declarer");
  await renderApp({ storeBehavior: "unreachable" });
  await tapControl(/^Declarer room/);
  await tapControl(getLessonLabel(quiz));

  await answerItems(quiz.loadPack().items);
  await tapControl("Back to the room");
  expect(screen.getByLabelText(getLessonLabel(quiz, "best score 10 of 10"))).toBeOnTheScreen();

  await tapControl("Back");
  await tapControl("Settings");
  expect(
    screen.queryByText(OFFLINE_MESSAGE, { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();

  await tapControl("Restore purchases");
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test("a reset empties the rooms and Review, and leaves paid content unlocked", async () => {
  await renderApp({ plan: "yearly", progress: buildReturningProgress(LAUNCH_TIME) });
  expect(screen.queryAllByLabelText(UNSTARTED_ROOM_LABEL)).toHaveLength(0);

  await tapControl("Settings");
  await tapControl("Reset progress");
  await tapControl("Reset");
  await tapControl("Back");
  expect(screen.getAllByLabelText(UNSTARTED_ROOM_LABEL)).toHaveLength(4);

  await tapControl("Mistake review");
  expect(screen.getByText("No mistakes yet")).toBeOnTheScreen();
});

test("a card of another suit is rejected when the learner can follow suit", async () => {
  await renderDueItem(FOLLOW_SUIT_ITEM);

  await tapControl(ILLEGAL_CARD_LABEL);

  expect(screen.getByText("You have a club, so you must play one.")).toBeOnTheScreen();
  expect(screen.queryByText(/^(Correct|Incorrect)$/)).not.toBeOnTheScreen();
  expect((await readStoredProgress()).attempts).toEqual([]);
});
