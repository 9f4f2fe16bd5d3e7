import { createAuction, createChoiceItem } from "../../test/builders";
import { matchProblem } from "../../test/problems";
import type { AssertionOf } from "../assertionSchema";
import type { ChoiceItem } from "../schema";
import { checkChoiceItem } from "./checkChoiceItem";

type RejectionRow = [title: string, overrides: Partial<ChoiceItem>, field: string, text: string];
type BidPromise = AssertionOf<"bidPromise">;

describe("options", () => {
  test("accepts a key among distinct options with a reason for each wrong one", () => {
    expect(checkChoiceItem(createChoiceItem())).toEqual([]);
  });

  test.each<RejectionRow>([
    ["a repeated option", { options: ["13", "13", "12"] }, "options", "repeated"],
    ["a key that is not an option", { answer: "14" }, "answer", '"14"'],
    ["a missing reason", { wrongAnswerExplanations: {} }, "wrongAnswerExplanations", "[12]"],
    [
      "a reason for the key",
      { wrongAnswerExplanations: { 12: "No.", 13: "No." } },
      "wrongAnswerExplanations",
      "[12, 13]",
    ],
  ])("rejects %s", (_, overrides, field, text) => {
    expect(checkChoiceItem(createChoiceItem(overrides))).toEqual([matchProblem(field, text)]);
  });
});

describe("a bidding question", () => {
  const promise: BidPromise = {
    type: "bidPromise",
    points: [6, 9],
    suitLengths: { S: [3, 13] },
    isBalanced: true,
  };

  function createRaiseItem(overrides: Partial<ChoiceItem> = {}): ChoiceItem {
    return createChoiceItem({
      hand: "S:K74 H:82 D:A9653 C:J62",
      auction: createAuction("1S Pass"),
      options: ["Pass", "2♠"],
      answer: "2♠",
      assertion: promise,
      ...overrides,
    });
  }

  test("accepts a hand that meets the promise", () => {
    expect(checkChoiceItem(createRaiseItem())).toEqual([]);
  });

  test.each<RejectionRow>([
    ["a missing assertion", { assertion: undefined }, "assertion", "promises"],
    ["another seat's turn", { auction: createAuction("1S") }, "auction", "received E"],
    ["an insufficient bid as an option", { options: ["1♦", "2♠"] }, "options", "1D"],
  ])("rejects %s", (_, overrides, field, text) => {
    expect(checkChoiceItem(createRaiseItem(overrides))).toEqual([matchProblem(field, text)]);
  });

  test.each<[string, Partial<BidPromise>, string, string]>([
    ["too few points", { points: [9, 12] }, "assertion.points", "has 8"],
    ["too many points", { points: [0, 7] }, "assertion.points", "has 8"],
    ["too few spades", { suitLengths: { S: [4, 13] } }, "assertion.suitLengths.S", "has 3"],
    ["the wrong shape", { isBalanced: false }, "assertion.isBalanced", "gives true"],
  ])("rejects a hand with %s for the promise", (_, overrides, field, text) => {
    const item = createRaiseItem({ assertion: { ...promise, ...overrides } });
    expect(checkChoiceItem(item)).toEqual([matchProblem(field, text)]);
  });
});
