import {
  getPartner,
  type Hand,
  isSameSide,
  parsePartialHand,
  type Seat,
} from "@tenace/bridge-engine";
import { type Diagram, getLearnerSeat } from "@tenace/content";
import { useViewport } from "@/theme/useViewport";
import { isShortEnding } from "./illustrationShape";
import type { PanelLayout } from "./panelLayout";
import { type CardScale, usePanelLayout } from "./tableMetrics";

/** From the tallest: cards, a suit on each line, a row under its label, or a row beside it. */
export type HandFormat = "cards" | "panel" | "row" | "inlineRow";

interface DealLayout {
  readonly handScale: CardScale;
  readonly trickScale: CardScale;
  /** The face-up seats that are drawn with a suit on each line. */
  readonly panelSeats: readonly Seat[];
  readonly panelLayout: PanelLayout;
  /** The top and bottom hands, as dealt. */
  readonly rowHands: readonly Hand[];
  /** With large text, a lone side panel takes width from the marker opposite it. */
  readonly hasWidePanel: boolean;
  /** Before the opening lead, the top seat can take the position of the trick. */
  readonly hasSeatsInOneRow: boolean;
}

const PANEL_WIDTH_FRACTIONS = { regular: 0.5, wide: 0.62 };

/** Fits the hands and the trick of `diagram` to the screen. */
export function useDealLayout(
  diagram: Diagram,
  faceUpSeats: readonly Seat[],
  handFormat: HandFormat,
): DealLayout {
  const { isNarrow, isVeryShort, hasLargeText, hasLimitedHeight } = useViewport();
  const learnerSeat = getLearnerSeat(diagram);
  const parseDealtHand = (seat: Seat): Hand => parsePartialHand(diagram.deal[seat]);
  const panelSeats = faceUpSeats.filter(
    (seat) => handFormat === "panel" || !isSameSide(seat, learnerSeat),
  );
  const hasWidePanel = hasLargeText && isNarrow && panelSeats.length === 1;
  const handScale = isShortEnding(diagram) && handFormat === "cards" ? "large" : "medium";
  return {
    handScale,
    trickScale: panelSeats.length > 0 || hasLimitedHeight ? "small" : handScale,
    panelSeats,
    panelLayout: usePanelLayout(
      panelSeats.map(parseDealtHand),
      PANEL_WIDTH_FRACTIONS[hasWidePanel ? "wide" : "regular"],
    ),
    rowHands: [learnerSeat, getPartner(learnerSeat)].map(parseDealtHand),
    hasWidePanel,
    hasSeatsInOneRow: isVeryShort && hasLargeText && faceUpSeats.length === 1,
  };
}
