import path from "node:path";
import { expect } from "@playwright/test";
import { SETTINGS_FORMAT } from "@/settings/settingsFormat";
import { findLowContrastTexts } from "../checks/contrast";
import { findSmallControls, findUnlabeledControls } from "../checks/controls";
import { findClippedTexts, findHorizontalOverflows } from "../checks/overflow";
import { findOverlappingTexts } from "../checks/overlap";
import { findBrokenWords, findSmallTexts } from "../checks/text";
import type { AppDriver } from "../support/AppDriver";
import {
  DISPLAY_PROFILES,
  type DisplayProfile,
  getProfileName,
  PHONE,
} from "../support/displayProfiles";
import { test } from "../support/fixtures";
import type { ScreenState } from "./screenState";
import {
  MAX_SCROLL_COUNT,
  saveScrollPositions,
  scrollIntoView,
  scrollToNextPage,
} from "./scrolling";
import { ERROR_STATES } from "./states/errorStates";
import { ITEM_STATES } from "./states/itemStates";
import { LESSON_STATES } from "./states/lessonStates";
import { MODE_STATES } from "./states/modeStates";
import { PAYWALL_STATES } from "./states/paywallStates";
import { SETTINGS_STATES } from "./states/settingsStates";
import { TAB_STATES } from "./states/tabStates";

const OUTPUT_DIRECTORY = path.join(__dirname, "../output/screenshots");

const STATES = [
  ...TAB_STATES,
  ...LESSON_STATES,
  ...ITEM_STATES,
  ...MODE_STATES,
  ...PAYWALL_STATES,
  ...SETTINGS_STATES,
  ...ERROR_STATES,
];

const CHECKS = [
  findUnlabeledControls,
  findSmallControls,
  findSmallTexts,
  findBrokenWords,
  findClippedTexts,
  findHorizontalOverflows,
  findOverlappingTexts,
  findLowContrastTexts,
];

async function reachState(
  app: AppDriver,
  { url, settings, steps = [], expectedText }: ScreenState,
): Promise<void> {
  const { key, version, initialState } = SETTINGS_FORMAT;
  // The "system" appearance lets each display profile set the theme without a relaunch.
  const state = { ...initialState, appearance: "system", ...settings };
  await app.page.addInitScript((entry) => localStorage.setItem(entry.key, entry.value), {
    key,
    value: JSON.stringify({ version, state }),
  });
  await app.page.goto(url);
  for (const step of steps) await (typeof step === "function" ? step(app) : app.tapControl(step));
  await app.expectText(expectedText);
  // A phone draws no focus ring.
  await app.page.addStyleTag({ content: "* { outline: none !important; }" });
}

/** Saves the screenshots of `state` under `profile`, and returns what the checks found. */
async function captureProfile(
  app: AppDriver,
  state: ScreenState,
  profile: DisplayProfile,
): Promise<string[]> {
  const { page } = app;
  const basePath = path.join(OUTPUT_DIRECTORY, getProfileName(profile), state.name);
  await app.setDisplay(profile);
  const restoreScrollPositions = await saveScrollPositions(page);
  if (await scrollIntoView(app.getText(state.expectedText))) await app.waitForScrollEvent();
  await page.screenshot({ path: `${basePath}.png` });
  const violations: string[] = [];
  for (const findViolations of CHECKS) violations.push(...(await findViolations(page)));

  // Only the contrast check needs its content on screen.
  const scrollCount = profile.device === PHONE ? MAX_SCROLL_COUNT : 0;
  for (let index = 1; index <= scrollCount && (await scrollToNextPage(page)); index += 1) {
    await app.waitForScrollEvent();
    await page.screenshot({ path: `${basePath}.scroll${index}.png` });
    violations.push(...(await findLowContrastTexts(page)));
  }
  if (await restoreScrollPositions()) await app.waitForScrollEvent();
  return [...new Set(violations)].map((violation) => `${getProfileName(profile)}: ${violation}`);
}

for (const state of STATES) {
  test.describe(() => {
    test.use({ isClockPaused: true, expectedErrorPattern: state.expectedErrorPattern ?? null });

    test(state.name, async ({ app }) => {
      await reachState(app, state);
      const violations: string[] = [];
      for (const profile of DISPLAY_PROFILES)
        violations.push(...(await captureProfile(app, state, profile)));
      expect(violations).toEqual([]);
    });
  });
}
