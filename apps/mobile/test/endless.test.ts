import { createMiss, recordAttempts, TOMORROW } from "@tenace/learning-engine/test/builders";
import { screen } from "@testing-library/react-native";
import { getEndlessHand } from "./fixtures";
import { readStoredProgress, renderApp } from "./renderApp";
import { getControl, tapControl, tapCorrectAnswer, tapWrongAnswer } from "./taps";

const ENDLESS_OPTIONS = { url: "/endless", plan: "yearly" } as const;

test("deals from all hands by default", async () => {
  await renderApp(ENDLESS_OPTIONS);

  expect(getControl("All hands")).toBeChecked();
});

test("remembers the filter after a restart", async () => {
  const app = await renderApp(ENDLESS_OPTIONS);
  await tapControl("Close calls");

  await app.restart("/endless");

  expect(getControl("Close calls")).toBeChecked();
});

test("deals the missed rule under Weak spots", async () => {
  const progress = recordAttempts([createMiss("S:AQ74 H:KJ6 D:K83 C:QJ5")]);
  await renderApp({ ...ENDLESS_OPTIONS, progress });

  await tapControl("Weak spots");
  await tapControl("1 notrump");
  await tapControl("Next hand");
  await tapControl("1 notrump");

  expect(screen.getByText("2 right")).toBeOnTheScreen();
});

test("says so when there are no weak spots yet", async () => {
  await renderApp(ENDLESS_OPTIONS);

  await tapControl("Weak spots");

  expect(screen.getByText(/^No weak spots yet/)).toBeOnTheScreen();
});

test("stores a missed hand with its attempt and schedules it for review", async () => {
  const item = getEndlessHand(0);
  await renderApp(ENDLESS_OPTIONS);

  await tapWrongAnswer(item);

  expect(await readStoredProgress()).toMatchObject({
    attempts: [{ itemId: null, generatedHand: item.hand, correct: false, mode: "endless" }],
    reviewEntries: [{ itemKey: item.hand, stage: 0, dueAt: TOMORROW }],
  });
});

test("shows the tally on exit", async () => {
  await renderApp(ENDLESS_OPTIONS);
  await tapCorrectAnswer(getEndlessHand(0));
  await tapControl("Next hand");
  await tapWrongAnswer(getEndlessHand(1));

  await tapControl("Close");

  expect(screen.getByLabelText("1 of 2 correct")).toBeOnTheScreen();
});

test("does not mark the day", async () => {
  await renderApp(ENDLESS_OPTIONS);
  await tapCorrectAnswer(getEndlessHand(0));

  await tapControl("Close");
  await tapControl("Done");

  expect(screen.getByLabelText("Streak: 0 days")).toBeOnTheScreen();
});

test("exits without a tally when no hand was answered", async () => {
  const app = await renderApp(ENDLESS_OPTIONS);

  await tapControl("Close");

  expect(app.getPathname()).toBe("/");
});
