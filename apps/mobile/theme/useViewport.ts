import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout, maxFontScale } from "./tokens";

export interface Viewport {
  readonly columnWidth: number;
  readonly safeHeight: number;
  readonly isNarrow: boolean;
  readonly isTall: boolean;
  readonly isShort: boolean;
  readonly isVeryShort: boolean;
  /** Whether the window is wider than the content column. */
  readonly isWide: boolean;
  /** The factor for icons, rings and other pictures. */
  readonly pictureScale: number;
  readonly hasLargeText: boolean;
  /** Whether the screen is short, or large text fills it. */
  readonly hasLimitedHeight: boolean;
  /** Whether the screen is very short, or large text fills it. */
  readonly hasMinimalHeight: boolean;
}

export function useViewport(): Viewport {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const safeHeight = height - top - bottom;
  const isShort = safeHeight < layout.shortHeight;
  const isVeryShort = safeHeight < layout.veryShortHeight;
  const hasLargeText = fontScale > maxFontScale.grid;
  const isWide = width > layout.maxColumnWidth;
  return {
    columnWidth: Math.min(width, layout.maxColumnWidth),
    safeHeight,
    isNarrow: width < layout.narrowWidth,
    isTall: safeHeight >= layout.tallHeight,
    isShort,
    isVeryShort,
    isWide,
    pictureScale: isWide ? layout.wideScale : 1,
    hasLargeText,
    hasLimitedHeight: isShort || hasLargeText,
    hasMinimalHeight: isVeryShort || hasLargeText,
  };
}
