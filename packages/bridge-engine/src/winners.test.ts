import { parseCards } from "../test/notation";
import { parseHand, parseHolding } from "./hands";
import { countSuitWinners, countSureWinners } from "./winners";

function countClubWinners(north: string, south: string, playedCards = ""): number {
  return countSuitWinners(
    [parseHolding("C", north), parseHolding("C", south)],
    "C",
    parseCards(playedCards),
  );
}

describe("countSuitWinners", () => {
  test.each([
    ["adds the top cards of both hands", "A42", "KQ3", 3],
    ["stops at the first missing honor", "AQJ", "432", 1],
    ["counts nothing without the ace", "KQJT", "432", 0],
    ["is limited by the longer hand", "AK", "QJ", 2],
    ["does not assume a good break", "AKQ32", "654", 3],
    ["counts long cards that win on any break", "AKQ432", "8765", 6],
    ["counts every card when the opponents are void", "AKQJT98", "765432", 7],
    ["counts nothing in two voids", "-", "-", 0],
  ])("%s: %s opposite %s is %i", (_, north, south, winnerCount) => {
    expect(countClubWinners(north, south)).toBe(winnerCount);
  });

  test("promotes honors once the ace has been played", () => {
    expect(countClubWinners("QJ", "43", "CK CA C2 C5")).toBe(2);
  });
});

test("countSureWinners adds the four suits", () => {
  expect(
    countSureWinners([
      parseHand("S:742 H:K632 D:K542 C:AQ"),
      parseHand("S:AK53 H:AQ4 D:A76 C:743"),
    ]),
  ).toBe(8);
});
