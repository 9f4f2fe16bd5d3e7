import {
  BLOCK_MARKER_PATTERN,
  findGlossaryEntry,
  listLinkedTermIds,
  removeInlineMarkup,
} from "../glossary";
import { checkCondition, type Problem } from "./problem";

const MAX_COACHING_WORD_COUNT = 60;
const MARKUP_PATTERN = /[*_`#<>[\]|]|glossary:/;
/** Matches file notation: "SQ", "4H", "S:AK", and a "T" for ten. */
const FILE_NOTATION_PATTERN =
  /\b[SHDC][AKQJT2-9]\b|\b[1-7][SHDC]X*\b|\b[SHDC]:|[♠♥♦♣][AKQJ]*T|\b[AKQJ]+T\d*\b/;

/** Checks text that is shown without Markdown rendering. */
export function checkPlainText(field: string, text: string): Problem[] {
  const markup = MARKUP_PATTERN.exec(text);
  const notation = FILE_NOTATION_PATTERN.exec(text);
  return [
    ...checkCondition(!markup, field, `Markup "${markup?.[0]}" would be shown to the learner`),
    ...checkCondition(
      !notation,
      field,
      `Write "${notation?.[0]}" with a suit symbol, and a ten as 10`,
    ),
  ];
}

/** Checks text that may contain bold spans and glossary links. */
export function checkInlineMarkdown(field: string, markdown: string): Problem[] {
  return [
    ...checkPlainText(field, removeInlineMarkup(markdown)),
    ...listLinkedTermIds(markdown).flatMap((termId) =>
      checkCondition(
        findGlossaryEntry(termId) !== undefined,
        field,
        `Glossary has no id "${termId}"`,
      ),
    ),
  ];
}

/** Checks a heading followed by paragraphs, "- " list rows and "> " tips. */
export function checkCoachingMarkdown(markdown: string): Problem[] {
  const inlineMarkdown = markdown.replace(BLOCK_MARKER_PATTERN, "");
  const wordCount = removeInlineMarkup(inlineMarkdown).trim().split(/\s+/).length;
  return [
    ...checkCondition(
      markdown.startsWith("# "),
      "markdown",
      'Expected a "# " heading on the first line',
    ),
    ...checkCondition(
      wordCount <= MAX_COACHING_WORD_COUNT,
      "markdown",
      `Expected at most ${MAX_COACHING_WORD_COUNT} words; received ${wordCount}`,
    ),
    ...checkInlineMarkdown("markdown", inlineMarkdown),
  ];
}
