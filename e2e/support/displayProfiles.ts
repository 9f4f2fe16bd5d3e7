import type { CDPSession, Page, ViewportSize } from "@playwright/test";

interface Device {
  readonly viewport: ViewportSize;
  readonly insets: { readonly top: number; readonly bottom: number };
}

export interface DisplayProfile {
  readonly device: Device;
  readonly colorScheme: "dark" | "light";
  readonly fontScale: number;
}

export const PHONE: Device = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
export const SMALL_PHONE: Device = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
/** With three-button navigation. Its safe area is just tall enough for the regular layouts. */
export const ANDROID_PHONE: Device = {
  viewport: { width: 360, height: 780 },
  insets: { top: 24, bottom: 48 },
};
const TABLET: Device = { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } };

export const DEFAULT_PROFILE: DisplayProfile = { device: PHONE, colorScheme: "dark", fontScale: 1 };

export const DISPLAY_PROFILES: readonly DisplayProfile[] = [
  DEFAULT_PROFILE,
  { device: PHONE, colorScheme: "light", fontScale: 1 },
  { device: ANDROID_PHONE, colorScheme: "dark", fontScale: 1 },
  { device: PHONE, colorScheme: "dark", fontScale: 2 },
  { device: SMALL_PHONE, colorScheme: "dark", fontScale: 2 },
  { device: SMALL_PHONE, colorScheme: "dark", fontScale: 1 },
  { device: SMALL_PHONE, colorScheme: "light", fontScale: 1 },
  { device: TABLET, colorScheme: "light", fontScale: 1 },
  { device: TABLET, colorScheme: "dark", fontScale: 1 },
];

/** Returns a name such as "390x844-light" or "320x568-dark-text200". */
export function getProfileName({ device, colorScheme, fontScale }: DisplayProfile): string {
  const textSuffix = fontScale === 1 ? "" : `-text${fontScale * 100}`;
  return `${device.viewport.width}x${device.viewport.height}-${colorScheme}${textSuffix}`;
}

/** Changes the display of a running page. The insets last for as long as `session` is attached. */
export async function emulateDisplay(
  page: Page,
  session: CDPSession,
  { device, colorScheme, fontScale }: DisplayProfile,
): Promise<void> {
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: device.insets });
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(device.viewport);
  // The dev entry derives the font scale from the root font size on each resize.
  await page.evaluate((percent) => {
    document.documentElement.style.fontSize = `${percent}%`;
    window.visualViewport?.dispatchEvent(new Event("resize"));
  }, fontScale * 100);
}
