/** The smallest score difference that earns 1, 2, … 24 IMPs. */
const IMP_THRESHOLDS = [
  20, 50, 90, 130, 170, 220, 270, 320, 370, 430, 500, 600, 750, 900, 1100, 1300, 1500, 1750, 2000,
  2250, 2500, 3000, 3500, 4000,
];

/** Converts a team's net score on a board to IMPs, keeping its sign. */
export function calculateImps(scoreDifference: number): number {
  const imps = IMP_THRESHOLDS.filter((threshold) => Math.abs(scoreDifference) >= threshold).length;
  return scoreDifference < 0 && imps > 0 ? -imps : imps;
}

/** Awards 1 for each of `otherScores` that `score` beats, and 0.5 for each that it ties. */
export function calculateMatchpoints(score: number, otherScores: readonly number[]): number {
  const beatenCount = otherScores.filter((otherScore) => otherScore < score).length;
  const tiedCount = otherScores.filter((otherScore) => otherScore === score).length;
  return beatenCount + tiedCount / 2;
}
