import { listGlossaryEntries } from "./glossary";
import { searchGlossary } from "./glossarySearch";

function searchTermIds(query: string): string[] {
  return searchGlossary(query).map(({ id }) => id);
}

test.each([
  ["FINESSE", "finesse"],
  ["  finesse ", "finesse"],
  ["grand   slam", "grand-slam"],
  ["no trump", "notrump"],
  ["No-Trump", "notrump"],
  ["high card points", "high-card-points"],
  ["hcp", "high-card-points"],
  ["opener’s rebid", "rebid"],
  ["staym", "stayman"],
])("%p finds %s first", (query, termId) => {
  expect(searchTermIds(query)[0]).toBe(termId);
});

test("every term is the first result for its own name", () => {
  const misrankedEntries = listGlossaryEntries().filter(
    ({ id, term }) => searchTermIds(term)[0] !== id,
  );
  expect(misrankedEntries).toEqual([]);
});

test("an exact match precedes a prefix match, which precedes a substring match", () => {
  const expectedIds = ["ruff", "ruffing-finesse", "crossruff"];
  expect(searchTermIds("ruff").filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
});

test.each(["", "   "])("the blank query %p lists every entry", (query) => {
  expect(searchGlossary(query)).toEqual(listGlossaryEntries());
});

test.each(["checkmate", "(["])("%p finds nothing", (query) => {
  expect(searchGlossary(query)).toEqual([]);
});
