import {
  createBidItem,
  createChoiceItem,
  createDiagram,
  createPlayItem,
} from "../../test/builders";
import type { Item } from "../schema";
import { checkPredictability, checkRepetition, type PackFile } from "./checkVariety";

describe("checkPredictability", () => {
  const options = ["Ruff", "Win", "Discard a club", "Cover"];

  test("accepts keys spread evenly over the options", () => {
    const items = [...options, ...options, ...options].map((answer) =>
      createChoiceItem({ options, answer }),
    );
    expect(checkPredictability("sample.json", items)).toEqual([]);
  });

  test("accepts a pack without multiple-choice items", () => {
    expect(checkPredictability("sample.json", [createBidItem(), createPlayItem()])).toEqual([]);
  });

  test.each([
    ["first", "Ruff"],
    ["second", "Win"],
    ["third", "Discard a club"],
    ["last", "Cover"],
    ["longest", "Discard a club"],
    ["shortest", "Win"],
  ])("rejects keys that are always the %s option", (strategyName, answer) => {
    const items = Array.from({ length: 10 }, () => createChoiceItem({ options, answer }));
    expect(checkPredictability("sample.json", items)).toContain(
      `sample.json: options: The ${strategyName} option is right in 10 of 10 items`,
    );
  });
});

describe("checkRepetition", () => {
  function createPackFile(name: string, item: Item, explanation = `The ${name} reason.`): PackFile {
    const items = [{ ...item, id: `card-${name}-01`, explanation }];
    return {
      fileName: `${name}.json`,
      pack: { id: `card-${name}`, title: name, packVersion: 1, items },
    };
  }

  const trickItem = createChoiceItem({ trick: { leader: "W", trump: null, cards: ["D4", "DK"] } });

  test.each([
    ["hand", createBidItem(), createChoiceItem({ hand: "S:25JKA H:K4 D:Q73 C:962" })],
    ["diagram", createPlayItem(), createChoiceItem({ diagram: createDiagram() })],
    ["trick", trickItem, trickItem],
  ])("rejects a repeated %s and names both items", (field, firstItem, secondItem) => {
    const packFiles = [createPackFile("first", firstItem), createPackFile("second", secondItem)];
    expect(checkRepetition(packFiles)).toEqual([
      `second.json: card-second-01: ${field}: Repeats card-first-01`,
    ]);
  });

  test("rejects a repeated explanation", () => {
    const packFiles = ["first", "second"].map((name) =>
      createPackFile(name, createChoiceItem(), "Aces are high."),
    );
    expect(checkRepetition(packFiles)).toEqual([
      "second.json: card-second-01: explanation: Repeats card-first-01",
    ]);
  });

  test("accepts one deal at two moments of the play", () => {
    const earlierItem = createPlayItem({ diagram: createDiagram({ playedCards: ["SQ"] }) });
    expect(
      checkRepetition([
        createPackFile("first", earlierItem),
        createPackFile("second", createPlayItem()),
      ]),
    ).toEqual([]);
  });
});
