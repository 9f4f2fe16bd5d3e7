import {
  describeRank,
  type Rank,
  SUIT_NAMES,
  SUIT_SYMBOLS,
  SUITS,
  type Suit,
} from "@tenace/bridge-engine";

const BID_PATTERN = /\b([1-7])([♠♥♦♣]|NT)/g;
/** A no-break space may separate the ranks. */
const HOLDING_PATTERN = /([♠♥♦♣])((?:10|[AKQJ2-9])+(?:\u00a0(?:10|[AKQJ2-9])\b)*|—)?/g;
const RANK_PATTERN = /10|[AKQJ2-9]/g;

export function findSymbolSuit(symbol: string): Suit | undefined {
  return SUITS.find((suit) => SUIT_SYMBOLS[suit] === symbol);
}

function describeBid(level: string, strain: string): string {
  const suit = findSymbolSuit(strain);
  return suit ? `${level} ${SUIT_NAMES[suit]}${level === "1" ? "" : "s"}` : `${level} notrump`;
}

function describeHolding(symbol: string, ranks = ""): string {
  const suitName = `${SUIT_NAMES[findSymbolSuit(symbol) as Suit]}s`;
  if (ranks === "—") return `no ${suitName}`;
  const rankNames = ranks
    .match(RANK_PATTERN)
    ?.map((rank) => describeRank(rank === "10" ? "T" : (rank as Rank)));
  return rankNames ? `${rankNames.join(", ")} of ${suitName}` : suitName;
}

/** Rewrites notation for screen readers: "♠Q" as "queen of spades", "1NT" as "1 notrump". */
export function toSpokenText(text: string): string {
  return text
    .replace(BID_PATTERN, (_, level, strain) => describeBid(level, strain))
    .replace(HOLDING_PATTERN, (_, symbol, ranks) => describeHolding(symbol, ranks))
    .replace(/\bHCP\b/g, "high-card points");
}
