import { type Card, SEATS } from "@tenace/bridge-engine";
import type { PlayItem } from "./schema";

/** Double-dummy results for one play item. Counts are declarer's total for the whole deal. */
export interface PlayAnalysis {
  readonly positionKey: string;
  readonly declarerTrickCounts: Readonly<Partial<Record<Card, number>>>;
  /** The total with best play after the last of `solutionCards`. */
  readonly solutionTrickCount: number;
}

/** Joins every field that the solver reads, so that an edited position has a different key. */
export function getPositionKey({ diagram, solutionCards }: PlayItem): string {
  return [
    diagram.contract,
    diagram.declarer,
    diagram.leader,
    diagram.declarerTrickCount,
    ...SEATS.map((seat) => diagram.deal[seat]),
    diagram.playedCards.join(""),
    solutionCards.join(""),
  ].join("|");
}

/** Returns the committed results, or undefined when they are missing or out of date. */
export function findPlayAnalysis(item: PlayItem): PlayAnalysis | undefined {
  const analysesByItemId: Record<string, PlayAnalysis> = require("../analysis.json");
  const analysis = analysesByItemId[item.id];
  return analysis?.positionKey === getPositionKey(item) ? analysis : undefined;
}
