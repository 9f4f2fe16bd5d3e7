import { OPENING_CALLS } from "@tenace/bridge-engine";
import { listAnswers } from "@tenace/content/test/answers";
import {
  createBidItem,
  createChoiceItem,
  createEnding,
  createLeadItem,
  createPlayItem,
} from "@tenace/content/test/builders";
import { CATALOG_ITEMS } from "@tenace/content/test/catalogItems";
import { formatAnswer, gradeAnswer } from "./grading";

describe("a multiple-choice item", () => {
  const item = createChoiceItem({ wrongAnswerExplanations: { 12: "Four cards would be left." } });

  test("explains the right option", () => {
    expect(gradeAnswer(item, "13")).toEqual({
      chosen: "13",
      isCorrect: true,
      explanation: item.explanation,
    });
  });

  test("gives a wrong option its reason, then the explanation", () => {
    expect(gradeAnswer(item, "12")).toEqual({
      chosen: "12",
      isCorrect: false,
      explanation: `Four cards would be left.\n\n${item.explanation}`,
    });
  });
});

describe("a bid item with 13 HCP and five spades", () => {
  const item = createBidItem({ explanation: "A remark." });

  test("accepts only 1♠", () => {
    expect(OPENING_CALLS.filter((call) => gradeAnswer(item, call).isCorrect)).toEqual(["1S"]);
  });

  test("addresses the chosen call before the item's explanation", () => {
    expect(gradeAnswer(item, "1NT").explanation).toMatch(/^1NT.*1♠\.\n\nA remark\.$/);
  });
});

describe("a play item", () => {
  test.each(["CQ", "CJ"])("accepts the equally good card %s", (chosen) => {
    const item = createPlayItem({
      diagram: createEnding({ playedCards: ["C3", "C2"] }),
      alternativeAnswers: ["CJ"],
      wrongAnswerExplanations: { C: "Too high." },
    });
    expect(gradeAnswer(item, chosen)).toEqual({
      chosen,
      isCorrect: true,
      explanation: item.explanation,
    });
  });

  test("rejects an equal card when it asks for the conventional one", () => {
    expect(gradeAnswer(createLeadItem(), "SJ").isCorrect).toBe(false);
  });

  test.each([
    ["S9", "Card reason."],
    ["ST", "Suit reason."],
  ])("gives %s the most specific reason", (chosen, reason) => {
    const item = createLeadItem({
      wrongAnswerExplanations: { S: "Suit reason.", S9: "Card reason." },
    });
    expect(gradeAnswer(item, chosen).explanation).toBe(`${reason}\n\n${item.explanation}`);
  });
});

test.each([
  ["an unknown option", createChoiceItem(), "14"],
  ["a call that is not an opening", createBidItem(), "2S"],
  ["a revoke", createPlayItem(), "HK"],
  ["another player's card", createPlayItem(), "CK"],
])("%s throws an error that names it", (_, item, chosen) => {
  expect(() => gradeAnswer(item, chosen)).toThrow(chosen);
});

test("every wrong answer in the catalog has a reason besides the item's explanation", () => {
  const unexplainedItems = CATALOG_ITEMS.filter((item) =>
    listAnswers(item)
      .map((chosen) => gradeAnswer(item, chosen))
      .some((grade) => !grade.isCorrect && grade.explanation === item.explanation),
  );
  expect(unexplainedItems).toEqual([]);
});

test.each([
  ["13", "13", createChoiceItem()],
  ["1S", "1♠", createBidItem()],
  ["ST", "♠10", createLeadItem()],
])("the answer %s is shown as %s", (answer, text, item) => {
  expect(formatAnswer(item, answer)).toBe(text);
});
