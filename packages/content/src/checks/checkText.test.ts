import { matchProblem } from "../../test/problems";
import { checkCoachingMarkdown, checkInlineMarkdown, checkPlainText } from "./checkText";

describe("checkPlainText", () => {
  test("accepts the learner's notation", () => {
    expect(checkPlainText("prompt", "With 15 HCP and ♥QJ10, do you bid 1♠ or 1NT?")).toEqual([]);
  });

  test.each([
    ["Lead **low**.", "*"],
    ["A [trick](glossary:trick)", "["],
    ["# Trump", "#"],
  ])("rejects the markup in %p", (text, markup) => {
    expect(checkPlainText("prompt", text)).toEqual([matchProblem("prompt", `"${markup}"`)]);
  });

  test.each(["SQ", "4H", "4SX", "S:", "♥T", "KJT"])("rejects the file notation %p", (notation) => {
    expect(checkPlainText("prompt", `You see ${notation} here.`)).toEqual([
      matchProblem("prompt", `"${notation}"`),
    ]);
  });
});

describe("checkInlineMarkdown", () => {
  test("accepts bold text and a glossary link", () => {
    expect(checkInlineMarkdown("explanation", "**Try** a [finesse](glossary:finesse).")).toEqual(
      [],
    );
  });

  test.each([
    ["an unknown glossary id", "A [term](glossary:missing-term).", '"missing-term"'],
    ["unclosed bold text", "**Try it.", '"*"'],
    ["a link outside the glossary", "A [page](lesson/trump).", '"["'],
  ])("rejects %s", (_, markdown, text) => {
    expect(checkInlineMarkdown("explanation", markdown)).toEqual([
      matchProblem("explanation", text),
    ]);
  });
});

describe("checkCoachingMarkdown", () => {
  test("accepts a heading, a paragraph, a list and a tip", () => {
    expect(
      checkCoachingMarkdown("# Trump\n\nIt wins.\n\n- Count\n- Draw\n\n> Plan first."),
    ).toEqual([]);
  });

  test("accepts 60 words", () => {
    expect(checkCoachingMarkdown(`#${" word".repeat(60)}`)).toEqual([]);
  });

  test.each([
    ["61 words", `#${" word".repeat(61)}`, "received 61"],
    ["a missing heading", "Trump wins.", "heading"],
    ["a second-level heading", "# Trump\n\n## Ruffs", '"#"'],
  ])("rejects %s", (_, markdown, text) => {
    expect(checkCoachingMarkdown(markdown)).toEqual([matchProblem("markdown", text)]);
  });
});
