import { formatContract, parseContract, STRAINS, type Strain } from "./contracts";
import { isSameSide, rotateSeat, type Seat } from "./seats";

const LEVELS = [1, 2, 3, 4, 5, 6, 7] as const;

export type Bid = `${(typeof LEVELS)[number]}${Strain}`;
export type Call = Bid | "Pass" | "X" | "XX";

/** Ascending order. */
const BIDS: readonly Call[] = LEVELS.flatMap((level) =>
  STRAINS.map((strain): Bid => `${level}${strain}`),
);

export const CALLS: readonly Call[] = ["Pass", "X", "XX", ...BIDS];

export interface Auction {
  readonly dealer: Seat;
  readonly calls: readonly Call[];
}

export interface AuctionResult {
  readonly contract: string;
  readonly declarer: Seat;
}

interface SeatedCall {
  readonly seat: Seat;
  readonly call: Call;
}

/** Returns the learner-facing call, such as "1♠", "Pass" or "Double". */
export function formatCall(call: Call): string {
  if (call === "X") return "Double";
  if (call === "XX") return "Redouble";
  return call === "Pass" ? call : formatContract(call);
}

export function listSeatedCalls({ dealer, calls }: Auction): SeatedCall[] {
  return calls.map((call, index) => ({ call, seat: rotateSeat(dealer, index) }));
}

function listBids(auction: Auction): SeatedCall[] {
  return listSeatedCalls(auction).filter(({ call }) => BIDS.includes(call));
}

function findLastNonPass(auction: Auction): SeatedCall | undefined {
  return listSeatedCalls(auction).findLast(({ call }) => call !== "Pass");
}

export function getSeatToCall({ dealer, calls }: Auction): Seat {
  return rotateSeat(dealer, calls.length);
}

export function isAuctionComplete({ calls }: Auction): boolean {
  return calls.length >= 4 && calls.slice(-3).every((call) => call === "Pass");
}

export function isLegalCall(auction: Auction, call: Call): boolean {
  if (isAuctionComplete(auction)) return false;
  if (call === "Pass") return true;
  if (call === "X" || call === "XX") {
    const previous = findLastNonPass(auction);
    if (!previous || isSameSide(previous.seat, getSeatToCall(auction))) return false;
    return call === "X" ? BIDS.includes(previous.call) : previous.call === "X";
  }
  const lastBid = listBids(auction).at(-1);
  return BIDS.indexOf(call) > (lastBid ? BIDS.indexOf(lastBid.call) : -1);
}

/** Throws at the first illegal call. */
export function validateAuction({ dealer, calls }: Auction): void {
  calls.forEach((call, index) => {
    if (!isLegalCall({ dealer, calls: calls.slice(0, index) }, call)) {
      throw new Error(`Call "${call}" at index ${index} of "${calls.join(" ")}" is illegal`);
    }
  });
}

/** Returns null for a passed-out deal. Throws for an illegal or unfinished auction. */
export function getAuctionResult(auction: Auction): AuctionResult | null {
  validateAuction(auction);
  if (!isAuctionComplete(auction)) {
    throw new Error(`Auction "${auction.calls.join(" ")}" is not complete`);
  }
  const bids = listBids(auction);
  const finalBid = bids.at(-1);
  if (!finalBid) return null;

  const { strain } = parseContract(finalBid.call);
  const firstBidOfStrain =
    bids.find(({ seat, call }) => isSameSide(seat, finalBid.seat) && call.endsWith(strain)) ??
    finalBid;
  const lastCall = findLastNonPass(auction)?.call;
  const doubling = lastCall === "X" || lastCall === "XX" ? lastCall : "";
  return { contract: finalBid.call + doubling, declarer: firstBidOfStrain.seat };
}

/** Returns the step reply to Blackwood (4NT) or Gerber (4C): 0 or 4, 1, 2, then 3 aces. */
export function getAceReply(askingBid: "4NT" | "4C", aceCount: number): Call {
  if (![0, 1, 2, 3, 4].includes(aceCount)) {
    throw new Error(`aceCount must be an integer from 0 to 4; received ${aceCount}`);
  }
  return BIDS[BIDS.indexOf(askingBid) + 1 + (aceCount % 4)] as Call;
}
