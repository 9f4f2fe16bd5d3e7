import { DARK_PALETTE, LIGHT_PALETTE, type Palette, type Tint } from "./palettes";

const MIN_TEXT_CONTRAST = 4.5;

/** Returns the WCAG relative luminance of a "#rrggbb" color. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = Number.parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getContrastRatio({ foreground, background }: Tint): number {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function pairColors(foregrounds: readonly string[], backgrounds: readonly string[]): Tint[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

function listTextColorPairs(palette: Palette): [usage: string, pairs: Tint[]][] {
  const { felt, hero } = palette;
  const textColors = [palette.text, palette.secondaryText];
  const surfaces = [palette.page, palette.surface, palette.inset];
  const tints = Object.values(palette.tints);
  return Object.entries({
    "text on surfaces": pairColors(textColors, surfaces),
    "text on the felt": pairColors(textColors, [
      felt.center,
      felt.edge,
      felt.highlight,
      felt.shade,
    ]),
    "text on tints": pairColors(
      textColors,
      tints.map(({ background }) => background),
    ),
    "tinted text on its tint": tints,
    "tinted text on surfaces": pairColors(
      tints.map(({ foreground }) => foreground),
      surfaces,
    ),
    "calendar days": Object.values(palette.activity),
    "the primary button": pairColors([palette.onPrimary], [palette.primary]),
    "seat markers": pairColors([palette.onActive], [palette.active, palette.cardBack]),
    "the Daily card": pairColors([hero.text, hero.secondaryText], [hero.center, hero.edge]),
    "playing cards": pairColors(Object.values(palette.cardInk), [palette.cardFace]),
    "dimmed cards": pairColors(Object.values(palette.dimmedCardInk), [palette.dimmedCardFace]),
    "point badges": pairColors([palette.cardInk.black], [palette.pointBadge]),
  });
}

test.each([
  ["#000000", 21],
  ["#767676", 4.54],
])("the contrast formula rates %s on white as %d", (foreground, expectedRatio) => {
  expect(getContrastRatio({ foreground, background: "#ffffff" })).toBeCloseTo(expectedRatio);
});

describe.each([
  ["dark", DARK_PALETTE],
  ["light", LIGHT_PALETTE],
])("the %s palette", (_, palette) => {
  test.each(listTextColorPairs(palette))("has a contrast of 4.5:1 for %s", (_, pairs) => {
    const legiblePairs = pairs.filter((pair) => getContrastRatio(pair) >= MIN_TEXT_CONTRAST);
    expect(legiblePairs).toEqual(pairs);
  });
});
