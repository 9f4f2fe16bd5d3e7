import { CATALOG_ITEMS, getElement } from "@tenace/content/test/catalogItems";
import { act, fireEvent, fireEventAsync, screen } from "@testing-library/react-native";
import { advanceTime, waitUntilInteractive } from "./device";
import {
  FIRST_DECK,
  FIRST_DECK_CARDS,
  FIRST_DECK_PATH,
  FIRST_ITEM,
  FIRST_QUIZ,
  FIRST_QUIZ_PATH,
  FOLLOW_SUIT_ITEM,
  GLOSSARY_LINK_ITEM,
  getEndlessHand,
  getLessonLabel,
  getMatch,
  ILLEGAL_CARD_LABEL,
  listTimedItems,
  renderDueItem,
  SECOND_ITEM,
} from "./fixtures";
import { readStoredProgress, renderApp } from "./renderApp";
import {
  answerItems,
  getAnswerLabel,
  getControl,
  type Label,
  tapControl,
  tapCorrectAnswer,
  tapElement,
  tapToLastCoachingCard,
} from "./taps";

const SECOND_TAP_DELAY_MS = 150;

/** Delivers every tap before React renders again, as happens when the JavaScript thread is busy. */
async function tapInOneFrame(...labels: Label[]): Promise<void> {
  const controls = labels.map(getControl);
  await act(async () => {
    for (const control of controls) fireEvent.press(control);
  });
  await waitUntilInteractive();
}

/** A double tap whose second half lands on `secondLabel`, which the first half may have revealed. */
async function doubleTap(firstLabel: Label, secondLabel = firstLabel): Promise<void> {
  await fireEventAsync.press(getControl(firstLabel));
  await advanceTime(SECOND_TAP_DELAY_MS);
  await tapControl(secondLabel);
}

describe.each(["mc", "bid", "play"])("an item of kind %s", (kind) => {
  const item = getMatch(CATALOG_ITEMS, (candidate) => candidate.kind === kind);
  const correctLabel = getAnswerLabel(item, true);

  test("records only the first of several answers in one frame", async () => {
    await renderDueItem(item);

    await tapInOneFrame(correctLabel, correctLabel, getAnswerLabel(item, false));

    expect((await readStoredProgress()).attempts).toMatchObject([{ correct: true }]);
  });

  test("keeps the feedback that appears under a double tap, and then accepts Next", async () => {
    await renderDueItem(item);

    await doubleTap(correctLabel, "Next");
    expect(screen.getByText("Correct")).toBeOnTheScreen();

    await tapControl("Next");
    expect(screen.getByText("2 of 10")).toBeOnTheScreen();
  });
});

describe("in a drill", () => {
  test("two taps on Next in one frame skip no question", async () => {
    await renderApp({ url: FIRST_QUIZ_PATH });
    await tapCorrectAnswer(FIRST_ITEM);

    await tapInOneFrame("Next", "Next");

    expect(screen.getByText("2 of 10")).toBeOnTheScreen();
    expect(screen.getByText(SECOND_ITEM.prompt)).toBeOnTheScreen();
  });

  test("a double tap on Next does not answer the next question", async () => {
    await renderApp({ url: FIRST_QUIZ_PATH });
    await tapCorrectAnswer(FIRST_ITEM);

    await doubleTap("Next", getAnswerLabel(SECOND_ITEM, false));

    expect((await readStoredProgress()).attempts).toHaveLength(1);
  });

  test("two taps on Next hand in one frame deal one hand", async () => {
    await renderApp({ url: "/endless", plan: "yearly" });
    await tapControl("Pass");

    await tapInOneFrame("Next hand", "Next hand");
    await tapControl("Pass");

    expect((await readStoredProgress()).attempts[1]?.generatedHand).toBe(getEndlessHand(1).hand);
  });

  test("two taps on Close in one frame do not skip the Endless tally", async () => {
    await renderApp({ url: "/endless", plan: "yearly" });
    await tapCorrectAnswer(getEndlessHand(0));

    await tapInOneFrame("Close", "Close");

    expect(screen.getByLabelText("1 of 1 correct")).toBeOnTheScreen();
  });

  test("a double tap on Start does not answer the first Timed question", async () => {
    await renderApp({ url: "/timed", plan: "yearly" });

    await doubleTap("Start", getAnswerLabel(getElement(listTimedItems(1), 0), false));

    expect((await readStoredProgress()).attempts).toEqual([]);
  });

  test("repeated taps on an illegal card leave the legal cards playable", async () => {
    await renderDueItem(FOLLOW_SUIT_ITEM);

    await doubleTap(ILLEGAL_CARD_LABEL);
    await tapCorrectAnswer(FOLLOW_SUIT_ITEM);

    expect((await readStoredProgress()).attempts).toMatchObject([{ correct: true }]);
  });
});

