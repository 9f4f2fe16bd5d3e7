import type { Card } from "@tenace/bridge-engine";
import { parseCards } from "@tenace/bridge-engine/test/notation";
import { createAuction, createChoiceItem, createDiagram, createEnding } from "../../test/builders";
import { matchProblem } from "../../test/problems";
import { type Assertion, assertionSchema } from "../assertionSchema";
import type { Illustration, LoneTrick, SuitLayout, TableAuction } from "../schema";
import { checkChoiceItem } from "./checkChoiceItem";
import type { Problem } from "./problem";

const hand = "S:AKJ52 H:K4 D:Q73 C:962";
const cards = parseCards("H9 HQ HT H3");
const trick: LoneTrick = { leader: "W", trump: "H", cards: parseCards("D4 DK H3 DA") };
const auction = createAuction("Pass 1H Pass 4H X Pass Pass Pass");
const openAuction = createAuction("1H");
const diagram = createDiagram({ playedCards: [] });
const suitLayout: SuitLayout = { suit: "C", holdings: { N: "AQ", S: "K743" } };
const leadLayout: SuitLayout = { suit: "S", holdings: { N: "5", E: "K72", S: "Q9" } };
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
const sacrifice = { game: "4H", gameSide: "EW", sacrifice: "4SX" } as const;
const threshold = { type: "undertrickThreshold", ...sacrifice } as const;
const results = {
  "3NT, made": { contract: "3NT", declarerTrickCount: 9 },
  "4♠, made": { contract: "4S", declarerTrickCount: 10 },
};
const bestResult = { type: "bestResult", isVulnerable: false, results } as const;

function createLeadIllustration(lead: Card): Illustration {
  return { hand: "S:AKJ952 H:- D:Q87432 C:9", trick: { leader: "E", trump: "S", cards: [lead] } };
}

function createAuctionIllustration(vulnerability: TableAuction["vulnerability"]): Illustration {
  return { auction: { ...auction, vulnerability } };
}

