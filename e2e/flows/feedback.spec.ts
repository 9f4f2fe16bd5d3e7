import { expect } from "@playwright/test";
import { findGlossaryEntry, listLinkedTermIds } from "@tenace/content";
import {
  CATALOG_ITEMS,
  getElement,
  getFirstItem,
  getTopicQuiz,
  PLAY_ITEMS,
} from "@tenace/content/test/catalogItems";
import { buildReplay } from "@tenace/learning-engine";
import { getLessonPath } from "@/navigation/paths";
import { ANDROID_PHONE, DEFAULT_PROFILE, SMALL_PHONE } from "../support/displayProfiles";
import { test } from "../support/fixtures";
import { COMPLETE_TRICK_PATTERN, findMaximum, getItemUrl } from "../support/sampleContent";

test.describe("the replay", () => {
  const item = findMaximum(PLAY_ITEMS, ({ solutionCards }) => solutionCards.length);
  const { frames, chosenFrame } = buildReplay(item, item.answer);
  const firstTrickLabel = `Trick ${chosenFrame.trickNumber}`;

  test.use({ isClockPaused: true, reducedMotion: "reduce" });

  test.beforeEach(async ({ app, page }) => {
    await page.goto(getItemUrl(item));
    await app.answerItem(item, { isCorrect: false });
    await app.tapControl("Solution");
    await app.expectText("Pause");
  });

  test("plays to its last card", async ({ app, page }) => {
    await expect(async () => {
      await page.clock.fastForward("00:02");
      expect(await app.getControl("Next card").isDisabled()).toBe(true);
    }).toPass({ intervals: [50] });

    await expect(app.getControl(`Trick ${frames.at(-1)?.trickNumber}`)).toBeChecked();
  });

  test("shows the same cards while paused", async ({ app, page }) => {
    const trick = app.getText(/^This trick/);
    await app.tapControl("Pause");
    await app.expectText("Play");
    const pausedLabel = await trick.getAttribute("aria-label");

    await page.clock.fastForward("00:10");
    await app.waitForRender();

    expect(await trick.getAttribute("aria-label")).toBe(pausedLabel);
  });

  test("seeks to the last card of a trick", async ({ app }) => {
    await app.tapControl(firstTrickLabel);

    await app.expectText(COMPLETE_TRICK_PATTERN);
  });
});

test("a marked term opens its definition over the feedback", async ({ app, page }) => {
  const item = findMaximum(
    CATALOG_ITEMS,
    ({ explanation }) => listLinkedTermIds(explanation).length,
  );
  const entry = findGlossaryEntry(getElement(listLinkedTermIds(item.explanation), 0));
  await page.goto(getItemUrl(item));
  await app.answerItem(item, { isCorrect: true });

  await app.tapGlossaryLink();
  await expect(page.getByRole("dialog")).toContainText(String(entry?.definition));
  await app.tapControl("Got it");

  await expect(page.getByRole("dialog")).toBeHidden();
  await app.expectText("Correct");
});

test("the glossary finds a term under another spelling", async ({ app, page }) => {
  await page.goto("/");
  await app.tapControl("Reference");

  await page.getByRole("textbox").fill("  No Trump ");

  await app.expectText("Notrump");
});

test("the lesson opened from feedback returns to the same question", async ({ app, page }) => {
  const quiz = getTopicQuiz("card");
  const { coachingCards = [] } = quiz.loadPack();
  await page.goto(getLessonPath(quiz.id));
  await app.answerItem(getFirstItem(quiz), { isCorrect: false });

  await app.tapControl("Lesson");
  await app.expectText(`1 of ${coachingCards.length}`);
  for (let index = 1; index < coachingCards.length; index += 1) await app.tapControl("Next");
  await app.tapControl("Done");

  await app.expectText("1 of 10");
  await app.expectText("Incorrect");
});

test.describe("a sheet with a long explanation", () => {
  const item = findMaximum(PLAY_ITEMS, ({ explanation }) => explanation.length);

  test.beforeEach(async ({ app, page }) => {
    await app.setDisplay({ ...DEFAULT_PROFILE, device: ANDROID_PHONE });
    await page.goto(getItemUrl(item));
    await app.answerItem(item, { isCorrect: false });
    await app.expectText("More");
  });

  test("shows all of it when dragged up", async ({ app }) => {
    await app.dragSheet(-120);

    await expect(app.getControl("More")).toBeHidden();
    await expect(app.getControl("View table")).toBeVisible();
  });

  for (const device of [ANDROID_PHONE, SMALL_PHONE]) {
    test(`collapses when dragged down at width ${device.viewport.width}`, async ({ app }) => {
      await app.setDisplay({ ...DEFAULT_PROFILE, device });

      await app.dragSheet(120);

      await expect(app.getControl("Explanation")).toBeVisible();
    });
  }
});
