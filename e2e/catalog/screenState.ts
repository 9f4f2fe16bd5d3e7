import type { Item } from "@tenace/content";
import type { Settings } from "@/settings/settingsFormat";
import type { AppDriver } from "../support/AppDriver";

/** The accessible name of a control to tap, or any other action. */
export type Step = string | RegExp | ((app: AppDriver) => Promise<unknown>);

export interface ScreenState {
  /** The test title, and the file name of each screenshot. */
  readonly name: string;
  /** A route, with the dev entry's launch parameters. */
  readonly url: string;
  readonly settings?: Partial<Settings>;
  readonly steps?: readonly Step[];
  /** Proves that the state was reached. It is scrolled into view for each screenshot. */
  readonly expectedText: string | RegExp;
  readonly expectedErrorPattern?: RegExp;
}

export function answerCorrectly(item: Item): Step {
  return (app) => app.answerItem(item, { isCorrect: true });
}

export function answerIncorrectly(item: Item): Step {
  return (app) => app.answerItem(item, { isCorrect: false });
}

export function answerItems(items: readonly Item[], options?: { missCount: number }): Step {
  return (app) => app.answerItems(items, options);
}

export function advanceClock(durationMs: number): Step {
  return async (app) => {
    await app.waitForRender();
    await app.page.clock.fastForward(durationMs);
  };
}

export function waitForText(text: string | RegExp): Step {
  return (app) => app.expectText(text);
}

export function tapInDevMenu(controlName: string): Step {
  return (app) => app.tapInDevMenu(controlName);
}