describe("in coaching cards", () => {
  test("a double tap on Next turns one card", async () => {
    await renderApp({ url: FIRST_DECK_PATH });

    await doubleTap("Next");

    expect(screen.getByText(`2 of ${FIRST_DECK_CARDS.length}`)).toBeOnTheScreen();
  });

  test("two taps on Start quiz in one frame open one quiz", async () => {
    const app = await renderApp({ url: FIRST_DECK_PATH });
    await tapToLastCoachingCard(FIRST_DECK);

    await tapInOneFrame("Start quiz", "Start quiz");
    expect(app.getPathname()).toBe(FIRST_QUIZ_PATH);

    await tapControl("Close");
    expect(app.getPathname()).toBe("/");
  });
});

describe("in navigation", () => {
  test.each([
    { url: "/", label: /^Card room/, exitLabel: "Back" },
    { url: "/", label: /Daily session/, exitLabel: "Close" },
    { url: "/", label: /^Timed challenge/, exitLabel: "Close" },
    { url: "/", label: "Settings", exitLabel: "Back" },
    { url: "/room/card", label: getLessonLabel(FIRST_QUIZ), exitLabel: "Close" },
  ])(
    "two taps on $label open one screen, and the control works again",
    async ({ url, label, exitLabel }) => {
      const app = await renderApp({ url });

      await tapInOneFrame(label, label);
      await tapControl(exitLabel);
      expect(app.getPathname()).toBe(url);

      await tapControl(label);
      expect(app.getPathname()).not.toBe(url);
    },
  );

  test("taps on two tiles in one frame open only the first", async () => {
    const app = await renderApp();

    await tapInOneFrame(/^Card room/, /Daily session/);

    expect(app.getPathname()).toBe("/room/card");
  });

  test("two taps on Close in one frame go back one screen", async () => {
    const app = await renderApp({ url: "/room/card" });
    await tapControl(getLessonLabel(FIRST_DECK));

    await tapInOneFrame("Close", "Close");

    expect(app.getPathname()).toBe("/room/card");
  });

  test("a double tap on Close does not press Back on the screen below", async () => {
    const app = await renderApp({ url: "/room/card" });
    await tapControl(getLessonLabel(FIRST_DECK));

    await doubleTap("Close", "Back");

    expect(app.getPathname()).toBe("/room/card");
  });
});

describe("in a sheet", () => {
  test("two taps on Leave in one frame go back one screen", async () => {
    const app = await renderApp({ url: "/room/card" });
    await tapControl(getLessonLabel(FIRST_QUIZ));
    await tapCorrectAnswer(FIRST_ITEM);
    await tapControl("Close");

    await tapInOneFrame("Leave", "Leave");

    expect(app.getPathname()).toBe("/room/card");
  });

  test("a double tap on Keep going does not answer the question below", async () => {
    await renderApp({ url: FIRST_QUIZ_PATH });
    await answerItems([FIRST_ITEM]);
    await tapControl("Close");

    await doubleTap("Keep going", getAnswerLabel(SECOND_ITEM, false));

    expect((await readStoredProgress()).attempts).toHaveLength(1);
  });

  test("a double tap on Got it does not dismiss the feedback below", async () => {
    await renderDueItem(GLOSSARY_LINK_ITEM);
    await tapCorrectAnswer(GLOSSARY_LINK_ITEM);
    await tapElement(screen.getByRole("link"));

    await doubleTap("Got it", "Next");

    expect(screen.getByText("Correct")).toBeOnTheScreen();
  });

  test("a double tap on Reset progress does not confirm the reset", async () => {
    await renderApp({ url: "/settings" });

    await doubleTap("Reset progress", "Reset");

    expect(screen.getByText("Reset your progress?")).toBeOnTheScreen();
  });
});

describe("the store", () => {
  test.each([
    { taps: "two taps in one frame", tapTwice: () => tapInOneFrame("Buy", "Buy") },
    { taps: "a double tap", tapTwice: () => doubleTap("Buy") },
  ])("gets one purchase for $taps on Buy", async ({ tapTwice }) => {
    const { billing } = await renderApp({ url: "/paywall" });
    const purchase = jest.spyOn(billing, "purchase");
    billing.setBehavior("slow");
    await tapControl(/^Lifetime/);

    await tapTwice();

    expect(purchase.mock.calls).toEqual([["lifetime"]]);
  });

  test("gets one restore for two taps in one frame, and another for a later tap", async () => {
    const { billing } = await renderApp({ url: "/settings" });
    const restore = jest.spyOn(billing, "restore");

    await tapInOneFrame("Restore purchases", "Restore purchases");
    expect(restore).toHaveBeenCalledTimes(1);

    await tapControl("Restore purchases");
    expect(restore).toHaveBeenCalledTimes(2);
  });
});

test("a double tap on a choice leaves it selected", async () => {
  await renderApp({ url: "/endless", plan: "yearly" });

  await doubleTap("Even mix");

  expect(getControl("Even mix")).toBeChecked();
});

test("a double tap on a switch toggles it twice", async () => {
  await renderApp({ url: "/settings" });

  await doubleTap("Haptics");

  expect(getControl("Haptics")).toBeChecked();
});
