import { expect, test } from "@playwright/test";
import { recordConsoleProblems, recordUnexpectedRequests } from "../support/monitors";

test.beforeEach(({ page }) => page.goto("/"));

test("a console warning is recorded", async ({ page }) => {
  const problems = recordConsoleProblems(page);

  await page.evaluate(() => console.warn("Example warning"));

  await expect.poll(() => problems).toEqual(["Example warning"]);
});

test("an uncaught exception is recorded", async ({ page }) => {
  const problems = recordConsoleProblems(page);

  await page.addScriptTag({ content: 'throw new Error("Example error")' });

  await expect.poll(() => problems).toEqual(["Example error"]);
});

test("a request for anything but a file of the export is recorded", async ({ page, baseURL }) => {
  const urls = recordUnexpectedRequests(page);

  await page.evaluate(() => Promise.all([fetch("/metadata.json"), fetch("/api/events")]));

  await expect.poll(() => urls).toEqual([`${baseURL}/api/events`]);
});
