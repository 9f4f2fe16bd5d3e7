import type { Hand } from "@tenace/bridge-engine";
import { createContext, use } from "react";
import { useTextScale } from "@/theme/AppThemeProvider";
import { layout, maxFontScale, spacing, textVariants } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import type { CardSize } from "./PlayingCard";
import { calculatePanelLayout, type PanelLayout } from "./panelLayout";

/** The horizontal space that a frame around the table, such as a coaching card, takes from it. */
export const TableInsetContext = createContext(0);

export type CardScale = "small" | "medium" | "large";

interface TableMetrics {
  readonly tableWidth: number;
  /** The largest type for a hand that is written out. */
  readonly maxRankFontSize: number;
  readonly cardSizes: Readonly<Record<CardScale, CardSize>>;
}

const SHORT_CARD_SIZES = {
  small: { width: 30, height: 42 },
  medium: { width: layout.minTouchSize, height: 48 },
  large: { width: layout.minTouchSize, height: 56 },
};
const REGULAR_CARD_SIZES = {
  small: { width: 36, height: 52 },
  medium: { width: 46, height: 58 },
  large: { width: 56, height: 74 },
};
const WIDE_CARD_SIZES = {
  small: { width: 60, height: 84 },
  medium: { width: 70, height: 94 },
  large: { width: 80, height: 110 },
};

export function useTableMetrics(): TableMetrics {
  const { columnWidth, isNarrow, isShort, isWide } = useViewport();
  // On the narrowest phones, seven 44-point cards need nearly the whole width.
  const margin = isNarrow ? spacing.xs : spacing.lg;
  const tallCardSizes = isWide ? WIDE_CARD_SIZES : REGULAR_CARD_SIZES;
  const fontScale = useTextScale(maxFontScale.grid);
  return {
    maxRankFontSize: Math.floor(textVariants.rowTitle.fontSize * fontScale),
    tableWidth: columnWidth - use(TableInsetContext) - margin,
    cardSizes: isShort ? SHORT_CARD_SIZES : tallCardSizes,
  };
}

/** Fits the panels of `hands` in `widthFraction` of the space beside a trick of small cards. */
export function usePanelLayout(hands: readonly Hand[], widthFraction: number): PanelLayout {
  const { cardSizes, maxRankFontSize } = useTableMetrics();
  const trickWidth = 3 * cardSizes.small.width;
  const gapsWidth = 6 * spacing.xs;
  const rowWidth = useViewport().columnWidth - use(TableInsetContext);
  return calculatePanelLayout(
    hands,
    (rowWidth - trickWidth - gapsWidth) * widthFraction,
    maxRankFontSize,
  );
}
