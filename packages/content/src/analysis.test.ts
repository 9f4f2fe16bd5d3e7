import { getLegalCards } from "@tenace/bridge-engine";
import { createEnding, createPlayItem } from "../test/builders";
import { getElement, PLAY_ITEMS } from "../test/catalogItems";
import { findPlayAnalysis, getPositionKey } from "./analysis";
import { getDiagramPosition } from "./diagram";
import type { Diagram } from "./schema";

describe("getPositionKey", () => {
  const item = createPlayItem({ diagram: createEnding() });
  const { deal } = item.diagram;

  test.each<[string, Partial<Diagram>]>([
    ["contract", { contract: "4S" }],
    ["declarer", { declarer: "N" }],
    ["leader", { leader: "W" }],
    ["declarerTrickCount", { declarerTrickCount: 6 }],
    ["deal", { deal: { ...deal, E: deal.W, W: deal.E } }],
    ["playedCards", { playedCards: ["C3"] }],
  ])("changes with diagram.%s", (_, overrides) => {
    expect(getPositionKey({ ...item, diagram: createEnding(overrides) })).not.toBe(
      getPositionKey(item),
    );
  });

  test("does not change with the wording", () => {
    expect(getPositionKey({ ...item, prompt: "Your play?" })).toBe(getPositionKey(item));
  });
});

describe("findPlayAnalysis", () => {
  const item = getElement(PLAY_ITEMS, 0);

  test("has a trick count for each legal card", () => {
    const solvedCards = Object.keys(findPlayAnalysis(item)?.declarerTrickCounts ?? {});
    expect(new Set(solvedCards)).toEqual(new Set(getLegalCards(getDiagramPosition(item.diagram))));
  });

  test("returns undefined once solutionCards has been edited", () => {
    expect(findPlayAnalysis({ ...item, solutionCards: [] })).toBeUndefined();
  });

  test("returns undefined for an item that was never solved", () => {
    expect(findPlayAnalysis(createPlayItem())).toBeUndefined();
  });
});
