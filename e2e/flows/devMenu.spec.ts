import { expect } from "@playwright/test";
import { getFirstItem, getTopicQuiz } from "@tenace/content/test/catalogItems";
import { test } from "../support/fixtures";

test.beforeEach(async ({ app, page }) => {
  await page.goto("/");
  await app.expectText("Streak: 0 days");
  await app.openDevMenu();
});

test("opens an item by its id", async ({ app, page }) => {
  const item = getFirstItem(getTopicQuiz("defense"));

  await page.getByRole("textbox").fill(item.id);
  await app.tapControl("Open");

  await app.expectText(item.prompt);
});

test("rejects an unknown item id", async ({ app, page }) => {
  await page.getByRole("textbox").fill("no-such-item-01");

  await expect(app.getControl("No item has this id")).toBeDisabled();
});

test("loads a scenario", async ({ app }) => {
  await app.tapControl("returning");

  await app.expectText("Streak: 3 days");
});
