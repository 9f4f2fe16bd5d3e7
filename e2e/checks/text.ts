import type { Page } from "@playwright/test";
import { measureTextRuns } from "./textRuns";

const MIN_FONT_SIZE = 13;

export async function findSmallTexts(page: Page): Promise<string[]> {
  const textRuns = await measureTextRuns(page);
  const texts = await textRuns.evaluate((runs) =>
    runs.map(({ element, excerpt }) => ({
      excerpt,
      fontSize: Number.parseFloat(getComputedStyle(element).fontSize),
    })),
  );
  return texts
    .filter(({ fontSize }) => fontSize < MIN_FONT_SIZE)
    .map(({ excerpt, fontSize }) => `Text "${excerpt}" has font size ${fontSize}`);
}

/** Finds words that are wider than their container, and so break in the middle. */
export async function findBrokenWords(page: Page): Promise<string[]> {
  const textRuns = await measureTextRuns(page);
  return textRuns.evaluate((runs) =>
    runs
      .flatMap(({ words }) => words)
      .filter(({ rects }) => new Set(rects.map(({ top }) => top)).size > 1)
      .map(({ text }) => `Word "${text}" breaks across lines`),
  );
}
