import { type CDPSession, expect, type Locator, type Page } from "@playwright/test";
import type { Item } from "@tenace/content";
import { chooseAnswer } from "@tenace/dev/sampleProgress";
import { formatAnswer } from "@tenace/learning-engine";
import { toSpokenText } from "@/text/spokenText";
import { type DisplayProfile, emulateDisplay } from "./displayProfiles";

/** Longer than the app's double-tap interval, and shorter than its briefest feedback. */
const TAP_INTERVAL_MS = 400;
const FRAME_MS = 16;
/** React Native for Web reports the final position this long after a scroll. */
const SCROLL_END_MS = 100;
const SWIPE_STEP_COUNT = 8;
const SWIPE_HOLD_MS = 200;

interface Point {
  readonly x: number;
  readonly y: number;
}

/**
 * Operates the preview as a learner does, by touch and by accessible name. With a paused clock,
 * time passes only inside these methods, so a toast or a countdown holds still between calls.
 */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly session: CDPSession,
    private readonly isClockPaused: boolean,
  ) {}

  getControl(name: string | RegExp): Locator {
    return (["button", "link", "radio", "switch", "tab"] as const)
      .map((role) => this.page.getByRole(role, { name, exact: true }))
      .reduce((union, locator) => union.or(locator))
      .first();
  }

  /** Matches visible text, or the spoken label of a visible element. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .or(this.page.getByLabel(text, { exact: true }))
      .filter({ visible: true })
      .first();
  }

  async expectText(text: string | RegExp): Promise<void> {
    await this.waitUntilVisible(this.getText(text));
  }

  async tapControl(name: string | RegExp): Promise<void> {
    await this.tapElement(this.getControl(name));
  }

  /** Taps the first marked term of a coaching card or an explanation. */
  async tapGlossaryLink(): Promise<void> {
    await this.tapElement(this.page.getByRole("link").first());
  }

  async tapAnswer(item: Item, answer: string): Promise<void> {
    await this.tapControl(toSpokenText(formatAnswer(item, answer)));
  }

  async answerItem(item: Item, { isCorrect }: { isCorrect: boolean }): Promise<void> {
    await this.tapAnswer(item, chooseAnswer(item, isCorrect));
    await this.expectText(isCorrect ? "Correct" : "Incorrect");
  }

  /** Answers `items` in order, the first `missCount` of them incorrectly, and leaves each feedback. */
  async answerItems(items: readonly Item[], { missCount = 0 } = {}): Promise<void> {
    for (const [index, item] of items.entries()) {
      await this.answerItem(item, { isCorrect: index >= missCount });
      await this.tapControl(/^Next( hand)?$/);
    }
  }

  /** Like `answerItems` for a timed run, which moves on from a correct answer by itself. */
  async answerTimedItems(items: readonly Item[], { missCount = 0 } = {}): Promise<void> {
    await this.answerItems(items.slice(0, missCount), { missCount });
    for (const item of items.slice(missCount)) {
      await this.answerItem(item, { isCorrect: true });
      await this.expectText(/^You (chose|played)/);
      await this.waitForRender();
      await this.advancePausedClock(2 * TAP_INTERVAL_MS);
      await expect(this.getText("Correct")).toBeHidden();
    }
  }

  /** Drags one finger across the card, at phone size. */
  async swipeCoachingCard(direction: "left" | "right"): Promise<void> {
    const [startX, endX] = direction === "left" ? [310, 80] : [80, 310];
    await this.dragFinger({ x: startX, y: 300 }, { x: endX, y: 300 });
  }

  /** Drags the feedback sheet by its verdict. */
  async dragSheet(distanceY: number): Promise<void> {
    const verdict = this.getText(/^(Correct|Incorrect)$/);
    await verdict.tap({ trial: true });
    const { x, y } = await verdict.evaluate((element) => element.getBoundingClientRect().toJSON());
    await this.dragFinger({ x, y }, { x, y: y + distanceY });
  }

  private async dragFinger(start: Point, end: Point): Promise<void> {
    // A trial tap waits until the screen accepts touches.
    await this.getControl("Close").tap({ trial: true });
    for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
      const fraction = step / SWIPE_STEP_COUNT;
      await this.session.send("Input.dispatchTouchEvent", {
        type: step === 0 ? "touchStart" : "touchMove",
        touchPoints: [
          { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction },
        ],
      });
    }
    // Lifting a moving finger starts a fling, and Chromium discards the tap that interrupts one.
    await this.page.waitForTimeout(SWIPE_HOLD_MS);
    await this.session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  async openDevMenu(): Promise<void> {
    await this.page.keyboard.press("`");
    await this.expectText("Dev menu");
  }

  /** Opens the dev menu, taps one of its controls and closes it. */
  async tapInDevMenu(controlName: string): Promise<void> {
    await this.openDevMenu();
    await this.tapControl(controlName);
    await this.page.getByRole("dialog").getByRole("button", { name: "Close" }).tap();
  }

  async setDisplay(profile: DisplayProfile): Promise<void> {
    await emulateDisplay(this.page, this.session, profile);
    await this.waitForRender();
    // A layout that the change mounts is measured one frame later.
    await this.waitForRender();
  }

  /** Waits for pending renders, and skips to the end of each finite CSS animation. */
  async waitForRender(): Promise<void> {
    await this.page.evaluate(async () => {
      // An empty animation finishes on the next real frame, even while the page's clock is paused.
      const waitForFrame = () => document.body.animate(null, 1).finished;
      await waitForFrame();
      const finiteAnimations = document
        .getAnimations()
        .filter(({ effect }) => Number.isFinite(effect?.getTiming().iterations));
      for (const animation of finiteAnimations) animation.finish();
      await waitForFrame();
    });
    await this.advancePausedClock(FRAME_MS);
  }

  /** Waits until the app has handled a scroll and is ready for the next one. */
  async waitForScrollEvent(): Promise<void> {
    await this.waitForRender();
    await this.advancePausedClock(SCROLL_END_MS);
    await this.waitForRender();
  }

  private async tapElement(locator: Locator): Promise<void> {
    await this.waitUntilVisible(locator);
    await this.waitForRender();
    await this.advancePausedClock(TAP_INTERVAL_MS);
    await locator.tap();
  }

  private async advancePausedClock(durationMs: number): Promise<void> {
    if (this.isClockPaused) await this.page.clock.runFor(durationMs);
  }

  private async waitUntilVisible(locator: Locator): Promise<void> {
    const checkNextFrame = async (): Promise<boolean> => {
      await this.advancePausedClock(FRAME_MS);
      return locator.isVisible();
    };
    await expect
      .poll(checkNextFrame, { message: `Expected ${locator} to be visible`, intervals: [50] })
      .toBe(true);
  }
}
