import { findPlayAnalysis } from "@tenace/content";
import { createAnalysis, createLeadItem, createPlayItem } from "@tenace/content/test/builders";
import { describeCardOutcome } from "./outcomes";

jest.mock("@tenace/content", () => ({
  ...jest.requireActual("@tenace/content"),
  findPlayAnalysis: jest.fn(),
}));

const findPlayAnalysisMock = jest.mocked(findPlayAnalysis);

test.each([
  [10, "10 tricks, made"],
  [9, "9 tricks, made"],
  [8, "8, down one"],
  [6, "6, down three"],
])("declarer in 3NT with %i tricks reads %p", (declarerTrickCount, text) => {
  findPlayAnalysisMock.mockReturnValue(createAnalysis({ CQ: declarerTrickCount }));
  expect(describeCardOutcome(createPlayItem(), "CQ")).toBe(text);
});

test.each([
  [8, "You take 5, they go down"],
  [9, "You take 4, they make it"],
  [12, "You take 1, they make it"],
])("a defender against 3NT who concedes %i tricks reads %p", (declarerTrickCount, text) => {
  findPlayAnalysisMock.mockReturnValue(createAnalysis({ SQ: declarerTrickCount }));
  expect(describeCardOutcome(createLeadItem({ gradingBasis: "tricks" }), "SQ")).toBe(text);
});

test.each(["convention", "odds"] as const)(
  "an item graded by %s has no outcome",
  (gradingBasis) => {
    findPlayAnalysisMock.mockReturnValue(createAnalysis({ CQ: 9 }));
    expect(describeCardOutcome(createPlayItem({ gradingBasis }), "CQ")).toBeUndefined();
  },
);

test("an item without solver results has no outcome", () => {
  findPlayAnalysisMock.mockReturnValue(undefined);
  expect(describeCardOutcome(createPlayItem(), "CQ")).toBeUndefined();
});
