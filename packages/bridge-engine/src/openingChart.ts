import { getHandMetrics, hasFiveCardMajor, isNotrumpShape, type SuitLengths } from "./evaluation";
import type { Hand } from "./hands";
import { applyOpeningRules, MAX_OPENING_POINTS, type OpeningCall } from "./openingRules";

export type OpeningCategory = "Pass" | "Minor" | "Major" | "1NT";

const OPENING_CATEGORIES: Record<OpeningCall, OpeningCategory> = {
  Pass: "Pass",
  "1C": "Minor",
  "1D": "Minor",
  "1H": "Major",
  "1S": "Major",
  "1NT": "1NT",
};

interface PointRange {
  readonly minPoints: number;
  readonly maxPoints: number;
}

export interface OpeningChart {
  readonly columns: readonly PointRange[];
  readonly rows: readonly { readonly label: string; readonly cells: readonly OpeningCategory[] }[];
}

export interface ChartCell {
  readonly rowIndex: number;
  readonly columnIndex: number;
}

interface ShapeClass {
  readonly label: string;
  readonly sampleLengths: SuitLengths;
  readonly includesShape: (lengths: SuitLengths) => boolean;
}

/** A hand belongs to the first class that includes its shape. */
const SHAPE_CLASSES: readonly ShapeClass[] = [
  { label: "1NT shape", sampleLengths: { S: 4, H: 3, D: 3, C: 3 }, includesShape: isNotrumpShape },
  { label: "5+ major", sampleLengths: { S: 5, H: 3, D: 3, C: 2 }, includesShape: hasFiveCardMajor },
  { label: "Other", sampleLengths: { S: 4, H: 4, D: 4, C: 1 }, includesShape: () => true },
];

function getCategory({ sampleLengths }: ShapeClass, points: number): OpeningCategory {
  return OPENING_CATEGORIES[applyOpeningRules({ points, lengths: sampleLengths }).call];
}

/** Runs the opening rules on each shape class. A column starts wherever any result changes. */
function buildOpeningChart(): OpeningChart {
  const columnStarts = Array.from({ length: MAX_OPENING_POINTS + 1 }, (_, points) => points).filter(
    (points) =>
      points === 0 ||
      SHAPE_CLASSES.some((shape) => getCategory(shape, points) !== getCategory(shape, points - 1)),
  );
  return {
    columns: columnStarts.map((minPoints, index) => ({
      minPoints,
      maxPoints: (columnStarts[index + 1] ?? MAX_OPENING_POINTS + 1) - 1,
    })),
    rows: SHAPE_CLASSES.map((shape) => ({
      label: shape.label,
      cells: columnStarts.map((points) => getCategory(shape, points)),
    })),
  };
}

export const OPENING_CHART: OpeningChart = buildOpeningChart();

export function findChartCell(hand: Hand): ChartCell {
  const { points, lengths } = getHandMetrics(hand);
  return {
    rowIndex: SHAPE_CLASSES.findIndex((shape) => shape.includesShape(lengths)),
    columnIndex: OPENING_CHART.columns.findIndex((column) => points <= column.maxPoints),
  };
}
