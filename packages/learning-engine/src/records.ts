/** Replaces the record that satisfies `isMatch` with `update(record)`, or appends `update(undefined)`. */
export function upsertRecord<Value>(
  records: readonly Value[],
  isMatch: (record: Value) => boolean,
  update: (record: Value | undefined) => Value,
): Value[] {
  const index = records.findLastIndex(isMatch);
  const updatedRecords = records.slice();
  if (index === -1) updatedRecords.push(update(undefined));
  else updatedRecords[index] = update(records[index]);
  return updatedRecords;
}

/** Orders timestamps, earliest first, without the cost of `localeCompare`. */
export function compareTimestamps(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
