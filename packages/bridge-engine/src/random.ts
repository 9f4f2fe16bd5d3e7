/** Returns a number in [0, 1). */
export type RandomSource = () => number;

/** Returns the first `count` values of a uniform shuffle of `values` (Fisher-Yates). */
export function sampleValues<Value>(
  values: readonly Value[],
  count: number,
  getRandomNumber: RandomSource,
): Value[] {
  const shuffled = values.slice();
  const sampleSize = Math.min(count, shuffled.length);
  for (let index = 0; index < sampleSize; index++) {
    const swapIndex = index + Math.floor(getRandomNumber() * (shuffled.length - index));
    const selected = shuffled[swapIndex] as Value;
    shuffled[swapIndex] = shuffled[index] as Value;
    shuffled[index] = selected;
  }
  return shuffled.slice(0, sampleSize);
}
