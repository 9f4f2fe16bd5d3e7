import {
  createAnalysis,
  createBidItem,
  createChoiceItem,
  createDiagram,
  createPlayItem,
} from "../../test/builders";
import type { CoachingCard } from "../schema";
import { checkPack } from "./checkPack";

const ITEMS = Array.from({ length: 10 }, (_, index) =>
  createChoiceItem({ id: `card-sample-1${index}` }),
);
const COACHING_CARD = { markdown: "# Tricks\n\nEach player adds one card." };

function checkSamplePack(overrides: object): string[] {
  const pack = { id: "card-sample", title: "Sample", packVersion: 1, items: ITEMS, ...overrides };
  return checkPack("sample.json", pack, () => createAnalysis({ CA: 8, CQ: 9 }));
}

function checkLastItem(item: object): string[] {
  return checkSamplePack({ items: [...ITEMS.slice(0, -1), item] });
}

test.each([createChoiceItem(), createBidItem(), createPlayItem()])(
  "accepts a valid $kind item",
  (item) => {
    expect(checkLastItem(item)).toEqual([]);
  },
);

describe("a failure names the file, the item and the field", () => {
  test.each([
    ["an id from another pack", "id", createChoiceItem({ id: "card-other-01" })],
    ["an id with one digit", "id", createChoiceItem({ id: "card-sample-1" })],
    ["a repeated id", "id", createChoiceItem({ id: "card-sample-10" })],
    ["markup in a prompt", "prompt", createChoiceItem({ prompt: "How **many**?" })],
    [
      "file notation in an option",
      "options",
      createChoiceItem({ options: ["SQ", "♠K"], answer: "SQ" }),
    ],
    ["a broken glossary link", "explanation", createBidItem({ explanation: "[A](glossary:none)" })],
    [
      "file notation in a reason",
      "wrongAnswerExplanations.CA",
      createPlayItem({ wrongAnswerExplanations: { CA: "Play CQ." } }),
    ],
    ["a wrong opening bid", "answer", createBidItem({ answer: "1NT" })],
    ["a key outside the options", "answer", createChoiceItem({ answer: "14" })],
    ["an illegal line of play", "solutionCards", createPlayItem({ solutionCards: ["CQ", "H5"] })],
    [
      "an illegal position",
      "diagram.playedCards",
      createPlayItem({ diagram: createDiagram({ playedCards: ["SA"] }) }),
    ],
    ["a hand of 12 cards", "hand", createBidItem({ hand: "S:AKJ52 H:K4 D:Q73 C:96" })],
    ["one option", "options", createChoiceItem({ options: ["13"] })],
    ["five options", "options", createChoiceItem({ options: ["9", "10", "11", "12", "13"] })],
    ["an empty explanation", "explanation", createBidItem({ explanation: "" })],
    ["an invalid card", "answer", { ...createPlayItem(), answer: "C10" }],
    [
      "an unknown assertion",
      "assertion.type",
      { ...createChoiceItem(), assertion: { type: "squeeze" } },
    ],
    [
      "an invalid contract",
      "diagram.contract",
      createPlayItem({ diagram: createDiagram({ contract: "8NT" }) }),
    ],
  ])("for %s", (_, field, item) => {
    expect(checkLastItem(item)).toEqual([
      expect.stringContaining(`sample.json: ${item.id}: ${field}: `),
    ]);
  });

  test("for a misspelled field", () => {
    expect(checkLastItem({ ...createBidItem(), auctoin: {} })).toEqual([
      expect.stringMatching(/^sample\.json: card-sample-01: .*"auctoin"/),
    ]);
  });
});

test.each<[string, Partial<CoachingCard>]>([
  ["markdown", { markdown: "No heading." }],
  ["captions", { captions: ["**16**"] }],
  ["cards", { cards: ["SA", "SA"] }],
])("a failure in a coaching card names its index and the field %s", (field, overrides) => {
  const coachingCards = [
    COACHING_CARD,
    COACHING_CARD,
    COACHING_CARD,
    { ...COACHING_CARD, ...overrides },
  ];
  expect(checkSamplePack({ coachingCards })).toEqual([
    expect.stringContaining(`sample.json: coachingCards.3: ${field}: `),
  ]);
});

test.each([
  ["nine items", "items", ITEMS.slice(1)],
  ["three coaching cards", "coachingCards", Array(3).fill(COACHING_CARD)],
  ["eight coaching cards", "coachingCards", Array(8).fill(COACHING_CARD)],
  ["no version", "packVersion", undefined],
  ["a title of 41 characters", "title", "a".repeat(41)],
  ["an id without a room", "id", "sample"],
])("rejects a pack with %s", (_, field, value) => {
  expect(checkSamplePack({ [field]: value })).toEqual([
    expect.stringContaining(`sample.json: ${field}: `),
  ]);
});

test("rejects a file that holds no object", () => {
  expect(checkPack("sample.json", null, () => undefined)).toEqual([
    expect.stringMatching(/^sample\.json: .*received null/),
  ]);
});
