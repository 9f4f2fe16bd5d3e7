import fc from "fast-check";
import { openingHandArbitrary, PROPERTY_OPTIONS } from "../test/arbitraries";
import { countHighCardPoints } from "./evaluation";
import { parseHand } from "./hands";
import { findChartCell, OPENING_CHART } from "./openingChart";
import { getOpeningBid } from "./openingRules";

test("the columns divide at 12, 15 and 18 points", () => {
  const ranges = OPENING_CHART.columns.map(
    ({ minPoints, maxPoints }) => `${minPoints}-${maxPoints}`,
  );
  expect(ranges).toEqual(["0-11", "12-14", "15-17", "18-21"]);
});

test("each row gives its shape's opening in each point range", () => {
  expect(OPENING_CHART.rows).toEqual([
    { label: "1NT shape", cells: ["Pass", "Minor", "1NT", "Minor"] },
    { label: "5+ major", cells: ["Pass", "Major", "Major", "Major"] },
    { label: "Other", cells: ["Pass", "Minor", "Minor", "Minor"] },
  ]);
});

describe("the outlined cell", () => {
  test("agrees with the grader on any hand", () => {
    const categories = {
      Pass: "Pass",
      "1C": "Minor",
      "1D": "Minor",
      "1H": "Major",
      "1S": "Major",
      "1NT": "1NT",
    };
    fc.assert(
      fc.property(openingHandArbitrary, (hand) => {
        const { rowIndex, columnIndex } = findChartCell(hand);
        expect(OPENING_CHART.rows[rowIndex]?.cells[columnIndex]).toBe(
          categories[getOpeningBid(hand).call],
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("is in the column that contains the hand's points", () => {
    fc.assert(
      fc.property(openingHandArbitrary, (hand) => {
        const column = OPENING_CHART.columns[findChartCell(hand).columnIndex];
        expect(column?.minPoints).toBeLessThanOrEqual(countHighCardPoints(hand));
        expect(column?.maxPoints).toBeGreaterThanOrEqual(countHighCardPoints(hand));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ["S:K74 H:J62 D:Q8532 C:95", "1NT shape"],
    ["S:K74 H:Q8532 D:J62 C:95", "5+ major"],
    ["S:K742 H:J632 D:Q853 C:9", "Other"],
  ])("for %s is in the row %p", (hand, label) => {
    expect(OPENING_CHART.rows[findChartCell(parseHand(hand)).rowIndex]?.label).toBe(label);
  });
});
