import {
  type Card,
  getLegalCards,
  getSeatToPlay,
  isSameSide,
  TRICKS_PER_DEAL,
} from "@tenace/bridge-engine";
import { getPositionKey, type PlayAnalysis } from "../src/analysis";
import { getDiagramPosition, getTrickTally } from "../src/diagram";
import type { Diagram, PlayItem } from "../src/schema";
import { solvePosition } from "./solver";

interface DiagramSolution {
  readonly declarerTrickCounts: PlayAnalysis["declarerTrickCounts"];
  readonly bestTrickCount: number;
}

/** Solves the position after `cards`. Counts are declarer's total for the whole deal. */
function solveDiagram(diagram: Diagram, cards: readonly Card[]): DiagramSolution {
  const position = getDiagramPosition(diagram, cards);
  const { declarerTrickCount, defenderTrickCount } = getTrickTally(diagram, position);
  if (getLegalCards(position).length === 0)
    return { declarerTrickCounts: {}, bestTrickCount: declarerTrickCount };

  const isDeclaring = isSameSide(getSeatToPlay(position), diagram.declarer);
  const entries = [...solvePosition(position)].map(([card, trickCount]): [Card, number] => [
    card,
    isDeclaring
      ? declarerTrickCount + trickCount
      : TRICKS_PER_DEAL - defenderTrickCount - trickCount,
  ]);
  const totals = entries.map(([, total]) => total);
  return {
    declarerTrickCounts: Object.fromEntries(entries),
    bestTrickCount: isDeclaring ? Math.max(...totals) : Math.min(...totals),
  };
}

export function analyzeItem(item: PlayItem): PlayAnalysis {
  const { diagram, solutionCards } = item;
  return {
    positionKey: getPositionKey(item),
    declarerTrickCounts: solveDiagram(diagram, diagram.playedCards).declarerTrickCounts,
    solutionTrickCount: solveDiagram(diagram, [...diagram.playedCards, ...solutionCards])
      .bestTrickCount,
  };
}
