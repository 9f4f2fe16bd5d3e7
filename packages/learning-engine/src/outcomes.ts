import {
  type Card,
  countTricksToMake,
  describeCount,
  isSameSide,
  TRICKS_PER_DEAL,
} from "@tenace/bridge-engine";
import { findPlayAnalysis, getLearnerSeat, type PlayItem } from "@tenace/content";

function describeDeclarerOutcome(trickCount: number, overtrickCount: number): string {
  return overtrickCount >= 0
    ? `${trickCount} tricks, made`
    : `${trickCount}, down ${describeCount(-overtrickCount)}`;
}

function describeDefenderOutcome(trickCount: number, overtrickCount: number): string {
  return `You take ${trickCount}, they ${overtrickCount >= 0 ? "make it" : "go down"}`;
}

/**
 * Returns what `card` leads to with best play, worded for the learner's side. Returns undefined
 * unless the item is graded by tricks and has solver results.
 */
export function describeCardOutcome(item: PlayItem, card: Card): string | undefined {
  if (item.gradingBasis !== "tricks") return undefined;
  const declarerTrickCount = findPlayAnalysis(item)?.declarerTrickCounts[card];
  if (declarerTrickCount === undefined) return undefined;

  const { diagram } = item;
  const overtrickCount = declarerTrickCount - countTricksToMake(diagram.contract);
  return isSameSide(getLearnerSeat(diagram), diagram.declarer)
    ? describeDeclarerOutcome(declarerTrickCount, overtrickCount)
    : describeDefenderOutcome(TRICKS_PER_DEAL - declarerTrickCount, overtrickCount);
}
