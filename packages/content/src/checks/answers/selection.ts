/** Returns the value with the highest score, and throws on a tie. */
export function findUniqueMaximum<Value>(
  values: readonly Value[],
  getScore: (value: Value) => number,
): Value {
  const maxScore = Math.max(...values.map(getScore));
  const [best, tied] = values.filter((value) => getScore(value) === maxScore);
  if (best === undefined || tied !== undefined) throw new Error(`Values ${best} and ${tied} tie`);
  return best;
}

/** Throws unless exactly one of `values` satisfies `isMatch`. */
export function findUniqueMatch<Value>(
  values: readonly Value[],
  isMatch: (value: Value) => boolean,
): Value {
  const matches = values.filter(isMatch);
  const [match] = matches;
  if (match === undefined || matches.length > 1) {
    throw new Error(
      `Expected one match in [${values.join(", ")}]; received [${matches.join(", ")}]`,
    );
  }
  return match;
}
