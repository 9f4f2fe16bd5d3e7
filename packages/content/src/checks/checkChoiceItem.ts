import {
  getHandMetrics,
  getSeatToCall,
  isAuctionComplete,
  isBalanced,
  isLegalCall,
  parseHand,
  SUITS,
} from "@tenace/bridge-engine";
import type { Assertion, AssertionOf } from "../assertionSchema";
import type { ChoiceItem } from "../schema";
import { requireField } from "./answers/itemFields";
import { computeAnswer } from "./computeAnswer";
import { findOptionCall, matchesExpectedValue } from "./optionText";
import { catchProblems, checkCondition, type Problem } from "./problem";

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

function checkBidPromise(item: ChoiceItem, promise: AssertionOf<"bidPromise">): Problem[] {
  const { points, lengths } = getHandMetrics(parseHand(requireField(item, "hand")));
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
  if (assertion.type === "bidPromise") return checkBidPromise(item, assertion);
  const expected = computeAnswer(item, assertion);
  const matchingOptions = item.options.filter((option) => matchesExpectedValue(option, expected));
  return checkCondition(
    matchingOptions.length === 1 && matchingOptions[0] === item.answer,
    "answer",
    `The engine expects ${expected}, which matches [${matchingOptions.join(", ")}]; the key is "${item.answer}"`,
  );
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
