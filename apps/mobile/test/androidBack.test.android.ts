import { removeInlineMarkup } from "@tenace/content";
import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter, Modal } from "react-native";
import { waitUntilInteractive } from "./device";
import {
  FIRST_ITEM,
  FIRST_QUIZ_ITEMS,
  FIRST_QUIZ_PATH,
  GLOSSARY_LINK_ITEM,
  renderDueItem,
} from "./fixtures";
import { renderApp } from "./renderApp";
import { answerItems, tapControl, tapCorrectAnswer, tapElement } from "./taps";

const LEAVE_QUESTION = "Leave before the end?";
const EXPLANATION = removeInlineMarkup(FIRST_ITEM.explanation);

/** Android sends the back button to an open modal, and otherwise to `BackHandler`. */
async function pressBackButton(): Promise<void> {
  const modal = screen.UNSAFE_queryByType(Modal);
  if (modal) await fireEventAsync(modal, "requestClose");
  else await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  await waitUntilInteractive();
}

test("closes the feedback sheet first, and then asks before leaving the quiz", async () => {
  const app = await renderApp({ url: FIRST_QUIZ_PATH });
  await tapCorrectAnswer(FIRST_ITEM);

  await pressBackButton();
  expect(screen.queryByText(EXPLANATION)).not.toBeOnTheScreen();
  expect(screen.queryByText(LEAVE_QUESTION)).not.toBeOnTheScreen();

  await pressBackButton();
  expect(screen.getByText(LEAVE_QUESTION)).toBeOnTheScreen();

  await tapControl("Leave");
  expect(app.getPathname()).toBe("/");
});

test("cancels the question about leaving", async () => {
  await renderApp({ url: FIRST_QUIZ_PATH });
  await answerItems([FIRST_ITEM]);
  await pressBackButton();

  await pressBackButton();

  expect(screen.queryByText(LEAVE_QUESTION)).not.toBeOnTheScreen();
  expect(screen.getByText("2 of 10")).toBeOnTheScreen();
});

test("closes a definition and leaves the explanation open", async () => {
  await renderDueItem(GLOSSARY_LINK_ITEM);
  await tapCorrectAnswer(GLOSSARY_LINK_ITEM);
  await tapElement(screen.getByRole("link"));

  await pressBackButton();

  expect(screen.queryByLabelText("Got it")).not.toBeOnTheScreen();
  expect(screen.getByRole("link")).toBeOnTheScreen();
});

test("closes coaching cards opened over feedback, not the feedback below them", async () => {
  await renderApp({ url: FIRST_QUIZ_PATH });
  await tapCorrectAnswer(FIRST_ITEM);
  await tapControl("Lesson");

  await pressBackButton();

  expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
});

test("returns from a reopened miss to the summary, after closing its sheet", async () => {
  await renderApp({ url: FIRST_QUIZ_PATH });
  await answerItems(FIRST_QUIZ_ITEMS, { missCount: 1 });
  await tapControl(/correct is/);

  await pressBackButton();
  await pressBackButton();

  expect(screen.getByLabelText("9 of 10 correct")).toBeOnTheScreen();
});

test.each([
  { url: "/endless", labels: ["Pass", "Next hand"] },
  { url: "/timed", labels: ["Start"] },
])("shows the results of $url before leaving it", async ({ url, labels }) => {
  const app = await renderApp({ url, plan: "yearly" });
  for (const label of labels) await tapControl(label);

  await pressBackButton();
  expect(screen.getByLabelText(/^Accuracy/)).toBeOnTheScreen();

  await pressBackButton();
  expect(app.getPathname()).toBe("/");
});

test("leads from a deep link to Home, and only then out of the app", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});
  const app = await renderApp({ url: "/room/card" });

  await pressBackButton();
  expect(app.getPathname()).toBe("/");
  expect(exitApp).not.toHaveBeenCalled();

  await pressBackButton();
  expect(exitApp).toHaveBeenCalledTimes(1);
});
