import * as engine from "@tenace/bridge-engine";
import type { AssertionOf } from "../../assertionSchema";
import type { ChoiceItem } from "../../schema";
import { requireField } from "./itemFields";
import { findUniqueMatch, findUniqueMaximum } from "./selection";

type Sacrifice = Omit<AssertionOf<"undertrickThreshold">, "type">;

export function countTricksNeeded({
  contract,
  side,
  wonTrickCount = 0,
}: AssertionOf<"tricksNeeded">): number {
  const trickCount =
    side === "declarer" ? engine.countTricksToMake(contract) : engine.countTricksToDefeat(contract);
  return trickCount - wonTrickCount;
}

export function describeContractResult(contract: string, declarerTrickCount: number): string {
  const margin = declarerTrickCount - engine.countTricksToMake(contract);
  if (margin === 0) return "Made exactly";
  if (margin < 0) return `Down ${engine.describeCount(-margin)}`;
  return `Made with ${engine.describeCount(margin)} overtrick${margin === 1 ? "" : "s"}`;
}

export function calculateMatchpoints(item: ChoiceItem): number {
  const { ownScore, otherScores } = requireField(item, "boardScores");
  return engine.calculateMatchpoints(ownScore, otherScores);
}

export function findBestResult(
  item: ChoiceItem,
  { results, isVulnerable, scoreToBeat }: AssertionOf<"bestResult">,
): string {
  function calculateOptionScore(option: string): number {
    const result = results[option];
    if (!result) throw new Error(`results has no entry for the option "${option}"`);
    return engine.calculateDuplicateScore({ ...result, isVulnerable });
  }
  return scoreToBeat === undefined
    ? findUniqueMaximum(item.options, calculateOptionScore)
    : findUniqueMatch(item.options, (option) => calculateOptionScore(option) > scoreToBeat);
}

/** Returns the score of the game less the penalty: what the sacrificing side gains. */
function calculateSacrificeGain(
  item: ChoiceItem,
  { game, gameSide, sacrifice }: Sacrifice,
  undertrickCount: number,
): number {
  const { vulnerability } = requireField(item, "auction");
  const sacrificeSide = gameSide === "NS" ? "EW" : "NS";
  const gameScore = engine.calculateDuplicateScore({
    contract: game,
    isVulnerable: vulnerability === "both" || vulnerability === gameSide,
    declarerTrickCount: engine.countTricksToMake(game),
  });
  const sacrificeScore = engine.calculateDuplicateScore({
    contract: sacrifice,
    isVulnerable: vulnerability === "both" || vulnerability === sacrificeSide,
    declarerTrickCount: engine.countTricksToMake(sacrifice) - undertrickCount,
  });
  return gameScore + sacrificeScore;
}

export function describeSacrificeGain(
  item: ChoiceItem,
  assertion: AssertionOf<"sacrificeGain">,
): string {
  const gain = calculateSacrificeGain(item, assertion, assertion.undertrickCount);
  return `${gain < 0 ? "Loses" : "Saves"} ${Math.abs(gain)} points`;
}

/**
 * Returns the most undertricks at which North-South's sacrifice gains or, when the game is theirs,
 * the fewest at which the penalty outscores it.
 */
export function findUndertrickThreshold(item: ChoiceItem, assertion: Sacrifice): number {
  const undertrickCounts = Array.from(
    { length: engine.countTricksToMake(assertion.sacrifice) },
    (_, index) => index + 1,
  );
  const threshold =
    assertion.gameSide === "EW"
      ? undertrickCounts.findLast((count) => calculateSacrificeGain(item, assertion, count) > 0)
      : undertrickCounts.find((count) => calculateSacrificeGain(item, assertion, count) < 0);
  if (!threshold) throw new Error(`No undertrick count in ${assertion.sacrifice} gains for NS`);
  return threshold;
}
