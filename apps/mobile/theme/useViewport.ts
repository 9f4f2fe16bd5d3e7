import { useWindowDimensions } from "react-native";
import { layout, maxFontScale } from "./tokens";

export interface Viewport {
  readonly columnWidth: number;
  readonly isNarrow: boolean;
  readonly isShort: boolean;
  /** Whether the window is wider than the content column. */
  readonly isWide: boolean;
  readonly hasLargeText: boolean;
}

export function useViewport(): Viewport {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    columnWidth: Math.min(width, layout.maxColumnWidth),
    isNarrow: width < layout.narrowWidth,
    isShort: height < layout.shortHeight,
    isWide: width > layout.maxColumnWidth,
    hasLargeText: fontScale > maxFontScale.grid,
  };
}
