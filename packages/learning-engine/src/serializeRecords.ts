/** Consecutive records of a list, and their JSON without the enclosing brackets. */
interface Chunk {
  readonly records: readonly object[];
  readonly json: string;
}

export const MAX_CHUNK_LENGTH = 100;

/**
 * Records are immutable, so their JSON is cached by identity. An answer then costs the
 * serialization of the few chunks that it changed, not of years of history. The key is a record
 * and not an index, so that an insertion or a removal leaves the later chunks valid.
 */
const chunksByFirstRecord = new WeakMap<object, Chunk>();

/** Returns the cached chunk that `records` starts with. */
function findChunk(records: readonly object[]): Chunk | undefined {
  const chunk = chunksByFirstRecord.get(records[0] as object);
  const cachedRecords = chunk?.records ?? [];
  for (let index = 0; index < cachedRecords.length; index++) {
    if (cachedRecords[index] !== records[index]) return undefined;
  }
  return chunk;
}

/** Serializes and caches `candidates`, up to the start of the next cached chunk. */
function createChunk<Value extends object>(
  candidates: readonly Value[],
  listFields: (record: Value) => unknown[],
): Chunk {
  const endIndex = candidates.findIndex(
    (record, index) => index > 0 && chunksByFirstRecord.has(record),
  );
  const records = endIndex === -1 ? candidates : candidates.slice(0, endIndex);
  const chunk = { records, json: JSON.stringify(records.map(listFields)).slice(1, -1) };
  chunksByFirstRecord.set(records[0] as object, chunk);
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
    const candidates = records.slice(startIndex, startIndex + MAX_CHUNK_LENGTH);
    const chunk = findChunk(candidates) ?? createChunk(candidates, listFields);
    json += startIndex === 0 ? chunk.json : `,${chunk.json}`;
    startIndex += chunk.records.length;
  }
  return `[${json}]`;
}
