import { expect, type Page, test } from "@playwright/test";
import { findLowContrastTexts } from "./contrast";
import { findSmallControls, findUnlabeledControls } from "./controls";
import { findClippedTexts, findHorizontalOverflows } from "./overflow";
import { findOverlappingTexts } from "./overlap";
import { findBrokenWords, findSmallTexts } from "./text";

interface CheckExamples {
  readonly findViolations: (page: Page) => Promise<string[]>;
  /** HTML by description. */
  readonly invalid: Readonly<Record<string, string>>;
  readonly valid: Readonly<Record<string, string>>;
}

function createButton(label: string, width: number, height: number): string {
  return `<button aria-label="${label}" style="width: ${width}px; height: ${height}px"></button>`;
}

const WIDE_BOX = '<div style="width: 500px; height: 20px; background: red"></div>';
const THREE_LINES = "One<br>Two<br>Three";

const EXAMPLES: readonly CheckExamples[] = [
  {
    findViolations: findUnlabeledControls,
    invalid: { "a button with only an icon": '<div role="button">&#xf101;</div>' },
    valid: { "a labeled button": createButton("Close", 44, 44) },
  },
  {
    findViolations: findSmallControls,
    invalid: {
      "a button 43 points tall": createButton("Next", 100, 43),
      "narrow cards in a row of seven": createButton("queen of spades", 40, 48).repeat(7),
      "short cards in a row of eight": createButton("queen of spades", 40, 43).repeat(8),
    },
    valid: {
      "a 44-point button": createButton("Next", 44, 44),
      "narrow cards in a row of eight": createButton("queen of spades", 40, 48).repeat(8),
      "a link in a sentence": '<p>Take a <span role="link">finesse</span> now.</p>',
    },
  },
  {
    findViolations: findLowContrastTexts,
    invalid: {
      "a ratio of 4.48": '<p style="color: #777">Trump</p>',
      "text on the dark end of a gradient":
        '<p style="text-align: right; background: linear-gradient(to right, white, black)">Trump</p>',
      "translucent text": '<div style="opacity: 0.3"><p>Trump</p></div>',
      "faint text that ignores touches":
        '<style>p { pointer-events: none !important }</style><p style="color: #ccc">Trump</p>',
      "a faint placeholder":
        '<style>::placeholder { color: #ccc }</style><input placeholder="Search">',
    },
    valid: {
      "a ratio of 4.54": '<p style="color: #767676">Trump</p>',
      "text on the light end of a gradient":
        '<p style="background: linear-gradient(to right, white, black)">Trump</p>',
      "a disabled control":
        '<div role="button" aria-disabled="true" style="color: #ccc">Back</div>',
    },
  },
  {
    findViolations: findSmallTexts,
    invalid: { "12-point text": '<p style="font-size: 12px">Trump</p>' },
    valid: { "13-point text": '<p style="font-size: 13px">Trump</p>' },
  },
  {
    findViolations: findBrokenWords,
    invalid: {
      "a word wider than its box":
        '<p style="width: 40px; overflow-wrap: break-word">Vulnerable</p>',
    },
    valid: { "a break at a hyphen": '<p style="width: 40px">high-card</p>' },
  },
  {
    findViolations: findClippedTexts,
    invalid: {
      "an ellipsis":
        '<p style="width: 40px; overflow: hidden; text-overflow: ellipsis">Vulnerable</p>',
      "a hidden last line": `<p style="height: 40px; overflow: hidden">${THREE_LINES}</p>`,
      "a scroll view shorter than a line": `<p style="height: 8px; overflow-y: auto">${THREE_LINES}</p>`,
      "text below the window": '<p style="position: fixed; top: 100%">Trump</p>',
    },
    valid: {
      "text that scrolls into view": `<p style="height: 40px; overflow-y: auto">${THREE_LINES}</p>`,
    },
  },
  {
    findViolations: findOverlappingTexts,
    invalid: { "a word over another": '<p><b style="position: absolute">Pass</b>Trump</p>' },
    valid: {
      "adjacent lines": `<p>${THREE_LINES}</p>`,
      "a word under a filled box":
        '<p><b style="position: absolute; background: white">Pass</b>Trump</p>',
    },
  },
  {
    findViolations: findHorizontalOverflows,
    invalid: { "a box wider than the window": WIDE_BOX },
    valid: { "a horizontal scroll view": `<div style="overflow-x: auto">${WIDE_BOX}</div>` },
  },
];

for (const { findViolations, invalid, valid } of EXAMPLES) {
  test.describe(findViolations.name, () => {
    for (const [description, html] of Object.entries(invalid)) {
      test(`reports ${description}`, async ({ page }) => {
        await page.setContent(`<!doctype html>${html}`);
        expect(await findViolations(page)).not.toEqual([]);
      });
    }

    for (const [description, html] of Object.entries(valid)) {
      test(`accepts ${description}`, async ({ page }) => {
        await page.setContent(`<!doctype html>${html}`);
        expect(await findViolations(page)).toEqual([]);
      });
    }
  });
}
