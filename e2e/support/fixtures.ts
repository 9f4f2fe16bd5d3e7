import { test as baseTest, expect } from "@playwright/test";
import { AppDriver } from "./AppDriver";
import { DEFAULT_PROFILE, emulateDisplay } from "./displayProfiles";
import { recordConsoleProblems, recordUnexpectedRequests } from "./monitors";

/** A Thursday, so that the week's streak has days on both sides. */
const LAUNCH_TIME = new Date("2027-03-11T10:00:00Z");

interface Fixtures {
  isClockPaused: boolean;
  /** The console errors that a test causes on purpose. */
  expectedErrorPattern: RegExp | null;
  /** Fails its test on any console problem, or any request beyond the app's own files. */
  app: AppDriver;
}

export const test = baseTest.extend<Fixtures>({
  isClockPaused: [false, { option: true }],
  expectedErrorPattern: [null, { option: true }],
  app: async ({ page, context, isClockPaused, expectedErrorPattern }, use) => {
    const consoleProblems = recordConsoleProblems(page);
    const unexpectedRequests = recordUnexpectedRequests(page);
    const session = await context.newCDPSession(page);
    await emulateDisplay(page, session, DEFAULT_PROFILE);
    // `pauseAt` only moves forward, so the clock starts before the launch time.
    await page.clock.install({ time: LAUNCH_TIME.getTime() - 3_600_000 });
    if (isClockPaused) await page.clock.pauseAt(LAUNCH_TIME);

    await use(new AppDriver(page, session, isClockPaused));

    const unexpectedProblems = consoleProblems.filter((text) => !expectedErrorPattern?.test(text));
    expect.soft(unexpectedProblems, "console warnings and errors").toEqual([]);
    expect.soft(unexpectedRequests, "requests beyond the app's own files").toEqual([]);
  },
});
