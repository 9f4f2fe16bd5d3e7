import { getLearnerSeat } from "@tenace/content";
import { getQuestionFrame } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { AuctionGrid } from "./AuctionGrid";
import { DealStatus } from "./DealStatus";
import { DealTable } from "./DealTable";
import { FeltArea } from "./FeltArea";
import { IllustrationView, type IllustrationViewProps } from "./IllustrationView";
import { omitContextAuction } from "./illustrationShape";

/** An item's illustration on felt. An auction that only gives context goes above the felt. */
export function IllustrationTable({
  illustration,
  ...viewProps
}: IllustrationViewProps): ReactNode {
  const { auction, diagram } = illustration;
  const feltIllustration = omitContextAuction(illustration);
  return (
    <>
      {diagram && <DealStatus diagram={diagram} tally={getQuestionFrame(diagram).tally} />}
      {auction && !feltIllustration.auction && (
        <AuctionGrid
          auction={auction}
          learnerSeat={diagram && getLearnerSeat(diagram)}
          isAbridged
        />
      )}
      <FeltArea hasTopSeat={Boolean(diagram ?? illustration.trick)}>
        {diagram ? (
          <DealTable
            diagram={diagram}
            frame={getQuestionFrame(diagram)}
            isCompact={viewProps.isCompact}
          />
        ) : (
          <IllustrationView illustration={feltIllustration} {...viewProps} />
        )}
      </FeltArea>
    </>
  );
}
