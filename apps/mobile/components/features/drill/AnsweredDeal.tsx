import { getLearnerSeat, type TableAuction } from "@tenace/content";
import type { ReactNode } from "react";
import { AuctionGrid } from "@/components/features/table/AuctionGrid";
import { DealStatus } from "@/components/features/table/DealStatus";
import {
  DealTable,
  type DealTableProps,
  type HandFormat,
} from "@/components/features/table/DealTable";
import { FeltArea } from "@/components/features/table/FeltArea";
import { useViewport } from "@/theme/useViewport";
import { AnsweredPrompt } from "./Prompt";

interface AnsweredDealProps
  extends Pick<DealTableProps, "diagram" | "frame" | "isRevealed" | "cardOutlines"> {
  readonly heading: string;
  readonly auction?: TableAuction;
  /** Leaves out `auction`, and usually `heading`, to fit above the open feedback sheet. */
  readonly isCompact: boolean;
  /** Marks the play as the solution, and not the learner's own. */
  readonly isSolution?: boolean;
}

/** A deal above its feedback. Where not everything fits on the screen, the table comes first. */
export function AnsweredDeal({
  heading,
  auction,
  isCompact,
  isSolution,
  ...tableProps
}: AnsweredDealProps): ReactNode {
  const { diagram, frame, isRevealed } = tableProps;
  const { isTall, isVeryShort, isWide, hasLimitedHeight } = useViewport();

  function getHandFormat(): HandFormat {
    if (isWide) return "panel";
    if (isCompact || hasLimitedHeight) return isRevealed || isVeryShort ? "inlineRow" : "row";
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
      {!hasLimitedHeight && question}
      <DealStatus diagram={diagram} tally={frame.tally} isSolution={isSolution} />
      <FeltArea hasTopSeat>
        <DealTable {...tableProps} handFormat={getHandFormat()} />
      </FeltArea>
      {hasLimitedHeight && question}
    </>
  );
}
