import { getSeatToPlay } from "@tenace/bridge-engine";
import { parseCards } from "@tenace/bridge-engine/test/notation";
import { createDiagram, createEnding } from "../test/builders";
import { getDiagramPosition, getLearnerSeat, getTrickTally, isOpeningLead } from "./diagram";
import type { Diagram } from "./schema";

test.each([
  ["a full deal starts on declarer's left", createDiagram({ playedCards: [] }), "W"],
  ["an ending starts with its leader", createEnding(), "S"],
  ["the position follows playedCards", createDiagram(), "N"],
])("%s", (_, diagram, seat) => {
  expect(getSeatToPlay(getDiagramPosition(diagram))).toBe(seat);
});

test.each<[string, Diagram["visibleSeats"], string, string]>([
  ["declarer when dummy is to play", ["N", "S"], "SQ", "S"],
  ["the opening leader", ["W"], "", "W"],
  ["the visible defender", ["N", "E"], "SQ", "E"],
  ["the defender to play when all hands are visible", ["N", "E", "S", "W"], "SQ S2", "E"],
  ["declarer at dummy's turn when all hands are visible", ["N", "E", "S", "W"], "SQ", "S"],
])("the learner is %s", (_, visibleSeats, cards, seat) => {
  expect(getLearnerSeat(createDiagram({ visibleSeats, playedCards: parseCards(cards) }))).toBe(
    seat,
  );
});

test.each([
  [true, "before the first card of a deal", createDiagram({ playedCards: [] })],
  [false, "after the first card", createDiagram({ playedCards: ["SQ"] })],
  [false, "at the start of an ending", createEnding()],
])("isOpeningLead is %p %s", (expected, _, diagram) => {
  expect(isOpeningLead(diagram)).toBe(expected);
});

test.each([
  ["ignores an unfinished trick", createDiagram(), 1, 0],
  ["includes the tricks before an ending", createEnding(), 7, 3],
  ["adds a trick won in an ending", createEnding({ playedCards: parseCards("C3 C2 CQ C8") }), 8, 3],
])("the trick tally %s", (_, diagram, declarerTrickCount, defenderTrickCount) => {
  expect(getTrickTally(diagram, getDiagramPosition(diagram))).toEqual({
    declarerTrickCount,
    defenderTrickCount,
  });
});
