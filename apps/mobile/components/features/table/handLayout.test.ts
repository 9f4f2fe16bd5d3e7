import { parseHand, parsePartialHand } from "@tenace/bridge-engine";
import { renderHook } from "@testing-library/react-native";
import { setWindowMetrics } from "@/test/device";
import { calculateHandLayout, type HandLayout, MIN_SUIT_GAP } from "./handLayout";
import { useTableMetrics } from "./tableMetrics";

const SMALL_PHONE = { width: 320, height: 568 };

function getSmallPhoneMetrics(): ReturnType<typeof useTableMetrics> {
  return renderHook(useTableMetrics).result.current;
}

/** Lays out a hand at the size of tappable cards. */
function layOutOnSmallPhone(hand: string): HandLayout {
  const { tableWidth, cardSizes } = getSmallPhoneMetrics();
  return calculateHandLayout(parsePartialHand(hand), tableWidth, cardSizes.medium.width);
}

beforeEach(() => setWindowMetrics(SMALL_PHONE));

test.each([
  { suitCount: 1, hand: "S:AKQJ952 H:K4 D:Q7 C:96" },
  { suitCount: 2, hand: "S:AKJ5 H:K42 D:Q73 C:962" },
  { suitCount: 3, hand: "S:AKJ952 H:K4 D:Q73 C:96" },
])("seven cards of $suitCount suits are 44 points wide on a 320-point screen", ({ hand }) => {
  const { rows, slotWidth } = layOutOnSmallPhone(hand);

  expect(rows.map((row) => row.length)).toContain(7);
  expect(slotWidth).toBeGreaterThanOrEqual(44);
});

test("a tappable card is at least 44 points tall on a short screen", () => {
  expect(getSmallPhoneMetrics().cardSizes.medium.height).toBeGreaterThanOrEqual(44);
});

test("a longer row narrows its cards to fit the screen", () => {
  const { slotWidth } = layOutOnSmallPhone("S:AKJ5 H:KQ42 D:QJ73 C:9");

  expect(8 * slotWidth + MIN_SUIT_GAP).toBeLessThanOrEqual(SMALL_PHONE.width);
});

test.each([
  { hand: "S:AKJ52 H:K4 D:Q73 C:962", rowLengths: [7, 6] },
  { hand: "S:AKJ5 H:KQ42 D:QJ73 C:9", rowLengths: [8, 5] },
  { hand: "S:A2 H:KQJ98642 D:- C:962", rowLengths: [10, 3] },
])("$hand breaks between suits into rows of $rowLengths", ({ hand, rowLengths }) => {
  const { rows } = layOutOnSmallPhone(hand);

  expect(rows.map((row) => row.length)).toEqual(rowLengths);
  expect(rows.flat()).toEqual(parseHand(hand));
});

test("a suit too long for one row breaks in the middle", () => {
  const { rows } = layOutOnSmallPhone("S:AKQJT9876543 H:2 D:- C:-");

  expect(rows.map((row) => row.length)).toEqual([7, 6]);
});

test("a short ending takes one row", () => {
  expect(layOutOnSmallPhone("S:AQ H:4 D:7 C:96").rows).toHaveLength(1);
});
