import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout, maxFontScale } from "./tokens";

export interface Viewport {
  readonly columnWidth: number;
  readonly safeHeight: number;
  readonly isNarrow: boolean;
  readonly isShort: boolean;
  readonly isVeryShort: boolean;
  /** Whether the window is wider than the content column. */
  readonly isWide: boolean;
  readonly hasLargeText: boolean;
}

export function useViewport(): Viewport {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const safeHeight = height - top - bottom;
  return {
    columnWidth: Math.min(width, layout.maxColumnWidth),
    safeHeight,
    isNarrow: width < layout.narrowWidth,
    isShort: safeHeight < layout.shortHeight,
    isVeryShort: safeHeight < layout.veryShortHeight,
    isWide: width > layout.maxColumnWidth,
    hasLargeText: fontScale > maxFontScale.grid,
  };
}
