import type { Page } from "@playwright/test";
import { measureExposedTextRuns } from "./textRuns";

/** A fraction of the line height, for the space around a glyph and the rotated cards of a fan. */
const TOLERANCE = 0.3;

/** Finds words on screen that are drawn over each other. */
export async function findOverlappingTexts(page: Page): Promise<string[]> {
  const textRuns = await measureExposedTextRuns(page);
  return textRuns.evaluate((runs, tolerance) => {
    function areOverlapping(first: DOMRect, second: DOMRect): boolean {
      const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
      const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
      return Math.min(width, height) > tolerance * Math.min(first.height, second.height);
    }

    const boxes = runs.flatMap(({ words }) =>
      words.flatMap(({ text, rects }) => rects.map((rect) => ({ text, rect }))),
    );
    return boxes.flatMap((first, index) =>
      boxes
        .slice(index + 1)
        .filter((second) => areOverlapping(first.rect, second.rect))
        .map((second) => `Word "${first.text}" overlaps "${second.text}"`),
    );
  }, TOLERANCE);
}
