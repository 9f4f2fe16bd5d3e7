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
import { layout, maxFontScale } from "@/theme/tokens";
import { useTableMetrics } from "./tableMetrics";

/** The contract, the trump suit and the tricks won, from the learner's side. */
export function DealStatus({ diagram, tally }: { diagram: Diagram; tally: TrickTally }): ReactNode {
  const isNarrow = useTableMetrics().tableWidth < layout.narrowWidth;
  const trump = getTrumpSuit(diagram.contract);
  const { declarerTrickCount, defenderTrickCount } = tally;
  const [ownCount, opposingCount] = isSameSide(getLearnerSeat(diagram), diagram.declarer)
    ? [declarerTrickCount, defenderTrickCount]
    : [defenderTrickCount, declarerTrickCount];
  return (
    <ChipGroup isCentered>
      <Chip
        maxFontSizeMultiplier={maxFontScale.grid}
        tint="purple"
        label={`${formatContract(diagram.contract)} by ${SEAT_NAMES[diagram.declarer]}`}
      />
      <Chip
        maxFontSizeMultiplier={maxFontScale.grid}
        tint="gold"
        label={trump ? `Trump ${SUIT_SYMBOLS[trump]}` : "No trump"}
      />
      <Chip
        maxFontSizeMultiplier={maxFontScale.grid}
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
