import { parseCards } from "../test/notation";
import { applyRuleOf7, applyRuleOf11, countEstablishedTricks } from "./countingRules";
import { parseHolding } from "./hands";

function countClubTricks(first: string, second: string, opposingLength?: number): number {
  return countEstablishedTricks(
    [parseHolding("C", first), parseHolding("C", second)],
    "C",
    opposingLength,
  );
}

test.each([
  [5, 2],
  [7, 0],
  [8, 0],
])("the Rule of 7 with %i cards holds up %i times", (combinedLength, holdUpCount) => {
  expect(applyRuleOf7(combinedLength)).toBe(holdUpCount);
});

test("the Rule of 11 subtracts only the higher cards of the led suit", () => {
  expect(applyRuleOf11("S5", parseCards("SK S9 S7 S4 S2 HA"))).toBe(3);
});

test.each([
  ["KQJ", "432", 2],
  ["QJT9", "432", 2],
  ["AQJ", "432", 2],
  ["765", "432", 0],
])("%s opposite %s promotes %i tricks on any break", (first, second, trickCount) => {
  expect(countClubTricks(first, second)).toBe(trickCount);
});

test.each([
  [3, 4],
  [4, 3],
  [5, 2],
])("AK654 opposite 732 against %i cards takes %i tricks", (opposingLength, trickCount) => {
  expect(countClubTricks("AK654", "732", opposingLength)).toBe(trickCount);
});
