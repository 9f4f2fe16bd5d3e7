import { expect } from "@playwright/test";
import { maxFontScale, textVariants } from "@/theme/tokens";
import { DEFAULT_PROFILE } from "../support/displayProfiles";
import { test } from "../support/fixtures";

test.describe("at an emulated text size of 200%", () => {
  test.beforeEach(async ({ app, page }) => {
    await page.goto("/privacy");
    await app.expectText("Privacy");
    await app.setDisplay({ ...DEFAULT_PROFILE, fontScale: 2 });
  });

  test("reading text doubles", async ({ app }) => {
    const text = app.getText(/^There is no account/);

    await expect(text).toHaveCSS("font-size", `${2 * textVariants.body.fontSize}px`);
    await expect(text).toHaveCSS("line-height", `${2 * textVariants.body.lineHeight}px`);
  });

  test("a text stops at its maxFontSizeMultiplier", async ({ app }) => {
    const expectedFontSize = (maxFontScale.grid * textVariants.button.fontSize).toFixed(1);

    await expect(app.getText("Privacy")).toHaveCSS("font-size", `${expectedFontSize}px`);
  });

  test("an icon keeps its size", async ({ app }) => {
    await expect(app.getControl("Back").getByText(/./)).toHaveCSS("font-size", "26px");
  });
});
