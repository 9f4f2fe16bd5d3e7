import { createAuction, createDiagram, createEnding } from "../../test/builders";
import { matchProblem } from "../../test/problems";
import type { Diagram, Illustration } from "../schema";
import { checkIllustration } from "./checkIllustration";

const hand = "S:AKJ52 H:K4 D:Q73 C:962";
const diagram = createDiagram();

test.each<[string, Illustration]>([
  ["no illustration", {}],
  ["a hand with an unfinished auction", { hand, auction: createAuction("1C Pass") }],
  [
    "a hand with a trick that awaits South",
    { hand, trick: { leader: "E", trump: null, cards: ["D4"] } },
  ],
  ["a deal with its auction", { diagram, auction: createAuction("3NT Pass Pass Pass", "S") }],
  ["an ending", { diagram: createEnding() }],
])("accepts %s", (_, illustration) => {
  expect(checkIllustration(illustration)).toEqual([]);
});

test.each<[string, Illustration, string, string]>([
  ["two figures", { diagram, cards: ["SA"] }, "illustration", "one of"],
  ["a hand beside a diagram", { diagram, hand }, "hand", "diagram"],
  ["a repeated loose card", { cards: ["SA", "SA"] }, "cards", "SA"],
  [
    "a card in both hand and trick",
    { hand, trick: { leader: "E", trump: null, cards: ["DQ"] } },
    "trick",
    "DQ",
  ],
  [
    "a fourteenth card for South",
    { hand, trick: { leader: "S", trump: null, cards: ["D4"] } },
    "trick",
    "South",
  ],
  [
    "a card in two holdings",
    { suitLayout: { suit: "C", holdings: { N: "AQ", S: "Q3" } } },
    "suitLayout",
    "CQ",
  ],
  ["an illegal auction", { auction: createAuction("1S 1H") }, "auction", '"1H"'],
])("rejects %s", (_, illustration, field, text) => {
  expect(checkIllustration(illustration)).toEqual([matchProblem(field, text)]);
});

function replaceNorthHand(northHand: string): Diagram {
  return createDiagram({ deal: { ...diagram.deal, N: northHand } });
}

test.each([
  ["a card in two hands", replaceNorthHand("S:742 H:K632 D:K542 C:AK"), "deal", "CK"],
  ["a short hand", replaceNorthHand("S:742 H:K632 D:K542 C:A"), "deal", "N=12"],
  ["a revoke", createDiagram({ playedCards: ["SQ", "H2"] }), "playedCards", "H2"],
  ["a lead out of turn", createDiagram({ playedCards: ["S8"] }), "playedCards", "S8"],
  ["a leader on a full deal", createDiagram({ leader: "W" }), "leader", "full deal"],
  ["no leader in an ending", createEnding({ leader: undefined }), "leader", "ending"],
  [
    "more tricks won than played",
    createEnding({ declarerTrickCount: 11 }),
    "declarerTrickCount",
    "received 11",
  ],
])("rejects a diagram with %s", (_, invalidDiagram, field, text) => {
  expect(checkIllustration({ diagram: invalidDiagram })).toEqual([
    matchProblem(`diagram.${field}`, text),
  ]);
});

test.each([
  ["ends in another contract", "1NT Pass Pass Pass", "Ends in 1NT by S"],
  ["has another declarer", "1C Pass 3NT Pass Pass Pass", "Ends in 3NT by N"],
  ["is unfinished", "3NT Pass", "not complete"],
])("rejects a diagram whose auction %s", (_, calls, text) => {
  expect(checkIllustration({ diagram, auction: createAuction(calls, "S") })).toEqual([
    matchProblem("auction", text),
  ]);
});
