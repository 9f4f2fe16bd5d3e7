import { toSpokenText } from "./spokenText";

test.each([
  ["♠Q", "queen of spades"],
  ["♥10", "10 of hearts"],
  ["♣2", "2 of clubs"],
])("reads the card %s as %s", (text, spokenText) => {
  expect(toSpokenText(text)).toBe(spokenText);
});

test.each([
  ["1♠", "1 spade"],
  ["4♥", "4 hearts"],
  ["1NT", "1 notrump"],
  ["1♣–1♦–2NT", "1 club–1 diamond–2 notrump"],
])("reads the bid %s as %s", (text, spokenText) => {
  expect(toSpokenText(text)).toBe(spokenText);
});

test.each([
  ["♦AQ1052", "ace, queen, 10, 5, 2 of diamonds"],
  ["♥—", "no hearts"],
  ["Trump ♣", "Trump clubs"],
])("reads the holding or suit %s as %s", (text, spokenText) => {
  expect(toSpokenText(text)).toBe(spokenText);
});

test("does not read a low card before the next suit as a bid", () => {
  expect(toSpokenText("♠4 ♥K")).toBe("4 of spades king of hearts");
});

test("rewrites every notation in a sentence", () => {
  expect(toSpokenText("With 13 HCP, lead the ♠K against 3NT.")).toBe(
    "With 13 high-card points, lead the king of spades against 3 notrump.",
  );
});

test("leaves text without notation unchanged", () => {
  expect(toSpokenText("A trick has 4 cards.")).toBe("A trick has 4 cards.");
});
