import { getLearnerSeat, type TableAuction } from "@tenace/content";
import type { ReactNode } from "react";
import { AuctionGrid } from "@/components/features/table/AuctionGrid";
import { DealStatus } from "@/components/features/table/DealStatus";
import { DealTable, type DealTableProps } from "@/components/features/table/DealTable";
import { FeltArea } from "@/components/features/table/FeltArea";
import type { HandFormat } from "@/components/features/table/useDealLayout";
import { useViewport } from "@/theme/useViewport";
import { AnsweredPrompt } from "./Prompt";

interface AnsweredDealProps
  extends Pick<DealTableProps, "diagram" | "frame" | "isRevealed" | "cardOutlines"> {
  readonly heading: string;
  readonly auction?: TableAuction;
  /** Leaves out `auction`, and usually `heading`, to fit above the open feedback sheet. */
  readonly isCompact: boolean;
  /** Set when the sheet has a long explanation to show. */
  readonly isCrowded?: boolean;
  /** Marks the play as the solution, and not the learner's own. */
  readonly isSolution?: boolean;
}

/** A shorter screen gives the height of the two row labels to a long explanation. */
const MIN_CROWDED_ROW_HEIGHT = 800;

/** A deal above its feedback. With minimal height, the table comes before the question. */
export function AnsweredDeal({
  heading,
  auction,
  isCompact,
  isCrowded = false,
  isSolution,
  ...tableProps
}: AnsweredDealProps): ReactNode {
  const { diagram, frame, isRevealed } = tableProps;
  const { safeHeight, isTall, isVeryShort, isWide, hasLimitedHeight, hasMinimalHeight } =
    useViewport();

  function getHandFormat(): HandFormat {
    if (isWide) return "panel";
    if (isVeryShort || (isCompact && isCrowded && safeHeight < MIN_CROWDED_ROW_HEIGHT))
      return "inlineRow";
    if (isCompact || hasLimitedHeight) return "row";
    return isTall && !auction ? "panel" : "row";
  }

  // Without a replay there is no timeline, which leaves room for the heading.
  const fitsHeading = !isCompact || (!isRevealed && !hasLimitedHeight);
  const question = fitsHeading && (
    <>
      <AnsweredPrompt text={heading} />
      {auction && !isCompact && (
        <AuctionGrid auction={auction} learnerSeat={getLearnerSeat(diagram)} isAbridged />
      )}
    </>
  );
  return (
    <>
      {!hasMinimalHeight && question}
      <DealStatus diagram={diagram} tally={frame.tally} isSolution={isSolution} />
      <FeltArea hasTopSeat>
        <DealTable {...tableProps} handFormat={getHandFormat()} />
      </FeltArea>
      {hasMinimalHeight && question}
    </>
  );
}
