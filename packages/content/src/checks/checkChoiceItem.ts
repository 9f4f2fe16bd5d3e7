import {
  CALLS,
  type Call,
  formatCall,
  getHandProfile,
  getSeatToCall,
  isAuctionComplete,
  isBalanced,
  isLegalCall,
  parseHand,
  SUITS,
} from "@tenace/bridge-engine";
import type { Assertion } from "../assertionSchema";
import type { ChoiceItem } from "../schema";
import { computeAnswer, requireField } from "./computeAnswer";
import { catchProblems, checkCondition, type Problem } from "./problem";

type BidPromise = Extract<Assertion, { type: "bidPromise" }>;

function findOptionCall(option: string): Call | undefined {
  return CALLS.find((call) => formatCall(call) === option);
}

/** Returns the first number in `option`, reading "−100", "1,430" and "2½". */
function parseOptionNumber(option: string): number {
  const text = option.replace("−", "-").replaceAll(",", "").replace("½", ".5");
  return Number(/-?\d*\.?\d+/.exec(text)?.[0]);
}

function matchesExpectedValue(option: string, expected: number | string): boolean {
  if (typeof expected === "number") return parseOptionNumber(option) === expected;
  const [firstClause = ""] = option.split(/[,:]/);
  return firstClause.toLowerCase() === expected.toLowerCase();
}

function checkOnlyAnswerMatches(
  item: ChoiceItem,
  expected: number | string,
  isMatch: (option: string) => boolean,
): Problem[] {
  const matchingOptions = item.options.filter(isMatch);
  return checkCondition(
    matchingOptions.length === 1 && matchingOptions[0] === item.answer,
    "answer",
    `The engine expects ${expected}, which matches [${matchingOptions.join(", ")}]; the key is "${item.answer}"`,
  );
}

function checkRange(
  field: string,
  value: number,
  [min, max]: readonly [number, number],
): Problem[] {
  return checkCondition(
    value >= min && value <= max,
    field,
    `Expected ${min} to ${max}; the hand has ${value}`,
  );
}

function checkBidPromise(item: ChoiceItem, promise: BidPromise): Problem[] {
  const { points, lengths } = getHandProfile(parseHand(requireField(item, "hand")));
  return [
    ...checkRange("assertion.points", points, promise.points),
    ...SUITS.flatMap((suit) =>
      checkRange(
        `assertion.suitLengths.${suit}`,
        lengths[suit],
        promise.suitLengths?.[suit] ?? [0, 13],
      ),
    ),
    ...checkCondition(
      promise.isBalanced === undefined || promise.isBalanced === isBalanced(lengths),
      "assertion.isBalanced",
      `Expected ${promise.isBalanced}; the hand gives ${isBalanced(lengths)}`,
    ),
  ];
}

function checkAssertion(item: ChoiceItem, assertion: Assertion): Problem[] {
  switch (assertion.type) {
    case "bidPromise":
      return checkBidPromise(item, assertion);
    case "legalCall":
    case "illegalCall":
      return checkOnlyAnswerMatches(item, `one ${assertion.type}`, (option) => {
        const call = findOptionCall(option);
        if (!call) throw new Error(`Option "${option}" is not a call`);
        return (
          isLegalCall(requireField(item, "auction"), call) === (assertion.type === "legalCall")
        );
      });
    default: {
      const expected = computeAnswer(item, assertion);
      return checkOnlyAnswerMatches(item, expected, (option) =>
        matchesExpectedValue(option, expected),
      );
    }
  }
}

/** A bidding question shows a hand and an unfinished auction, and offers only calls. */
function checkBiddingQuestion({ hand, auction, options, assertion }: ChoiceItem): Problem[] {
  const calls = options.flatMap((option) => findOptionCall(option) ?? []);
  if (!hand || !auction || isAuctionComplete(auction) || calls.length < options.length) return [];
  const isAboutLegality = assertion?.type === "legalCall" || assertion?.type === "illegalCall";
  const illegalCall = calls.find((call) => !isLegalCall(auction, call));
  const seatToCall = getSeatToCall(auction);
  return [
    ...checkCondition(
      assertion !== undefined,
      "assertion",
      "A bidding question declares what its answer promises",
    ),
    ...checkCondition(seatToCall === "S", "auction", `Expected S to call; received ${seatToCall}`),
    ...checkCondition(
      isAboutLegality || !illegalCall,
      "options",
      `Call ${illegalCall} is illegal here`,
    ),
  ];
}

export function checkChoiceItem(item: ChoiceItem): Problem[] {
  const { options, answer, assertion } = item;
  const wrongOptions = options.filter((option) => option !== answer).sort();
  const explainedOptions = Object.keys(item.wrongAnswerExplanations).sort();
  return [
    ...checkCondition(new Set(options).size === options.length, "options", "An option is repeated"),
    ...checkCondition(options.includes(answer), "answer", `"${answer}" is not an option`),
    ...checkCondition(
      wrongOptions.join("|") === explainedOptions.join("|"),
      "wrongAnswerExplanations",
      `Expected the keys [${wrongOptions.join(", ")}]; received [${explainedOptions.join(", ")}]`,
    ),
    ...checkBiddingQuestion(item),
    ...(assertion ? catchProblems("assertion", () => checkAssertion(item, assertion)) : []),
  ];
}
