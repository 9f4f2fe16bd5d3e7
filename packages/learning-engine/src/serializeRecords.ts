/** Consecutive records of a list, and their JSON without the enclosing brackets. */
interface Chunk {
  readonly records: readonly object[];
  readonly json: string;
}

export const CHUNK_LENGTH = 64;
/** Shorter runs are not cached, or appending one record at a time would fragment a list. */
const MIN_CHUNK_LENGTH = CHUNK_LENGTH / 2;

/**
 * Records are immutable, so their JSON is cached by identity. An answer then costs the
 * serialization of the few chunks that it changed, not of years of history. The key is a record
 * and not an index, so that an insertion or a removal leaves the later chunks valid.
 */
const chunksByFirstRecord = new WeakMap<object, Chunk>();

/** Returns the cached chunk that `records` has at `startIndex`. */
function findChunk(records: readonly object[], startIndex: number): Chunk | undefined {
  const chunk = chunksByFirstRecord.get(records[startIndex] as object);
  const cachedRecords = chunk?.records ?? [];
  for (let index = cachedRecords.length - 1; index > 0; index--) {
    if (cachedRecords[index] !== records[startIndex + index]) return undefined;
  }
  return chunk;
}

/** Ends at a nearby cached chunk where there is one, so that a change does not spread past it. */
function createChunk<Value extends object>(
  allRecords: readonly Value[],
  startIndex: number,
  listFields: (record: Value) => unknown[],
): Chunk {
  const candidates = allRecords.slice(startIndex, startIndex + 2 * CHUNK_LENGTH);
  const boundaryIndex = candidates.findIndex(
    (record, index) => index >= MIN_CHUNK_LENGTH && chunksByFirstRecord.has(record),
  );
  const records = candidates.slice(0, boundaryIndex === -1 ? CHUNK_LENGTH : boundaryIndex);
  const chunk = { records, json: JSON.stringify(records.map(listFields)).slice(1, -1) };
  if (records.length >= MIN_CHUNK_LENGTH) chunksByFirstRecord.set(records[0] as object, chunk);
  return chunk;
}

/** Returns the same text as `JSON.stringify(records.map(listFields))`. */
export function serializeRecords<Value extends object>(
  records: readonly Value[],
  listFields: (record: Value) => unknown[],
): string {
  let json = "";
  let startIndex = 0;
  while (startIndex < records.length) {
    const chunk = findChunk(records, startIndex) ?? createChunk(records, startIndex, listFields);
    json += startIndex === 0 ? chunk.json : `,${chunk.json}`;
    startIndex += chunk.records.length;
  }
  return `[${json}]`;
}
