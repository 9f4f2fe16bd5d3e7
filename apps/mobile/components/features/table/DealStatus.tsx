import {
  formatContract,
  getTrumpSuit,
  isSameSide,
  SEAT_NAMES,
  SUIT_SYMBOLS,
} from "@tenace/bridge-engine";
import { type Diagram, getLearnerSeat, type TrickTally } from "@tenace/content";
import type { ReactNode } from "react";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { useTextScale } from "@/theme/AppThemeProvider";
import { maxFontScale } from "@/theme/tokens";
import { useTableMetrics } from "./tableMetrics";

/** The width of the three chips at the default text size, with each wording of the tally. */
const ROW_WIDTH = 360;
const SHORT_ROW_WIDTH = 320;

interface DealStatusProps {
  readonly diagram: Diagram;
  readonly tally: TrickTally;
  /** Shows "Solution" in place of the trump suit, which the contract also gives. */
  readonly isSolution?: boolean;
}

/** The contract, the trump suit and the tricks won, from the learner's side. */
export function DealStatus({ diagram, tally, isSolution }: DealStatusProps): ReactNode {
  const { tableWidth } = useTableMetrics();
  const maxScale = Math.max(1, Math.min(tableWidth / SHORT_ROW_WIDTH, maxFontScale.grid));
  const isNarrow = tableWidth < ROW_WIDTH * useTextScale(maxScale);
  const trump = getTrumpSuit(diagram.contract);
  const trumpLabel = trump && `Trump ${SUIT_SYMBOLS[trump]}`;
  const middleLabel = isSolution ? "Solution" : trumpLabel;
  const { declarerTrickCount, defenderTrickCount } = tally;
  const [ownCount, opposingCount] = isSameSide(getLearnerSeat(diagram), diagram.declarer)
    ? [declarerTrickCount, defenderTrickCount]
    : [defenderTrickCount, declarerTrickCount];
  return (
    <ChipGroup isCentered>
      <Chip
        maxFontSizeMultiplier={maxScale}
        tint="purple"
        label={`${formatContract(diagram.contract)} by ${SEAT_NAMES[diagram.declarer]}`}
      />
      {middleLabel && (
        <Chip
          maxFontSizeMultiplier={maxScale}
          tint={isSolution ? "blue" : "gold"}
          label={middleLabel}
        />
      )}
      <Chip
        maxFontSizeMultiplier={maxScale}
        tint="green"
        label={
          isNarrow
            ? `Won ${ownCount}, lost ${opposingCount}`
            : `Tricks: you ${ownCount}, them ${opposingCount}`
        }
      />
    </ChipGroup>
  );
}
