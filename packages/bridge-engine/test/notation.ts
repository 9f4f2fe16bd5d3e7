import { type Auction, type Call, type Card, parseCard, type Seat, type SuitLengths } from "../src";

function splitWords(text: string): string[] {
  return text.split(" ").filter(Boolean);
}

/** Parses cards in the order written, such as "SQ S2 HA". */
export function parseCards(text: string): Card[] {
  return splitWords(text).map(parseCard);
}

/** Parses calls in the order written, such as "1NT Pass 3NT". */
export function parseAuction(text: string, dealer: Seat = "N"): Auction & { calls: Call[] } {
  return { dealer, calls: splitWords(text) as Call[] };
}

/** Parses suit lengths from spades to clubs, such as "4=4=3=2". */
export function parseLengths(text: string): SuitLengths {
  const [S = 0, H = 0, D = 0, C = 0] = text.split("=").map(Number);
  return { S, H, D, C };
}
