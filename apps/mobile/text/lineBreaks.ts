const NO_BREAK_SPACE = "\u00a0";
export const WORD_JOINER = "\u2060";

/** Prevents a line break at the spaces of `text`. */
export function joinWords(text: string): string {
  return text.replaceAll(" ", NO_BREAK_SPACE);
}

/** Prevents a line break inside a shape such as 4-3-3-3, or a range such as 15–17. */
export function joinNumberGroups(text: string): string {
  return text.replace(/\d[-–](?=\d)/g, `$&${WORD_JOINER}`);
}

/**
 * Prevents a lone word on the last line of `text`, whose lines hold `lineLength` characters. A
 * text of two lines breaks before its final sentence, where it can.
 */
export function joinFinalWords(text: string, lineLength: number): string {
  const finalSentence = text.split(". ").at(-1) ?? "";
  const fitsTwoLines =
    Math.max(finalSentence.length, text.length - finalSentence.length) <= lineLength;
  const suffix =
    fitsTwoLines && finalSentence !== text ? finalSentence : text.split(" ").slice(-2).join(" ");
  return suffix.length <= lineLength ? text.slice(0, -suffix.length) + joinWords(suffix) : text;
}
