import { getLegalCards } from "@tenace/bridge-engine";
import { parseCards } from "@tenace/bridge-engine/test/notation";
import { getDiagramPosition } from "@tenace/content";
import { createDiagram, createEnding, createPlayItem } from "@tenace/content/test/builders";
import { PLAY_ITEMS } from "@tenace/content/test/catalogItems";
import { buildReplay, getQuestionFrame, listEarlierTrickFrames, type Replay } from "./replay";

/** Returns the cards that the replay plays from the answer onward. */
function formatLine({ frames, answerIndex }: Replay): string {
  return frames
    .slice(answerIndex)
    .map(({ trick }) => trick.cards.at(-1))
    .join(" ");
}

describe("getQuestionFrame", () => {
  test("shows the trick so far", () => {
    expect(getQuestionFrame(createDiagram())).toMatchObject({
      trick: { leader: "S", cards: ["C3", "C2"] },
      trickNumber: 2,
      seatToPlay: "N",
    });
  });

  test("clears a completed trick when the learner is on lead", () => {
    expect(
      getQuestionFrame(createDiagram({ playedCards: parseCards("SQ S2 S6 SA") })),
    ).toMatchObject({ trick: { cards: [] }, trickNumber: 2, seatToPlay: "S" });
  });

  test("starts a three-card ending at trick 11", () => {
    expect(getQuestionFrame(createEnding()).trickNumber).toBe(11);
  });
});

describe("listEarlierTrickFrames", () => {
  test("shows each completed trick", () => {
    expect(listEarlierTrickFrames(createDiagram())).toMatchObject([
      {
        trick: { leader: "W", cards: parseCards("SQ S2 S6 SA") },
        trickNumber: 1,
        seatToPlay: null,
      },
    ]);
  });

  test("is empty during the first trick", () => {
    expect(listEarlierTrickFrames(createDiagram({ playedCards: ["SQ"] }))).toEqual([]);
  });
});

describe("buildReplay", () => {
  test("starts before the opening lead", () => {
    expect(buildReplay(createPlayItem(), "CQ").frames[0]).toMatchObject({
      trick: { cards: [] },
      trickNumber: 1,
      seatToPlay: "W",
    });
  });

  test("plays the right line after a wrong card", () => {
    expect(formatLine(buildReplay(createPlayItem(), "CA"))).toBe("CQ C5 CA C8 C4 C6");
  });

  test.each([
    ["CQ", true],
    ["CA", false],
  ] as const)("after %s, followsChosenCard is %p", (card, expected) => {
    expect(buildReplay(createPlayItem(), card).followsChosenCard).toBe(expected);
  });

  describe("in an ending where the queen and jack are equals", () => {
    const item = createPlayItem({
      diagram: createEnding({ playedCards: ["C3", "C2"] }),
      alternativeAnswers: ["CJ"],
      solutionCards: parseCards("CQ C8 CA C9 C4 C6 CJ HJ S5 CK"),
    });

    test("exchanges the chosen jack with the queen throughout the line", () => {
      expect(formatLine(buildReplay(item, "CJ"))).toBe("CJ C8 CA C9 C4 C6 CQ HJ S5 CK");
    });

    test("ends on trick 13 with every trick counted", () => {
      expect(buildReplay(item, "CQ").frames.at(-1)).toMatchObject({
        trickNumber: 13,
        tally: { declarerTrickCount: 9, defenderTrickCount: 4 },
        seatToPlay: null,
      });
    });
  });

  test("keeps the key's line when the exchange would change a trick's winner", () => {
    const item = createPlayItem({
      alternativeAnswers: ["CA"],
      solutionCards: parseCards("CQ C5 CA C8 C4 CK"),
    });
    expect(formatLine(buildReplay(item, "CA"))).toBe("CQ C5 CA C8 C4 CK");
  });
});

describe.each(PLAY_ITEMS)("the replay of $id", (item) => {
  test("runs to the same end for every accepted card", () => {
    const frameCount = 1 + item.diagram.playedCards.length + item.solutionCards.length;
    const expectedTally = buildReplay(item, item.answer).frames.at(-1)?.tally;
    for (const card of [item.answer, ...item.alternativeAnswers]) {
      const { frames } = buildReplay(item, card);
      expect(frames).toHaveLength(frameCount);
      expect(frames.at(-1)?.tally).toEqual(expectedTally);
    }
  });

  test("shows whichever legal card the learner chose", () => {
    const legalCards = getLegalCards(getDiagramPosition(item.diagram));
    expect(
      legalCards.map((card) => buildReplay(item, card).chosenFrame.trick.cards.at(-1)),
    ).toEqual(legalCards);
  });
});
