import type { Page } from "@playwright/test";
import { measureTextRuns } from "./textRuns";

/** Allows for subpixel layout. */
const TOLERANCE = 1;

/** Finds text that no amount of scrolling shows in full. */
export async function findClippedTexts(page: Page): Promise<string[]> {
  const textRuns = await measureTextRuns(page);
  return textRuns.evaluate((runs, tolerance) => {
    const axes = [
      { overflow: "overflowX", start: "left", end: "right", size: "width", offset: "scrollLeft" },
      { overflow: "overflowY", start: "top", end: "bottom", size: "height", offset: "scrollTop" },
    ] as const;
    const windowRect = new DOMRect(0, 0, window.innerWidth, window.innerHeight);

    function isClipped(
      rect: DOMRect,
      container: Element | null,
      axis: (typeof axes)[number],
    ): boolean {
      const bounds = container?.getBoundingClientRect() ?? windowRect;
      const startOverflow = bounds[axis.start] - rect[axis.start];
      const isOutside = Math.max(startOverflow, rect[axis.end] - bounds[axis.end]) > tolerance;
      if (!container) return isOutside;

      const overflow = getComputedStyle(container)[axis.overflow];
      if (overflow === "auto" || overflow === "scroll") {
        const isBeforeContent = startOverflow - container[axis.offset] > tolerance;
        const isLargerThanView = rect[axis.size] - bounds[axis.size] > tolerance;
        return (
          isBeforeContent || isLargerThanView || isClipped(bounds, container.parentElement, axis)
        );
      }
      return (
        (overflow !== "visible" && isOutside) || isClipped(rect, container.parentElement, axis)
      );
    }

    return runs
      .filter(({ element, words }) =>
        words
          .flatMap(({ rects }) => rects)
          .some((rect) => axes.some((axis) => isClipped(rect, element, axis))),
      )
      .map(({ excerpt }) => `Text "${excerpt}" is clipped`);
  }, TOLERANCE);
}

/** Finds filled boxes and controls that cross a side of the window, outside a horizontal scroll view. */
export function findHorizontalOverflows(page: Page): Promise<string[]> {
  return page.evaluate((tolerance) => {
    function getOverflowWidth(element: Element): number {
      const { left, right } = element.getBoundingClientRect();
      return Math.round(Math.max(-left, right - window.innerWidth));
    }

    function isDrawn(element: Element): boolean {
      const isFilled = getComputedStyle(element).backgroundColor !== "rgba(0, 0, 0, 0)";
      return (
        (isFilled || element.role !== null) && element.checkVisibility({ opacityProperty: true })
      );
    }

    function isInHorizontalScrollView({ parentElement }: Element): boolean {
      if (!parentElement) return false;
      return (
        getComputedStyle(parentElement).overflowX === "auto" ||
        isInHorizontalScrollView(parentElement)
      );
    }

    return [...document.body.querySelectorAll("*")]
      .filter(
        (element) =>
          getOverflowWidth(element) > tolerance &&
          isDrawn(element) &&
          !isInHorizontalScrollView(element),
      )
      .map((element) => {
        const label = (element.ariaLabel ?? element.textContent).slice(0, 40);
        return `Box "${label}" overflows the window by ${getOverflowWidth(element)}`;
      });
  }, TOLERANCE);
}
