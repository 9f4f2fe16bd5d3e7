export interface GlossaryEntry {
  readonly id: string;
  readonly term: string;
  readonly aliases: readonly string[];
  readonly definition: string;
}

export const BLOCK_MARKER_PATTERN = /^[#>-] /gm;

const GLOSSARY_LINK_PATTERN = /\[([^\]]+)\]\(glossary:([^)]+)\)/g;

export function listGlossaryEntries(): readonly GlossaryEntry[] {
  return require("../glossary.json");
}

export function findGlossaryEntry(termId: string): GlossaryEntry | undefined {
  return listGlossaryEntries().find((entry) => entry.id === termId);
}

export function listLinkedTermIds(markdown: string): string[] {
  return [...markdown.matchAll(GLOSSARY_LINK_PATTERN)].map(([, , termId = ""]) => termId);
}

/** Removes glossary links and bold markers, keeping their text. */
export function removeInlineMarkup(markdown: string): string {
  return markdown.replace(GLOSSARY_LINK_PATTERN, "$1").replace(/\*\*([^*]+)\*\*/g, "$1");
}

/** Also removes the markers of headings, list rows and tips. */
export function removeMarkup(markdown: string): string {
  return removeInlineMarkup(markdown.replace(BLOCK_MARKER_PATTERN, ""));
}
