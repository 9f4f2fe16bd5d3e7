import type { Page } from "@playwright/test";

const MIN_TOUCH_SIZE = 44;
/** In a longer row, playing cards may be narrower than the minimum. */
const MAX_FULL_WIDTH_CARD_COUNT = 7;
const CARD_LABEL_PATTERN = /^\w+ of (spades|hearts|diamonds|clubs)$/;

const CONTROL_SELECTOR = [
  "button, a[href], input, textarea, select",
  "[role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]",
  // A Pressable without a role.
  "[tabindex='0']:not([role])",
].join(", ");

interface Control {
  readonly label: string;
  readonly top: number;
  readonly width: number;
  readonly height: number;
  readonly isInlineLink: boolean;
}

function measureControls(page: Page): Promise<Control[]> {
  return page.evaluate(
    (selector) =>
      [...document.querySelectorAll<HTMLElement>(selector)]
        .filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
        .map((element) => ({
          label: element.ariaLabel ?? element.textContent,
          top: Math.round(element.getBoundingClientRect().top),
          // Offset sizes ignore the transform of a pressed control.
          width: element.offsetWidth,
          height: element.offsetHeight,
          isInlineLink: element.role === "link" && getComputedStyle(element).display === "inline",
        })),
    CONTROL_SELECTOR,
  );
}

/** A label needs a letter or a digit, so an icon's glyph is not one. */
export async function findUnlabeledControls(page: Page): Promise<string[]> {
  const controls = await measureControls(page);
  return controls
    .filter(({ label }) => !/[\p{L}\p{N}]/u.test(label))
    .map(({ width, height, top }) => `Unlabeled control of ${width}x${height} at y=${top}`);
}

export async function findSmallControls(page: Page): Promise<string[]> {
  const controls = await measureControls(page);
  const cards = controls.filter(({ label }) => CARD_LABEL_PATTERN.test(label));

  function isCardInLongRow(control: Control): boolean {
    const rowCards = cards.filter(({ top }) => top === control.top);
    return rowCards.includes(control) && rowCards.length > MAX_FULL_WIDTH_CARD_COUNT;
  }

  return controls
    .filter(({ isInlineLink }) => !isInlineLink)
    .filter(
      (control) =>
        control.height < MIN_TOUCH_SIZE ||
        (control.width < MIN_TOUCH_SIZE && !isCardInLongRow(control)),
    )
    .map(({ label, width, height }) => `Control "${label}" is ${width}x${height}`);
}
