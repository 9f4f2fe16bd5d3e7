import { expect } from "@playwright/test";
import { getExtraSet, getFirstItem } from "@tenace/content/test/catalogItems";
import { test } from "../support/fixtures";

test.describe("a purchase from a locked tile", () => {
  test.beforeEach(async ({ app, page }) => {
    await page.goto("/");
    await app.tapControl("Timed challenge, locked, needs Plus");
    await app.tapControl(/^Monthly/);
    await app.tapControl("Subscribe");
    await expect(page).toHaveURL("/timed");
  });

  test("opens the requested screen", async ({ app }) => {
    await app.expectText("Personal best");
  });

  test("leaves no Paywall in the history", async ({ app }) => {
    await app.tapControl("Back");

    await app.expectText("Streak: 0 days");
  });

  test("survives a relaunch without the store", async ({ app, page }) => {
    await page.goto("/endless?store=unreachable");

    await app.expectText("What is your opening bid?");
  });
});

test("a purchase from a locked extra set opens that set", async ({ app, page }) => {
  await page.goto("/room/card");

  await app.tapControl(/locked, needs Plus$/);
  await app.tapControl(/^Lifetime/);
  await app.tapControl("Buy");

  await app.expectText(getFirstItem(getExtraSet("card")).prompt);
});

test("a pending purchase opens the requested screen once approved", async ({ app, page }) => {
  await page.goto("/?store=pending");
  await app.tapControl("Mistake review, locked, needs Plus");
  await app.tapControl("Subscribe");
  await app.expectText(/waiting for approval/);

  await app.tapInDevMenu("Approve pending");

  await app.expectText("No mistakes yet");
});
