import { removeInlineMarkup } from "@tenace/content";
import { getElement } from "@tenace/content/test/catalogItems";
import type { TimedBest } from "@tenace/learning-engine";
import { createTimestamp, YESTERDAY } from "@tenace/learning-engine/test/builders";
import { screen } from "@testing-library/react-native";
import { BRIEF_FEEDBACK_MS } from "@/components/features/drill/BriefFeedback";
import { joinNumberGroups } from "@/text/lineBreaks";
import { advanceTime, setAppState, suspendAndResume } from "./device";
import { getTimeAfterLaunch, listTimedItems } from "./fixtures";
import { readStoredProgress, renderApp, type TestApp } from "./renderApp";
import { answerTimedItems, tapControl, tapCorrectAnswer, tapWrongAnswer } from "./taps";

const RUN_ITEMS = listTimedItems(4);
const FIRST_RUN_ITEM = getElement(RUN_ITEMS, 0);
const PREVIOUS_BEST = { score: 2, accuracy: 0.5, at: createTimestamp(YESTERDAY) };
const COUNTDOWN_LABEL = /seconds? left$/;

async function startRun(timedBest: TimedBest | null = null): Promise<TestApp> {
  const app = await renderApp({ url: "/timed", plan: "yearly", progress: { timedBest } });
  await tapControl("Start");
  return app;
}

describe("a run", () => {
  test("lasts 90 seconds", async () => {
    await startRun();

    await advanceTime(89_000);
    expect(screen.getByLabelText("1 second left")).toBeOnTheScreen();

    await advanceTime(1000);
    expect(screen.getByText("Run finished")).toBeOnTheScreen();
  });

  test.each([1, -1])("ignores a change of %d hour to the device's time", async (hourCount) => {
    await startRun();

    jest.setSystemTime(getTimeAfterLaunch(hourCount, "hour"));
    await advanceTime(10_000);

    expect(screen.getByLabelText("80 seconds left")).toBeOnTheScreen();
  });

  test("moves on from a correct answer without a button", async () => {
    await startRun();

    await tapCorrectAnswer(FIRST_RUN_ITEM);
    expect(screen.queryByLabelText("Next")).not.toBeOnTheScreen();

    await advanceTime(BRIEF_FEEDBACK_MS);
    expect(screen.getByText(getElement(RUN_ITEMS, 1).prompt)).toBeOnTheScreen();
  });

  test("waits for a tap after a miss", async () => {
    await startRun();

    await tapWrongAnswer(FIRST_RUN_ITEM);
    await advanceTime(10_000);
    expect(screen.getByText("Incorrect")).toBeOnTheScreen();

    await tapControl("Next");
    expect(screen.getByText(getElement(RUN_ITEMS, 1).prompt)).toBeOnTheScreen();
  });

  test("ends and is scored as it stands when the app enters the background", async () => {
    await startRun();
    await tapCorrectAnswer(FIRST_RUN_ITEM);

    await setAppState("background");

    expect(screen.getByText("Run finished")).toBeOnTheScreen();
    expect((await readStoredProgress()).timedBest).toMatchObject({ score: 1 });
  });

  test("continues when the app is only inactive", async () => {
    await startRun();

    await setAppState("inactive");
    await setAppState("active");

    expect(screen.getByLabelText(COUNTDOWN_LABEL)).toBeOnTheScreen();
  });

  test("does not count an answer after the deadline, even before the timer fires", async () => {
    const { clock } = await startRun();
    const lateTimeMs = clock.getMonotonicMs() + 90_000;
    jest.spyOn(clock, "getMonotonicMs").mockReturnValue(lateTimeMs);

    await tapCorrectAnswer(FIRST_RUN_ITEM);

    expect(screen.getByText("Run finished")).toBeOnTheScreen();
    expect(await readStoredProgress()).toMatchObject({ attempts: [], timedBest: null });
  });
});

describe("the results", () => {
  test("score one for each correct answer, with no penalty for a wrong one", async () => {
    await startRun();
    await answerTimedItems(RUN_ITEMS, { missCount: 1 });

    await tapControl("Close");

    expect(screen.getByLabelText("Score: 3")).toBeOnTheScreen();
    expect(screen.getByLabelText("Accuracy: 75%")).toBeOnTheScreen();
  });

  test("list a miss with its full explanation", async () => {
    await startRun();
    await tapWrongAnswer(FIRST_RUN_ITEM);

    await tapControl("Close");

    expect(
      screen.getByText(joinNumberGroups(removeInlineMarkup(FIRST_RUN_ITEM.explanation))),
    ).toBeOnTheScreen();
  });

  test("never count a score of 0 as a best", async () => {
    await startRun();
    await tapWrongAnswer(FIRST_RUN_ITEM);

    await tapControl("Close");

    expect(screen.queryByText("New best")).not.toBeOnTheScreen();
    expect((await readStoredProgress()).timedBest).toBeNull();
  });

  test("keep the previous best after a tie", async () => {
    await startRun(PREVIOUS_BEST);
    await answerTimedItems(RUN_ITEMS.slice(0, PREVIOUS_BEST.score));

    await tapControl("Close");

    expect(screen.queryByText("New best")).not.toBeOnTheScreen();
    expect((await readStoredProgress()).timedBest).toEqual(PREVIOUS_BEST);
  });

  test("still show a new best after the app returns from the background", async () => {
    await startRun();
    await tapCorrectAnswer(FIRST_RUN_ITEM);
    await tapControl("Close");

    await suspendAndResume();

    expect(screen.getByText("New best")).toBeOnTheScreen();
  });

  test("lead to a full new run against the new best", async () => {
    await startRun();
    await tapCorrectAnswer(FIRST_RUN_ITEM);
    await advanceTime(30_000);
    await tapControl("Close");

    await tapControl("Play again");
    await tapControl("Start");

    expect(screen.getByLabelText("90 seconds left")).toBeOnTheScreen();
    expect(screen.getByLabelText("Score: 0")).toBeOnTheScreen();
    expect(screen.getByLabelText("Best: 1")).toBeOnTheScreen();
  });
});

test("the start screen shows the personal best", async () => {
  await renderApp({
    url: "/timed",
    plan: "yearly",
    progress: { timedBest: { ...PREVIOUS_BEST, score: 17 } },
  });

  expect(screen.getByText("Personal best")).toBeOnTheScreen();
  expect(screen.getByText("17")).toBeOnTheScreen();
});
