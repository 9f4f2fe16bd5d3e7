import {
  createAnalysis,
  createDiagram,
  createEnding,
  createLeadItem,
  createPlayItem,
} from "../../test/builders";
import { matchProblem } from "../../test/problems";
import type { PlayItem } from "../schema";
import { checkPlayItem } from "./checkPlayItem";

type RejectionRow = [title: string, overrides: Partial<PlayItem>, field: string, text: string];

describe("an item graded by tricks", () => {
  const getAnalysis = () => createAnalysis({ CA: 8, CQ: 9 });

  test("accepts the only card that takes the most tricks", () => {
    expect(checkPlayItem(createPlayItem(), getAnalysis)).toEqual([]);
  });

  test.each<RejectionRow>([
    ["an accepted card that revokes", { alternativeAnswers: ["H2"] }, "answer", "H2 is illegal"],
    ["an illegal line", { solutionCards: ["CQ", "H5"] }, "solutionCards", "H5"],
    ["a line without the key first", { solutionCards: ["CA"] }, "solutionCards", "CQ first"],
    ["no wrong card", { alternativeAnswers: ["CA"] }, "alternativeAnswers", "Every legal card"],
    ["a missing reason", { wrongAnswerExplanations: {} }, "wrongAnswerExplanations", "CA"],
    [
      "an unused reason",
      { wrongAnswerExplanations: { C: "No.", H: "No." } },
      "wrongAnswerExplanations",
      '"H"',
    ],
    [
      "a concealed dummy",
      { diagram: createDiagram({ visibleSeats: ["S"] }) },
      "diagram.visibleSeats",
      "N and S",
    ],
    [
      "a concealed declarer",
      { diagram: createDiagram({ visibleSeats: ["N", "E"] }) },
      "diagram.visibleSeats",
      "N and S",
    ],
  ])("rejects %s", (_, overrides, field, text) => {
    expect(checkPlayItem(createPlayItem(overrides), getAnalysis)).toContainEqual(
      matchProblem(field, text),
    );
  });

  test.each([
    ["a key that takes fewer tricks", createAnalysis({ CA: 10, CQ: 9 }), "answer", "are [CA]"],
    ["an equal card marked wrong", createAnalysis({ CA: 9, CQ: 9 }), "answer", "are [CA CQ]"],
    ["a line that loses a trick", createAnalysis({ CA: 8, CQ: 9 }, 8), "solutionCards", "to 8"],
    [
      "a line with a defensive error",
      createAnalysis({ CA: 8, CQ: 9 }, 10),
      "solutionCards",
      "to 10",
    ],
    ["missing solver results", undefined, "diagram", "content:analyze"],
  ])("rejects %s", (_, analysis, field, text) => {
    expect(checkPlayItem(createPlayItem(), () => analysis)).toEqual([matchProblem(field, text)]);
  });
});

describe("an opening lead graded by convention", () => {
  const getAnalysis = () => createAnalysis({ SQ: 9, SJ: 9, CK: 10 });

  test("accepts the standard card although another card ties", () => {
    expect(checkPlayItem(createLeadItem(), getAnalysis)).toEqual([]);
  });

  test("rejects a standard card that gives declarer a trick", () => {
    expect(checkPlayItem(createLeadItem(), () => createAnalysis({ SQ: 9, DJ: 8 }))).toEqual([
      matchProblem("answer", "are [DJ]"),
    ]);
  });

  test.each<RejectionRow>([
    ["a nonstandard card", { answer: "SJ", solutionCards: ["SJ"] }, "answer", "lead is SQ"],
    ["a missing auction", { auction: undefined }, "auction", "shows the auction"],
    [
      "a visible dummy",
      { diagram: createDiagram({ visibleSeats: ["W", "N"], playedCards: [] }) },
      "diagram.visibleSeats",
      "only W",
    ],
  ])("rejects %s", (_, overrides, field, text) => {
    expect(checkPlayItem(createLeadItem(overrides), getAnalysis)).toEqual([
      matchProblem(field, text),
    ]);
  });
});

describe("an item graded by odds", () => {
  const getAnalysis = () => createAnalysis({ CA: 8, CQ: 9, CJ: 9 });
  const item = createPlayItem({
    gradingBasis: "odds",
    diagram: createEnding({ playedCards: ["C3", "C2"] }),
    solutionCards: ["CQ"],
  });

  test("accepts the key with its rank equivalent", () => {
    expect(checkPlayItem({ ...item, alternativeAnswers: ["CJ"] }, getAnalysis)).toEqual([]);
  });

  test("rejects the key without its rank equivalent", () => {
    expect(checkPlayItem(item, getAnalysis)).toContainEqual(
      matchProblem("alternativeAnswers", "CJ is equivalent"),
    );
  });
});
