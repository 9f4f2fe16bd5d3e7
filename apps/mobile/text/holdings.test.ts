import { parseHand } from "@tenace/bridge-engine";
import { formatHoldings } from "./holdings";
import { toSpokenText } from "./spokenText";

const HAND = parseHand("S:AQT73 H:- D:KJT84 C:A52");

test("ranks are separated by no-break spaces, and suits by ordinary ones", () => {
  expect(formatHoldings(HAND).replaceAll("\u00a0", "~")).toBe(
    "♠A~Q~10~7~3  ♥—  ♦K~J~10~8~4  ♣A~5~2",
  );
});

test("a screen reader hears every rank with its suit", () => {
  expect(toSpokenText(formatHoldings(HAND))).toMatch(/^ace, queen, 10, 7, 3 of spades +no hearts/);
});
