import type { JSHandle, Page } from "@playwright/test";

/** One text node, or the content of one text field. */
export interface TextRun {
  readonly element: HTMLElement;
  /** The start of the text, for messages. */
  readonly excerpt: string;
  /** A word that wraps has a rectangle on each line. */
  readonly words: readonly { readonly text: string; readonly rects: readonly DOMRect[] }[];
}

/** Measures all rendered text, on screen or scrolled out of view. Icon glyphs are not text. */
export function measureTextRuns(page: Page): Promise<JSHandle<TextRun[]>> {
  return page.evaluateHandle(() => {
    // A line may break after a dash or a slash. Icon fonts use the private use area, \p{Co}.
    const wordPattern = /[^\s\p{Co}\p{Pd}/]+|[\p{Pd}/]/gu;
    const excerptLength = 40;

    function measureTextNode(node: Text): TextRun {
      const words = [...node.data.matchAll(wordPattern)].map(({ 0: text, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + text.length);
        return { text, rects: [...range.getClientRects()].filter(({ width }) => width > 0) };
      });
      return {
        element: node.parentElement as HTMLElement,
        excerpt: node.data.trim().slice(0, excerptLength),
        words,
      };
    }

    function measureTextField(element: HTMLInputElement): TextRun {
      const text = element.value || element.placeholder;
      return {
        element,
        excerpt: text.slice(0, excerptLength),
        words: [{ text, rects: [element.getBoundingClientRect()] }],
      };
    }

    const elements = [...document.body.querySelectorAll("*")].filter((element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    );
    const textNodes = elements
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node instanceof Text);
    const textFields = elements
      .filter((element) => element instanceof HTMLInputElement)
      .filter(({ type }) => type !== "checkbox");
    return [...textNodes.map(measureTextNode), ...textFields.map(measureTextField)].filter(
      ({ words }) => words.length > 0,
    );
  });
}

/** Keeps only the rectangles whose center is on screen, and not under a fill or a gradient. */
export async function measureExposedTextRuns(page: Page): Promise<JSHandle<TextRun[]>> {
  const textRuns = await measureTextRuns(page);
  return textRuns.evaluateHandle((runs): TextRun[] => {
    function isFilled(layer: Element): boolean {
      const { backgroundColor, backgroundImage } = getComputedStyle(layer);
      return backgroundColor !== "rgba(0, 0, 0, 0)" || backgroundImage !== "none";
    }

    function isExposed(element: Element, { x, y, width, height }: DOMRect): boolean {
      const layers = document.elementsFromPoint(
        Math.floor(x + width / 2),
        Math.floor(y + height / 2),
      );
      return layers.find((layer) => layer === element || isFilled(layer)) === element;
    }

    // Hit testing skips elements that ignore touches. A layered !important rule outranks the app's.
    const hitTestStyle = document.head.appendChild(document.createElement("style"));
    hitTestStyle.textContent = "@layer { * { pointer-events: auto !important; } }";
    const exposedRuns = runs.map((run) => ({
      ...run,
      words: run.words.map(({ text, rects }) => ({
        text,
        rects: rects.filter((rect) => isExposed(run.element, rect)),
      })),
    }));
    hitTestStyle.remove();
    return exposedRuns;
  });
}
