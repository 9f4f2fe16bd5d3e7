import { parseLengths } from "../test/notation";
import { getTargetCategory, listFitSuits } from "./partnership";

test("a fit takes eight cards", () => {
  expect(listFitSuits(parseLengths("3=5=2=3"), parseLengths("5=2=3=3"))).toEqual(["S"]);
});

test("a suit missing from partnerLengths adds no cards", () => {
  expect(listFitSuits(parseLengths("7=4=1=1"), { H: 4 })).toEqual(["H"]);
});

test.each([
  [24, "Part-score"],
  [25, "Game"],
  [32, "Game"],
  [33, "Small slam"],
  [36, "Small slam"],
  [37, "Grand slam"],
])("%i combined points aim for %s", (combinedPoints, category) => {
  expect(getTargetCategory(combinedPoints)).toBe(category);
});
