import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./support/chromium";
import { PHONE } from "./support/displayProfiles";
import { PREVIEW_DIRECTORY, PREVIEW_URL } from "./support/preview";

export default defineConfig({
  outputDir: "output/results",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL.origin,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    viewport: PHONE.viewport,
    hasTouch: true,
    locale: "en-US",
    timezoneId: "UTC",
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "flows", testDir: "flows" },
    { name: "checks", testDir: "checks" },
    {
      name: "catalog",
      testDir: "catalog",
      use: {
        reducedMotion: "reduce",
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
      },
    },
  ],
  webServer: {
    command: `sirv "${PREVIEW_DIRECTORY}" --single --quiet --host ${PREVIEW_URL.hostname} --port ${PREVIEW_URL.port}`,
    url: PREVIEW_URL.origin,
  },
});
