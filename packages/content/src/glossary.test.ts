import { checkPlainText } from "./checks/checkText";
import {
  findGlossaryEntry,
  listGlossaryEntries,
  listLinkedTermIds,
  removeInlineMarkup,
} from "./glossary";

const entries = listGlossaryEntries();

test("the glossary has at least 100 entries", () => {
  expect(entries.length).toBeGreaterThanOrEqual(100);
});

test.each(["id", "term", "definition"] as const)("each entry has its own %s", (field) => {
  expect(new Set(entries.map((entry) => entry[field]).filter(Boolean)).size).toBe(entries.length);
});

test("definitions are plain text in the learner's notation", () => {
  expect(entries.flatMap(({ id, definition }) => checkPlainText(id, definition))).toEqual([]);
});

test.each([
  ["finesse", "Finesse"],
  ["missing-term", undefined],
])("the id %p finds the term %p", (termId, term) => {
  expect(findGlossaryEntry(termId)?.term).toBe(term);
});

describe("inline Markdown", () => {
  const markdown = "**Try** a [finesse](glossary:finesse) in [North's hand](glossary:dummy).";

  test("listLinkedTermIds returns the id of each link", () => {
    expect(listLinkedTermIds(markdown)).toEqual(["finesse", "dummy"]);
  });

  test("removeInlineMarkup keeps only the text", () => {
    expect(removeInlineMarkup(markdown)).toBe("Try a finesse in North's hand.");
  });
});
