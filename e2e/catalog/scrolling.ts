import type { Page } from "@playwright/test";

/** A longer list is sampled at even intervals. */
export const MAX_SCROLL_COUNT = 3;

export async function resetScrollPositions(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll("div")) element.scrollTop = 0;
  });
}

/** Scrolls each vertical scroll view down a page. Returns false when all were at their ends. */
export function scrollToNextPage(page: Page): Promise<boolean> {
  return page.evaluate((maxScrollCount) => {
    const paddingTolerance = 16;
    const root = document.querySelector("[aria-modal]") ?? document;
    const scrollViews = [...root.querySelectorAll("div")].filter(
      (element) =>
        element.scrollHeight - element.clientHeight - element.scrollTop > paddingTolerance &&
        getComputedStyle(element).overflowY === "auto" &&
        !element.closest("[aria-hidden=true]"),
    );
    for (const element of scrollViews) {
      const scrollRange = element.scrollHeight - element.clientHeight;
      element.scrollTop += Math.max(element.clientHeight * 0.9, scrollRange / maxScrollCount);
    }
    return scrollViews.length > 0;
  }, MAX_SCROLL_COUNT);
}