const ASSERTION_ROWS: [Assertion, Illustration, correctOption: string, wrongOption: string][] = [
  [{ type: "highestCard" }, { cards }, "♥Q", "♥10"],
  [{ type: "lowestCard" }, { cards }, "♥3", "♥9"],
  [{ type: "highestUnplayedCard", suit: "H" }, { cards: parseCards("HA HQ") }, "♥K", "♥J"],
  [{ type: "honorCard" }, { cards: parseCards("H9 HT") }, "♥10", "♥9"],
  [{ type: "honorCount" }, { cards }, "2", "1"],
  [{ type: "highCardPoints" }, { hand }, "13 points", "14 points"],
  [{ type: "highCardPoints", suit: "S" }, { hand }, "8", "13"],
  [{ type: "suitLength", suit: "H" }, { hand }, "2", "3"],
  [{ type: "suitLength", suit: "H" }, { hand }, "A doubleton", "A singleton"],
  [{ type: "shape" }, { hand }, "5-3-3-2", "5-4-2-2"],
  [{ type: "isBalanced" }, { hand }, "Yes, it is", "No: it has five spades"],
  [{ type: "longestSuit" }, { hand }, "Spades", "Clubs"],
  [{ type: "longestSuit", suits: ["H", "D"] }, { hand }, "Diamonds", "Spades"],
  [{ type: "strongestSuit" }, { cards: parseCards("SQ SJ CA") }, "Clubs", "Spades"],
  [{ type: "suitOfLength", length: 2 }, { hand }, "Hearts", "Clubs"],
  [{ type: "pointsAndBalance" }, { hand }, "13 points, balanced", "13 points, unbalanced"],
  [{ type: "fitSuit", partnerLengths: { S: 2, D: 5 } }, { hand }, "Diamonds", "Spades"],
  [{ type: "combinedCount", partnerCount: 12 }, { hand }, "25", "13"],
  [{ type: "combinedCount", suit: "S", partnerCount: 3 }, { hand }, "8", "5"],
  [{ type: "remainingCount", statedCounts: [15, 10] }, { hand }, "2", "12"],
  [{ type: "remainingCount", suit: "S", statedCounts: [3] }, { hand }, "5", "8"],
  [{ type: "remainingCount", total: 25 }, { hand }, "12", "27"],
  [{ type: "trickWinner" }, { trick }, "East", "South"],
  [{ type: "winningCard" }, { trick }, "♥3", "♦A"],
  [{ type: "legalCards" }, createLeadIllustration("HA"), "Any card", "Only a spade"],
  [{ type: "legalCards" }, createLeadIllustration("CA"), "Only the ♣9", "Any card"],
  [{ type: "legalCards" }, createLeadIllustration("DA"), "♦2", "♠2"],
  [{ type: "finalContract" }, { auction }, "4♥ doubled", "4♥"],
  [{ type: "declarer" }, { auction }, "East", "West"],
  [{ type: "declarer" }, { trick }, "South", "North"],
  [{ type: "dummy" }, { auction }, "West", "East"],
  [{ type: "dummy", declarer: "S" }, {}, "North", "West"],
  [{ type: "openingLeader" }, { auction }, "South", "North"],
  [{ type: "openingLeader", declarer: "S" }, {}, "West", "East"],
  [{ type: "seatToCall" }, { auction: openAuction }, "East", "West"],
  [{ type: "legalCall" }, { auction: openAuction }, "1♠", "1♦"],
  [{ type: "illegalCall" }, { auction: openAuction }, "Redouble", "Double"],
  [{ type: "lowestBid", strain: "D" }, { auction: openAuction }, "2♦", "3♦"],
  [{ type: "lowestBid", strain: "S" }, { auction: openAuction }, "1♠", "2♠"],
  [{ type: "matchingContract", category: "Game" }, {}, "3NT", "4♦"],
  [{ type: "matchingContract", trickCount: 9 }, {}, "3♣", "2♣"],
  [{ type: "matchingContract", strain: "NT", trickCount: 9 }, {}, "3NT", "3♣"],
  [{ type: "targetContract", partnerPoints: 8 }, { hand }, "Part-score", "Game"],
  [{ type: "targetContract", partnerPoints: 20 }, { hand }, "6NT", "3NT"],
  [{ type: "targetContract", partnerPoints: 13, partnerLengths: { S: 3 } }, { hand }, "4♠", "3NT"],
  [{ type: "targetContract", partnerPoints: 13, partnerLengths: { D: 5 } }, { hand }, "3NT", "5♦"],
  [{ type: "openingBid" }, { hand }, "1♠", "1NT"],
  [{ type: "aceReply", askingBid: "4NT" }, { hand }, "5♦", "5♥"],
  [{ type: "aceReply", askingBid: "4C" }, { hand }, "4♥", "4♦"],
  [{ type: "standardLead", suit: "D" }, { hand, auction }, "♦3", "♦Q"],
  [{ type: "sureWinners" }, { diagram }, "8", "9"],
  [{ type: "sureWinners", suit: "H" }, { diagram }, "3", "4"],
  [{ type: "sureWinners" }, { suitLayout }, "3", "4"],
  [{ type: "missingCards", suit: "C" }, { suitLayout }, "7", "6"],
  [{ type: "missingCards", suit: "C" }, { diagram: createEnding() }, "5", "8"],
  [{ type: "establishedTricks", split: [4, 3] }, { suitLayout }, "3", "4"],
  [{ type: "ruleOf7" }, { suitLayout }, "Once", "Twice"],
  [{ type: "ruleOf11" }, { suitLayout: leadLayout }, "2", "6"],
  [{ type: "tricksNeeded", contract: "4S", side: "declarer", wonTrickCount: 6 }, {}, "4", "10"],
  [{ type: "tricksNeeded", contract: "4S", side: "declarer" }, {}, "10", "4"],
  [{ type: "tricksNeeded", contract: "4S", side: "defenders" }, {}, "4", "3"],
  [{ type: "contractCategory", contract: "4D" }, {}, "Part-score", "Game"],
  [{ type: "trickScore", contract: "2NT" }, {}, "70", "120"],
  [{ ...result, declarerTrickCount: 10 }, {}, "Made exactly", "Down one"],
  [{ ...result, declarerTrickCount: 11 }, {}, "Made with one overtrick", "Made exactly"],
  [{ ...result, declarerTrickCount: 12 }, {}, "Made with two overtricks", "Down two"],
  [{ ...result, declarerTrickCount: 8 }, {}, "Down two", "Down one"],
  [{ ...slam, declarerTrickCount: 12, side: "declarer" }, {}, "+1,430", "+980"],
  [{ ...slam, declarerTrickCount: 11, side: "declarer" }, {}, "−100", "+100"],
  [{ ...slam, declarerTrickCount: 11, side: "defenders" }, {}, "+100", "−100"],
  [bestResult, {}, "4♠, made", "3NT, made"],
  [{ ...bestResult, scoreToBeat: 400 }, {}, "4♠, made", "3NT, made"],
  [
    { type: "sacrificeGain", ...sacrifice, undertrickCount: 2 },
    createAuctionIllustration("both"),
    "Saves 120 points",
    "Loses 80 points",
  ],
  [
    { type: "sacrificeGain", ...sacrifice, undertrickCount: 3 },
    createAuctionIllustration("none"),
    "Loses 80 points",
    "Saves 80 points",
  ],
  [threshold, createAuctionIllustration("NS"), "Down one", "Down two"],
  [
    { ...threshold, gameSide: "NS" },
    createAuctionIllustration("NS"),
    "At least four",
    "At least three",
  ],
  [{ type: "netScore", ownScore: 170, teammateScore: -620 }, {}, "−450", "+450"],
  [{ type: "imps", ownScore: 170, teammateScore: -620 }, {}, "−10 IMPs", "+10 IMPs"],
  [{ type: "matchpoints" }, { boardScores }, "2½", "2"],
  [{ type: "breakPercent", lengths: [3, 2] }, {}, "About 68%", "About 50%"],
  [{ type: "likeliestBreak", missingCount: 6 }, {}, "4-2", "3-3"],
];

describe.each(ASSERTION_ROWS)(
  "the assertion %j",
  (assertion, illustration, correctOption, wrongOption) => {
    test(`accepts the key "${correctOption}"`, () => {
      expect(checkAssertion(assertion, illustration, [correctOption, wrongOption])).toEqual([]);
    });

    test(`rejects the key "${wrongOption}"`, () => {
      expect(checkAssertion(assertion, illustration, [wrongOption, correctOption])).toEqual([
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
  ["two matching suits", { type: "suitOfLength", length: 3 }, { hand }, "received [D, C]"],
  ["no matching suit", { type: "suitOfLength", length: 0 }, { hand }, "received []"],
  ["an impossible split", { type: "establishedTricks", split: [3, 2] }, { suitLayout }, "7 cards"],
  ["a layout without a single lead", { type: "ruleOf11" }, { suitLayout }, '"AQ"'],
  ["an option without a result", bestResult, {}, '"North"'],
  ["a bid after the auction", { type: "lowestBid", strain: "S" }, { auction }, "strain S"],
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
