import type { Suit } from "@tenace/bridge-engine";
import type { AppTheme } from "./AppThemeProvider";
import type { Palette } from "./palettes";

type InkName = keyof Palette["cardInk"];

const TWO_COLOR_INKS: Record<Suit, InkName> = { S: "black", H: "red", D: "red", C: "black" };
const FOUR_COLOR_INKS: Record<Suit, InkName> = { S: "black", H: "red", D: "blue", C: "green" };

export function getSuitInkName(suit: Suit, theme: AppTheme): InkName {
  return (theme.hasFourColorSuits ? FOUR_COLOR_INKS : TWO_COLOR_INKS)[suit];
}

/** Returns undefined for a black suit, which takes the color of the surrounding text. */
export function getSuitTextColor(suit: Suit, theme: AppTheme): string | undefined {
  const inkName = getSuitInkName(suit, theme);
  return inkName === "black" ? undefined : theme.colors.tints[inkName].foreground;
}
