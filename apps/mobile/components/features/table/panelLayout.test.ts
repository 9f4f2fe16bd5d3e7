import { parseHand } from "@tenace/bridge-engine";
import { calculatePanelLayout } from "./panelLayout";

const BALANCED_HAND = parseHand("S:KJ4 H:J972 D:K83 C:QJ5");
const SIX_SPADES = parseHand("S:KQ9876 H:A3 D:A6 C:K42");
const EIGHT_HEARTS = parseHand("S:A4 H:KQJT8652 D:73 C:9");

test("short suits use the largest type", () => {
  expect(calculatePanelLayout([BALANCED_HAND], 114, 17).fontSize).toBe(17);
});

test("a long suit in either hand reduces the type", () => {
  expect(calculatePanelLayout([BALANCED_HAND, SIX_SPADES], 114, 17).fontSize).toBeLessThan(17);
});

test("a suit that cannot fit keeps the smallest readable type and the full width", () => {
  expect(calculatePanelLayout([EIGHT_HEARTS], 100, 17)).toEqual({ fontSize: 13, width: 100 });
});
