import type { Locator, Page } from "@playwright/test";

/** A longer list is sampled at even intervals. */
export const MAX_SCROLL_COUNT = 3;

/** Returns a function that restores every scroll position, and reports whether any had changed. */
export async function saveScrollPositions(page: Page): Promise<() => Promise<boolean>> {
  const savedPositions = await page.evaluateHandle(() =>
    [...document.querySelectorAll("div")].map((element) => ({ element, top: element.scrollTop })),
  );
  return () =>
    savedPositions.evaluate((positions) => {
      const movedPositions = positions.filter(({ element, top }) => element.scrollTop !== top);
      for (const { element, top } of movedPositions) element.scrollTop = top;
      return movedPositions.length > 0;
    });
}

/** Brings the element clear of the fade at the end of its scroll view. Returns whether it moved. */
export function scrollIntoView(locator: Locator): Promise<boolean> {
  return locator.evaluate((element) => {
    const { top } = element.getBoundingClientRect();
    element.style.scrollMarginBottom = "44px";
    element.scrollIntoView({ block: "nearest" });
    return element.getBoundingClientRect().top !== top;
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
