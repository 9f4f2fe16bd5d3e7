import { Dimensions, type TextProps } from "react-native";

const DEFAULT_ROOT_FONT_SIZE = 16;
const TEXT_SELECTOR = "[dir=auto], [dir=auto] span, input";
const SCALED_ATTRIBUTE = "data-scaled-text";
const SCALED_TEXT_RULE = `[${SCALED_ATTRIBUTE}] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

interface ReactFiber {
  readonly memoizedProps: TextProps | null;
  readonly return: ReactFiber | null;
}

/** React Native for Web drops the scaling props before the DOM, so they are read from React's tree. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"));
  for (let fiber: ReactFiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Number.POSITIVE_INFINITY;
}

function scaleTextElements(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  for (const element of elements) element.removeAttribute(SCALED_ATTRIBUTE);
  if (fontScale === 1) return;

  const unscaledTexts = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of unscaledTexts) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const scaledLineHeight = lineHeight === "normal" ? "normal" : `calc(${lineHeight} * ${scale})`;
    element.style.setProperty("--scaled-font-size", `calc(${fontSize} * ${scale})`);
    element.style.setProperty("--scaled-line-height", scaledLineHeight);
    element.setAttribute(SCALED_ATTRIBUTE, "");
  }
}

/**
 * Makes the browser preview treat the root font size as a phone treats its text size setting:
 * `fontScale` reports it, and each text scales up to its `maxFontSizeMultiplier`. The size is read
 * at launch and on each resize. Call this before any component subscribes to `Dimensions`.
 */
export function emulateSystemFontScale(): void {
  document.head.appendChild(document.createElement("style")).textContent = SCALED_TEXT_RULE;
  const observer = new MutationObserver(() => {
    scaleTextElements(Dimensions.get("window").fontScale);
    // Discards the mutations that scaling itself made.
    observer.takeRecords();
  });

  function applyRootFontSize(): void {
    const rootFontSize = Number.parseFloat(getComputedStyle(document.documentElement).fontSize);
    const fontScale = rootFontSize / DEFAULT_ROOT_FONT_SIZE;
    Dimensions.get("window").fontScale = fontScale;
    observer.disconnect();
    scaleTextElements(fontScale);
    if (fontScale === 1) return;
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ["class", "style"],
    });
  }

  applyRootFontSize();
  Dimensions.addEventListener("change", applyRootFontSize);
}
