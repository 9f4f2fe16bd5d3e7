import { expect } from "@playwright/test";
import { getElement } from "@tenace/content/test/catalogItems";
import { TIMED_DURATION_MS } from "@tenace/learning-engine";
import { test } from "../support/fixtures";
import { listEndlessItems, listTimedItems, SEED } from "../support/sampleContent";

const SUBSCRIBER_URL = `/?scenario=subscriber&seed=${SEED}`;

test("Endless shows its tally on exit", async ({ app, page }) => {
  await page.goto(SUBSCRIBER_URL);
  await app.tapControl("Endless practice");

  await app.answerItems(listEndlessItems(4), { missCount: 1 });
  await app.tapControl("Close");

  await app.expectText("3 of 4 correct");
});

test("Endless remembers its filter after a reload", async ({ app, page }) => {
  await page.goto(SUBSCRIBER_URL);
  await app.tapControl("Endless practice");
  await app.tapControl("Close calls");
  await expect(app.getControl("Close calls")).toBeChecked();

  await page.reload();

  await expect(app.getControl("Close calls")).toBeChecked();
});

test("a hand missed today advances in Review tomorrow", async ({ app, page }) => {
  const missedHand = getElement(listEndlessItems(1), 0);
  await page.goto(SUBSCRIBER_URL);
  await app.tapControl("Endless practice");
  await app.answerItem(missedHand, { isCorrect: false });
  await app.tapControl("Close");
  await app.tapControl("Done");
  await app.tapControl("Mistake review");
  await app.expectText("Nothing due — next item on March 12");

  await app.tapInDevMenu("Next day");
  await app.expectText("1 item due");
  await app.tapControl("Start");
  await app.answerItem(missedHand, { isCorrect: true });

  await app.expectText(/^Stage 1 of 5 · Next review March\s13$/);
});

test.describe("Timed", () => {
  test.use({ isClockPaused: true });

  test("stores a new best after 90 seconds", async ({ app, page }) => {
    await page.goto(SUBSCRIBER_URL);
    await app.tapControl("Timed challenge");
    await app.tapControl("Start");

    await app.answerTimedItems(listTimedItems(10), { missCount: 2 });
    await page.clock.fastForward(TIMED_DURATION_MS);
    await app.expectText("New best");
    await page.reload();
    await app.tapControl("Start");

    await app.expectText("Best: 8");
  });
});
