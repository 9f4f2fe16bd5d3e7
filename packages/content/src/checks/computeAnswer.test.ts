import { parseCards } from "@tenace/bridge-engine/test/notation";
import { createAuction, createChoiceItem, createDiagram, createEnding } from "../../test/builders";
import { matchProblem } from "../../test/problems";
import { type Assertion, assertionSchema } from "../assertionSchema";
import type { Illustration, LoneTrick, SuitLayout } from "../schema";
import { checkChoiceItem } from "./checkChoiceItem";
import type { Problem } from "./problem";

const hand = "S:AKJ52 H:K4 D:Q73 C:962";
const cards = parseCards("H9 HQ HT H3");
const trick: LoneTrick = { leader: "W", trump: "H", cards: parseCards("D4 DK H3 DA") };
const auction = createAuction("Pass 1H Pass 4H X Pass Pass Pass");
const openAuction = createAuction("1H");
const diagram = createDiagram({ playedCards: [] });
const suitLayout: SuitLayout = { suit: "C", holdings: { N: "AQ", S: "K743" } };
const boardScores = { ownScore: 420, otherScores: [450, 420, 170, -50] };

/** Checks an item whose key is the first of `options`. */
function checkAssertion(
  assertion: Assertion,
  illustration: Illustration,
  options: [string, string],
): Problem[] {
  return checkChoiceItem(
    createChoiceItem({ ...illustration, assertion, options, answer: options[0] }),
  );
}

const slam = { type: "score", contract: "6S", isVulnerable: true } as const;
const result = { type: "contractResult", contract: "4S" } as const;

const ASSERTION_ROWS: [Assertion, Illustration, rightOption: string, wrongOption: string][] = [
  [{ type: "highestCard" }, { cards }, "♥Q", "♥10"],
  [{ type: "lowestCard" }, { cards }, "♥3", "♥9"],
  [{ type: "highCardPoints" }, { hand }, "13 points", "14 points"],
  [{ type: "highCardPoints", suit: "S" }, { hand }, "8", "13"],
  [{ type: "suitLength", suit: "H" }, { hand }, "2", "3"],
  [{ type: "shape" }, { hand }, "5-3-3-2", "5-4-2-2"],
  [{ type: "isBalanced" }, { hand }, "Yes, it is", "No: it has five spades"],
  [{ type: "longestSuit" }, { hand }, "Spades", "Clubs"],
  [{ type: "trickWinner" }, { trick }, "East", "South"],
  [{ type: "winningCard" }, { trick }, "♥3", "♦A"],
  [{ type: "finalContract" }, { auction }, "4♥ doubled", "4♥"],
  [{ type: "declarer" }, { auction }, "East", "West"],
  [{ type: "dummy" }, { auction }, "West", "East"],
  [{ type: "dummy", declarer: "S" }, {}, "North", "West"],
  [{ type: "openingLeader" }, { auction }, "South", "North"],
  [{ type: "openingLeader", declarer: "S" }, {}, "West", "East"],
  [{ type: "seatToCall" }, { auction: openAuction }, "East", "West"],
  [{ type: "legalCall" }, { auction: openAuction }, "1♠", "1♦"],
  [{ type: "illegalCall" }, { auction: openAuction }, "Redouble", "Double"],
  [{ type: "openingBid" }, { hand }, "1♠", "1NT"],
  [{ type: "aceReply", askingBid: "4NT" }, { hand }, "5♦", "5♥"],
  [{ type: "aceReply", askingBid: "4C" }, { hand }, "4♥", "4♦"],
  [{ type: "standardLead", suit: "D" }, { hand, auction }, "♦3", "♦Q"],
  [{ type: "sureWinners" }, { diagram }, "8", "9"],
  [{ type: "sureWinners", suit: "H" }, { diagram }, "3", "4"],
  [{ type: "sureWinners" }, { suitLayout }, "3", "4"],
  [{ type: "missingCards", suit: "C" }, { suitLayout }, "7", "6"],
  [{ type: "missingCards", suit: "C" }, { diagram: createEnding() }, "5", "8"],
  [{ type: "tricksNeeded", contract: "4S", side: "declarer" }, {}, "10", "4"],
  [{ type: "tricksNeeded", contract: "4S", side: "defenders" }, {}, "4", "3"],
  [{ type: "contractCategory", contract: "4D" }, {}, "Part-score", "Game"],
  [{ ...result, declarerTrickCount: 10 }, {}, "Made exactly", "Down one"],
  [{ ...result, declarerTrickCount: 11 }, {}, "Made with one overtrick", "Made exactly"],
  [{ ...result, declarerTrickCount: 12 }, {}, "Made with two overtricks", "Down two"],
  [{ ...result, declarerTrickCount: 8 }, {}, "Down two", "Down one"],
  [{ ...slam, declarerTrickCount: 12, side: "declarer" }, {}, "+1,430", "+980"],
  [{ ...slam, declarerTrickCount: 11, side: "declarer" }, {}, "−100", "+100"],
  [{ ...slam, declarerTrickCount: 11, side: "defenders" }, {}, "+100", "−100"],
  [{ type: "imps", ownScore: 170, teammateScore: -620 }, {}, "−10 IMPs", "+10 IMPs"],
  [{ type: "matchpoints" }, { boardScores }, "2½", "2"],
  [{ type: "breakPercent", lengths: [3, 2] }, {}, "About 68%", "About 50%"],
  [{ type: "likeliestBreak", missingCount: 6 }, {}, "4-2", "3-3"],
];

describe.each(ASSERTION_ROWS)(
  "the assertion %j",
  (assertion, illustration, rightOption, wrongOption) => {
    test(`accepts the key "${rightOption}"`, () => {
      expect(checkAssertion(assertion, illustration, [rightOption, wrongOption])).toEqual([]);
    });

    test(`rejects the key "${wrongOption}"`, () => {
      expect(checkAssertion(assertion, illustration, [wrongOption, rightOption])).toEqual([
        matchProblem("answer", `the key is "${wrongOption}"`),
      ]);
    });
  },
);

test("the table covers every assertion type that computes a key", () => {
  const schemaTypes = assertionSchema.options.flatMap(({ shape: { type } }): string[] =>
    "options" in type ? type.options : [type.value],
  );
  const testedTypes = ASSERTION_ROWS.map(([{ type }]) => type);
  expect(new Set([...testedTypes, "bidPromise"])).toEqual(new Set(schemaTypes));
});

test("a result that matches two options is rejected", () => {
  expect(checkAssertion({ type: "highCardPoints" }, { hand }, ["13", "13 or more"])).toEqual([
    matchProblem("answer", "[13, 13 or more]"),
  ]);
});

test.each<[string, Assertion, Illustration, string]>([
  ["a missing illustration", { type: "trickWinner" }, {}, 'needs the field "trick"'],
  ["a tie", { type: "highestCard" }, { cards: ["SK", "HK"] }, "SK and HK tie"],
  ["a disputed lead", { type: "standardLead", suit: "C" }, { hand, auction }, "suit C"],
  ["an option that is not a call", { type: "legalCall" }, { auction }, '"North"'],
  [
    "a passed-out deal",
    { type: "declarer" },
    { auction: createAuction("Pass Pass Pass Pass") },
    "passed out",
  ],
])("an assertion about %s is rejected", (_, assertion, illustration, text) => {
  expect(checkAssertion(assertion, illustration, ["North", "South"])).toEqual([
    matchProblem("assertion", text),
  ]);
});
