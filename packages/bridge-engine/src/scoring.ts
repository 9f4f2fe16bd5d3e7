import {
  type Contract,
  countTricksToMake,
  type Doubling,
  parseContract,
  type Strain,
  TRICKS_PER_DEAL,
} from "./contracts";

export interface DealResult {
  /** Such as "3NT", "4SX" or "1CXX". */
  readonly contract: string;
  readonly isVulnerable: boolean;
  readonly declarerTrickCount: number;
}

export type ContractCategory = "Part-score" | "Game" | "Small slam" | "Grand slam";

const TRICK_VALUES: Record<Strain, number> = { C: 20, D: 20, H: 30, S: 30, NT: 30 };
const DOUBLING_FACTORS: Record<Doubling, number> = { "": 1, X: 2, XX: 4 };
const GAME_TRICK_SCORE = 100;

export function calculateTrickScore({ level, strain, doubling }: Contract): number {
  const firstTrickBonus = strain === "NT" ? 10 : 0;
  return (level * TRICK_VALUES[strain] + firstTrickBonus) * DOUBLING_FACTORS[doubling];
}

/** Scales an amount that is defined for a doubled contract: twice as much when redoubled. */
function scaleDoubledAmount(amount: number, doubling: "X" | "XX"): number {
  return doubling === "XX" ? amount * 2 : amount;
}

function calculateBonus(contract: Contract, isVulnerable: boolean): number {
  if (calculateTrickScore(contract) < GAME_TRICK_SCORE) return 50;
  const gameBonus = isVulnerable ? 500 : 300;
  if (contract.level === 7) return gameBonus + (isVulnerable ? 1500 : 1000);
  if (contract.level === 6) return gameBonus + (isVulnerable ? 750 : 500);
  return gameBonus;
}

function calculateMadeScore(
  contract: Contract,
  isVulnerable: boolean,
  overtrickCount: number,
): number {
  const baseScore = calculateTrickScore(contract) + calculateBonus(contract, isVulnerable);
  if (contract.doubling === "") return baseScore + overtrickCount * TRICK_VALUES[contract.strain];
  const doubledContractBonus = 50;
  const overtrickScore = overtrickCount * (isVulnerable ? 200 : 100);
  return baseScore + scaleDoubledAmount(doubledContractBonus + overtrickScore, contract.doubling);
}

function getDoubledUndertrickValue(undertrickNumber: number, isVulnerable: boolean): number {
  if (undertrickNumber === 1) return isVulnerable ? 200 : 100;
  return isVulnerable || undertrickNumber > 3 ? 300 : 200;
}

function calculatePenalty(
  { doubling }: Contract,
  isVulnerable: boolean,
  undertrickCount: number,
): number {
  if (doubling === "") return undertrickCount * (isVulnerable ? 100 : 50);
  let penalty = 0;
  for (let undertrickNumber = 1; undertrickNumber <= undertrickCount; undertrickNumber++) {
    penalty += getDoubledUndertrickValue(undertrickNumber, isVulnerable);
  }
  return scaleDoubledAmount(penalty, doubling);
}

/** Returns declarer's score, which is negative when the contract fails. */
export function calculateDuplicateScore({
  contract,
  isVulnerable,
  declarerTrickCount,
}: DealResult): number {
  if (
    !Number.isInteger(declarerTrickCount) ||
    declarerTrickCount < 0 ||
    declarerTrickCount > TRICKS_PER_DEAL
  ) {
    throw new Error(
      `declarerTrickCount must be an integer from 0 to 13; received ${declarerTrickCount}`,
    );
  }
  const overtrickCount = declarerTrickCount - countTricksToMake(contract);
  return overtrickCount >= 0
    ? calculateMadeScore(parseContract(contract), isVulnerable, overtrickCount)
    : -calculatePenalty(parseContract(contract), isVulnerable, -overtrickCount);
}

export function getContractCategory(contractText: string): ContractCategory {
  const contract = parseContract(contractText);
  if (contract.level === 7) return "Grand slam";
  if (contract.level === 6) return "Small slam";
  return calculateTrickScore(contract) >= GAME_TRICK_SCORE ? "Game" : "Part-score";
}
