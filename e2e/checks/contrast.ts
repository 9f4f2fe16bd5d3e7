import type { Page } from "@playwright/test";
import sharp from "sharp";
import { measureExposedTextRuns } from "./textRuns";

const MIN_CONTRAST_RATIO = 4.5;
const HIDDEN_TEXT_RULE = `*, ::placeholder {
  -webkit-text-fill-color: transparent !important;
  text-decoration-color: transparent !important;
}`;

type Rgb = readonly [red: number, green: number, blue: number];

interface TextSample {
  readonly excerpt: string;
  /** A computed CSS color: `rgb(…)` or `rgba(…)`. */
  readonly color: string;
  readonly opacity: number;
  /** The center of each word that is on screen and not covered. */
  readonly points: readonly { x: number; y: number }[];
}

async function sampleEnabledTexts(page: Page): Promise<TextSample[]> {
  const textRuns = await measureExposedTextRuns(page);
  return textRuns.evaluate((runs) => {
    function getOpacity(element: Element | null): number {
      return element
        ? Number(getComputedStyle(element).opacity) * getOpacity(element.parentElement)
        : 1;
    }

    return runs
      .filter(({ element }) => !element.closest("[aria-disabled=true], :disabled"))
      .map(({ element, excerpt, words }) => ({
        excerpt,
        color: getComputedStyle(
          element,
          element.matches(":placeholder-shown") ? "::placeholder" : null,
        ).color,
        opacity: getOpacity(element),
        points: words
          .flatMap(({ rects }) => rects)
          .map(({ x, y, width, height }) => ({
            x: Math.floor(x + width / 2),
            y: Math.floor(y + height / 2),
          })),
      }));
  });
}

/** Returns a function that reads the pixel at a point of the page, as drawn without its text. */
async function captureBackground(page: Page): Promise<(x: number, y: number) => Rgb> {
  const screenshot = await page.screenshot({ style: HIDDEN_TEXT_RULE, scale: "css" });
  const { data, info } = await sharp(screenshot).raw().toBuffer({ resolveWithObject: true });
  return (x, y) => {
    const offset = (y * info.width + x) * info.channels;
    return [data.readUInt8(offset), data.readUInt8(offset + 1), data.readUInt8(offset + 2)];
  };
}

/** Relative luminance, as WCAG 2 defines it. */
function calculateLuminance([red, green, blue]: Rgb): number {
  function linearizeChannel(channel: number): number {
    const fraction = channel / 255;
    return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
  }
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

function blendTextColor({ color, opacity }: TextSample, background: Rgb): Rgb {
  const [red = 0, green = 0, blue = 0, alpha = 1] = (color.match(/[\d.]+/g) ?? []).map(Number);
  const blendChannel = (front: number, back: number): number =>
    back + (front - back) * alpha * opacity;
  return [
    blendChannel(red, background[0]),
    blendChannel(green, background[1]),
    blendChannel(blue, background[2]),
  ];
}

function calculateContrastRatio(sample: TextSample, background: Rgb): number {
  const luminances = [blendTextColor(sample, background), background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Compares each word on screen with the pixel behind it, so gradients and drawings count. */
export async function findLowContrastTexts(page: Page): Promise<string[]> {
  const samples = await sampleEnabledTexts(page);
  const readPixel = await captureBackground(page);
  return samples.flatMap((sample) => {
    const ratio = Math.min(
      ...sample.points.map(({ x, y }) => calculateContrastRatio(sample, readPixel(x, y))),
    );
    return ratio < MIN_CONTRAST_RATIO
      ? `Text "${sample.excerpt}" has contrast ${ratio.toFixed(2)}`
      : [];
  });
}
