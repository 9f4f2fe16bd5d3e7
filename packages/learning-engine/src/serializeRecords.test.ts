import fc from "fast-check";
import { CHUNK_LENGTH, serializeRecords } from "./serializeRecords";

const RECORD_COUNT = 3.5 * CHUNK_LENGTH;

function createRecords(): { id: number }[] {
  return Array.from({ length: RECORD_COUNT }, (_, id) => ({ id }));
}

function listFields({ id }: { id: number }): number[] {
  return [id];
}

test("equals JSON.stringify after any sequence of insertions and removals", () => {
  const splice = fc.record({
    index: fc.nat(RECORD_COUNT),
    removalCount: fc.oneof(fc.nat(1), fc.nat(RECORD_COUNT)),
    insertedIds: fc.array(fc.integer()),
  });
  fc.assert(
    fc.property(fc.array(splice), (splices) => {
      const records = createRecords();
      for (const { index, removalCount, insertedIds } of splices) {
        records.splice(index, removalCount, ...insertedIds.map((id) => ({ id })));
        expect(serializeRecords(records, listFields)).toBe(JSON.stringify(records.map(listFields)));
      }
    }),
  );
});

test.each([0, 1, CHUNK_LENGTH])("a removal at index %i serializes one chunk again", (index) => {
  const records = createRecords();
  serializeRecords(records, listFields);
  records.splice(index, 1);
  const listFieldsSpy = jest.fn(listFields);
  serializeRecords(records, listFieldsSpy);
  expect(listFieldsSpy).toHaveBeenCalledTimes(CHUNK_LENGTH - 1);
});
