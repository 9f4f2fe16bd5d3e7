import type { Page } from "@playwright/test";

/** A longer list is sampled at even intervals. */
export const MAX_SCROLL_COUNT = 3;

/** Returns a function that restores the current position of every scroll view. */
export async function saveScrollPositions(page: Page): Promise<() => Promise<void>> {
  const savedPositions = await page.evaluateHandle(() =>
    [...document.querySelectorAll("div")].map((element) => ({ element, top: element.scrollTop })),
  );
  return () =>
    savedPositions.evaluate((positions) => {
      for (const { element, top } of positions) element.scrollTop = top;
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
