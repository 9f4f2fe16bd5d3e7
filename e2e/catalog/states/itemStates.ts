import { getPartner, getSeatToPlay, isSameSide, type Seat } from "@tenace/bridge-engine";
import {
  findItemQuiz,
  getDiagramPosition,
  type Item,
  isOpeningLead,
  type PlayItem,
  type RoomId,
} from "@tenace/content";
import { listAnswers, listIllegalCards } from "@tenace/content/test/answers";
import { CATALOG_ITEMS, getElement, PLAY_ITEMS } from "@tenace/content/test/catalogItems";
import { createHandItem, gradeAnswer } from "@tenace/learning-engine";
import { COMPLETE_TRICK_PATTERN, findMaximum, getItemUrl } from "../../support/sampleContent";
import { ILLUSTRATION_SIZES } from "../illustrationSizes";
import { answerCorrectly, answerIncorrectly, type ScreenState } from "../screenState";

/** Returns the room's first full deal, past its opening lead, whose seat to play satisfies `isMatch`. */
function findDealInPlay(
  roomId: RoomId,
  isMatch: (seatToPlay: Seat, declarer: Seat) => boolean,
): PlayItem {
  const items = PLAY_ITEMS.filter(({ id }) => findItemQuiz(id)?.roomId === roomId)
    .filter(({ diagram }) => !diagram.leader && !isOpeningLead(diagram))
    .filter(({ diagram }) => isMatch(getSeatToPlay(getDiagramPosition(diagram)), diagram.declarer));
  return getElement(items, 0);
}

const CHOICE_ITEMS = CATALOG_ITEMS.filter((item) => item.kind === "mc");
const TEXT_ONLY_ITEMS = CHOICE_ITEMS.filter((item) =>
  Object.values(ILLUSTRATION_SIZES).every((getSize) => getSize(item) === 0),
);
const FOUR_HAND_ITEMS = PLAY_ITEMS.filter(({ diagram }) => diagram.visibleSeats.length === 4);

const CHOICE_ITEM = getElement(TEXT_ONLY_ITEMS, 0);
const BID_ITEM = createHandItem("S:KJ4 H:AQ72 D:K83 C:QJ5");
const PLAY_ITEM = findDealInPlay("declarer", (seat, declarer) => seat === declarer);
const FOLLOW_SUIT_ITEM = findMaximum(PLAY_ITEMS, (item) => listIllegalCards(item).length);
const LATE_TRICK_ITEM = findMaximum(PLAY_ITEMS, ({ diagram }) => diagram.playedCards.length);
const LONGEST_EXPLANATION = findMaximum(
  CATALOG_ITEMS.flatMap((item) => listAnswers(item).map((answer) => ({ item, answer }))),
  ({ item, answer }) => gradeAnswer(item, answer).explanation.length,
);

/** Each is captured before and after a wrong answer. */
const SAMPLE_ITEMS: Readonly<Record<string, Item>> = {
  "choice-text-only": CHOICE_ITEM,
  "choice-longest-prompt": findMaximum(CHOICE_ITEMS, ({ prompt }) => prompt.length),
  "choice-longest-options": findMaximum(CHOICE_ITEMS, ({ options }) => options.join("").length),
  ...Object.fromEntries(
    Object.entries(ILLUSTRATION_SIZES).map(([kind, getSize]) => [
      `choice-largest-${kind}`,
      findMaximum(CHOICE_ITEMS, getSize),
    ]),
  ),
  "bid-balanced": BID_ITEM,
  "bid-eight-card-suit": createHandItem("S:A4 H:KQJT8652 D:73 C:9"),
  "bid-void": createHandItem("S:AQT73 H:- D:KJT84 C:A52"),
  "bid-after-passes": findMaximum(
    CATALOG_ITEMS.filter((item) => item.kind === "bid"),
    ILLUSTRATION_SIZES.auction,
  ),
  "play-declarer": PLAY_ITEM,
  "play-dummy": findDealInPlay("declarer", (seat, declarer) => seat === getPartner(declarer)),
  "play-defender": findDealInPlay("defense", (seat, declarer) => !isSameSide(seat, declarer)),
  "play-opening-lead": getElement(
    PLAY_ITEMS.filter(({ diagram }) => isOpeningLead(diagram)),
    0,
  ),
  "play-four-hands": findMaximum(FOUR_HAND_ITEMS, ILLUSTRATION_SIZES.diagram),
  "play-longest-prompt": findMaximum(PLAY_ITEMS, ({ prompt }) => prompt.length),
  "play-longest-auction": findMaximum(PLAY_ITEMS, ILLUSTRATION_SIZES.auction),
  "play-most-answers": findMaximum(PLAY_ITEMS, (item) => item.alternativeAnswers.length),
  "play-late-trick": LATE_TRICK_ITEM,
};

function createItemStates(name: string, item: Item): ScreenState[] {
  const url = getItemUrl(item);
  return [
    { name: `${name}-question`, url, expectedText: item.prompt },
    { name: `${name}-incorrect`, url, steps: [answerIncorrectly(item)], expectedText: "Incorrect" },
  ];
}

function createCorrectAnswerStates(name: string, item: Item): ScreenState[] {
  const url = getItemUrl(item);
  return [
    { name: `${name}-correct`, url, steps: [answerCorrectly(item)], expectedText: "Correct" },
    {
      name: `${name}-sheet-collapsed`,
      url,
      steps: [answerCorrectly(item), "View table"],
      expectedText: "Explanation",
    },
  ];
}

const FOUR_COLOR_STATES = [
  ...createItemStates("bid-four-color", BID_ITEM),
  ...createItemStates("play-four-color", FOLLOW_SUIT_ITEM),
].map((state) => ({ ...state, settings: { hasFourColorSuits: true } }));

export const ITEM_STATES: readonly ScreenState[] = [
  ...Object.entries(SAMPLE_ITEMS).flatMap(([name, item]) => createItemStates(name, item)),
  ...createCorrectAnswerStates("choice", findMaximum(CHOICE_ITEMS, ILLUSTRATION_SIZES.trick)),
  ...createCorrectAnswerStates("bid", BID_ITEM),
  ...createCorrectAnswerStates("play", PLAY_ITEM),
  ...FOUR_COLOR_STATES,
  {
    name: "feedback-longest-explanation",
    url: getItemUrl(LONGEST_EXPLANATION.item),
    steps: [(app) => app.tapAnswer(LONGEST_EXPLANATION.item, LONGEST_EXPLANATION.answer)],
    expectedText: /^(Correct|Incorrect)$/,
  },
  {
    name: "play-illegal-card",
    url: getItemUrl(FOLLOW_SUIT_ITEM),
    steps: [
      (app) => app.tapAnswer(FOLLOW_SUIT_ITEM, getElement(listIllegalCards(FOLLOW_SUIT_ITEM), 0)),
    ],
    expectedText: /so you must play one/,
  },
  {
    name: "play-earlier-trick",
    url: getItemUrl(LATE_TRICK_ITEM),
    steps: ["Previous trick"],
    expectedText: COMPLETE_TRICK_PATTERN,
  },
  {
    name: "play-replay",
    url: getItemUrl(PLAY_ITEM),
    steps: [answerIncorrectly(PLAY_ITEM), "View table", "Solution"],
    expectedText: "Pause",
  },
];
