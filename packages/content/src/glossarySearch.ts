import { type GlossaryEntry, listGlossaryEntries } from "./glossary";

interface IndexedEntry {
  readonly entry: GlossaryEntry;
  readonly names: readonly string[];
}

let searchIndex: readonly IndexedEntry[] | undefined;

/** Drops case, spaces and punctuation, so that "No Trump" and "no-trump" equal "notrump". */
function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s\-–'’.,?]/g, "");
}

/** Returns entries whose term or alias equals `query`, then starts with it, then contains it. */
export function searchGlossary(query: string): readonly GlossaryEntry[] {
  const normalizedQuery = normalizeName(query);
  if (normalizedQuery === "") return listGlossaryEntries();

  searchIndex ??= listGlossaryEntries().map((entry) => ({
    entry,
    names: [entry.term, ...entry.aliases].map(normalizeName),
  }));
  const matches = searchIndex.filter(({ names }) =>
    names.some((name) => name.includes(normalizedQuery)),
  );
  const exactMatches = matches.filter(({ names }) => names.includes(normalizedQuery));
  const prefixMatches = matches.filter(({ names }) =>
    names.some((name) => name.startsWith(normalizedQuery)),
  );
  return [...new Set([...exactMatches, ...prefixMatches, ...matches])].map(({ entry }) => entry);
}
