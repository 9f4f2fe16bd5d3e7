import { joinFinalWords, joinNumberGroups } from "./lineBreaks";

function markJoins(text: string): string {
  return text.replace(/[\u00a0\u2060]/g, "~");
}

test.each([
  ["a 4-3-3-3 shape", "a 4-~3-~3-~3 shape"],
  ["15–17 points", "15–~17 points"],
  ["a 7-day trial", "a 7-day trial"],
])("joinNumberGroups turns %p into %p", (text, expected) => {
  expect(markJoins(joinNumberGroups(text))).toBe(expected);
});

test("joinFinalWords leaves a single sentence able to wrap", () => {
  expect(markJoins(joinFinalWords("What is your opening bid?", 40))).toBe(
    "What is your opening~bid?",
  );
});

test.each([
  [20, "Hearts are trump. Who~wins~this~trick?"],
  [19, "Hearts are trump. Who wins this~trick?"],
  [10, "Hearts are trump. Who wins this trick?"],
])("joinFinalWords with lineLength %d returns %p", (lineLength, expected) => {
  const text = "Hearts are trump. Who wins this trick?";

  expect(markJoins(joinFinalWords(text, lineLength))).toBe(expected);
});
