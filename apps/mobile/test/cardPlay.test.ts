import { type Card, describeCard, formatCard, isSameSide } from "@tenace/bridge-engine";
import { getLearnerSeat, isOpeningLead, type PlayItem } from "@tenace/content";
import { listIllegalCards } from "@tenace/content/test/answers";
import { getElement, PLAY_ITEMS } from "@tenace/content/test/catalogItems";
import { chooseAnswer } from "@tenace/dev/sampleProgress";
import { screen } from "@testing-library/react-native";
import { REPLAY_TRICK_MS } from "@/components/features/drill/useReplay";
import { advanceTime } from "./device";
import {
  FOLLOW_SUIT_ITEM,
  getMatch,
  ILLEGAL_CARD_LABEL,
  isDummyToPlay,
  renderDueItem,
} from "./fixtures";
import { readStoredProgress } from "./renderApp";
import { getAnswerLabel, getControl, tapControl, tapCorrectAnswer, tapWrongAnswer } from "./taps";

const FACE_UP_HAND_LABEL = /^(North|East|South|West)( · \w+)?: .*spades/;

/** A question at trick 2, whose solution continues past the learner's card. */
const SECOND_TRICK_ITEM = getMatch(
  PLAY_ITEMS,
  ({ diagram, solutionCards }) =>
    diagram.leader === undefined &&
    Math.floor(diagram.playedCards.length / 4) === 1 &&
    solutionCards.length >= 4,
);
const OPENING_LEAD = getElement(SECOND_TRICK_ITEM.diagram.playedCards, 0);

function isDeclaring({ diagram }: PlayItem): boolean {
  return isSameSide(getLearnerSeat(diagram), diagram.declarer);
}

function expectLatestTrickCard(card: Card): void {
  expect(screen.getByLabelText(/^This trick/)).toHaveAccessibleName(
    new RegExp(`the ${describeCard(card)}$`),
  );
}

async function advanceReplay(cardCount: number): Promise<void> {
  for (let index = 0; index < cardCount; index++) await advanceTime(REPLAY_TRICK_MS);
}

describe("before the answer", () => {
  test("an opening lead shows the auction and three hands face down", async () => {
    await renderDueItem(getMatch(PLAY_ITEMS, ({ diagram }) => isOpeningLead(diagram)));

    expect(screen.getByLabelText(/^Auction\./)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/cards face down$/)).toHaveLength(3);
  });

  test("an illegal card names the suit to follow, until a legal card is played", async () => {
    const reason = "You have a club, so you must play one.";
    await renderDueItem(FOLLOW_SUIT_ITEM);

    await tapControl(ILLEGAL_CARD_LABEL);
    expect(screen.getByText(reason)).toBeOnTheScreen();

    await tapCorrectAnswer(FOLLOW_SUIT_ITEM);
    expect(screen.getByText("Correct")).toBeOnTheScreen();
    expect(screen.queryByText(reason)).not.toBeOnTheScreen();
  });

  test("an illegal card from dummy names dummy as the holder of the suit", async () => {
    const item = getMatch(
      PLAY_ITEMS.filter(isDummyToPlay),
      (candidate) => listIllegalCards(candidate).length > 0,
    );
    await renderDueItem(item);

    await tapControl(describeCard(getElement(listIllegalCards(item), 0)));

    expect(screen.getByText(/^Dummy has a \w+, so you must play one/)).toBeOnTheScreen();
  });

  test("an earlier trick can be viewed, but not played to", async () => {
    await renderDueItem(SECOND_TRICK_ITEM);

    await tapControl("Previous trick");

    expect(
      screen.getByLabelText(new RegExp(`led the ${describeCard(OPENING_LEAD)}\\. \\w+ played`)),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole("button", { name: getAnswerLabel(SECOND_TRICK_ITEM, true) }),
    ).not.toBeOnTheScreen();
  });

  test("seeking back and forward records nothing and leaves the question answerable", async () => {
    await renderDueItem(SECOND_TRICK_ITEM);

    await tapControl("Trick 1");
    await tapControl("Next trick");
    expect((await readStoredProgress()).attempts).toEqual([]);

    await tapCorrectAnswer(SECOND_TRICK_ITEM);
    expect(screen.getByText("Correct")).toBeOnTheScreen();
  });
});

describe("after the answer", () => {
  test("all four hands are face up", async () => {
    await renderDueItem(SECOND_TRICK_ITEM);

    await tapCorrectAnswer(SECOND_TRICK_ITEM);

    expect(screen.getAllByLabelText(FACE_UP_HAND_LABEL)).toHaveLength(4);
  });

  test("the full table repeats the auction", async () => {
    const item = getMatch(PLAY_ITEMS, ({ diagram }) => isOpeningLead(diagram));
    await renderDueItem(item);
    await tapCorrectAnswer(item);

    await tapControl("View table");

    expect(screen.getByLabelText(/^Auction\./)).toBeOnTheScreen();
  });

  test("an equally good card is correct, and is the card shown", async () => {
    const item = getMatch(PLAY_ITEMS, ({ alternativeAnswers }) => alternativeAnswers.length > 0);
    const card = getElement(item.alternativeAnswers, 0);
    await renderDueItem(item);

    await tapControl(describeCard(card));

    expect(screen.getByText("Correct")).toBeOnTheScreen();
    expect(screen.getByText(`You played ${formatCard(card)}`)).toBeOnTheScreen();
    expectLatestTrickCard(card);
  });

  test.each([
    { side: "declarer", correctOutcome: /^\d+ tricks, made$/, wrongOutcome: /, down \w+$/ },
    { side: "a defender", correctOutcome: /, they go down$/, wrongOutcome: /, they make it$/ },
  ])(
    "the outcomes of both cards are worded for $side",
    async ({ side, correctOutcome, wrongOutcome }) => {
      const item = getMatch(
        PLAY_ITEMS,
        (candidate) =>
          candidate.gradingBasis === "tricks" && isDeclaring(candidate) === (side === "declarer"),
      );
      await renderDueItem(item);

      await tapWrongAnswer(item);

      expect(screen.getByText(correctOutcome)).toBeOnTheScreen();
      expect(screen.getByText(wrongOutcome)).toBeOnTheScreen();
    },
  );
});

describe("the replay after a wrong card", () => {
  const { answer, solutionCards } = SECOND_TRICK_ITEM;

  beforeEach(async () => {
    await renderDueItem(SECOND_TRICK_ITEM);
    await tapWrongAnswer(SECOND_TRICK_ITEM);
  });

  test("shows the chosen card until it is started", async () => {
    await advanceReplay(2);

    expectLatestTrickCard(chooseAnswer(SECOND_TRICK_ITEM, false) as Card);
  });

  test("plays from the right card to the end of the solution", async () => {
    await tapControl("Solution");
    expectLatestTrickCard(answer);

    await advanceReplay(solutionCards.length);
    expectLatestTrickCard(getElement(solutionCards, solutionCards.length - 1));
    expect(getControl("Next card")).toBeDisabled();
    expect(getControl("Solution")).toBeEnabled();
  });

  test("says when it has ended", async () => {
    await tapControl("View table");
    await tapControl("Solution");

    await advanceReplay(solutionCards.length);

    expect(screen.getByText(/to the end:|end of the replay/)).toBeOnTheScreen();
  });

  test("pauses and resumes", async () => {
    await tapControl("Solution");

    await tapControl("Pause");
    await advanceReplay(2);
    expectLatestTrickCard(answer);

    await tapControl("Play");
    expectLatestTrickCard(getElement(solutionCards, 1));
  });

  test("steps card by card in both directions", async () => {
    await tapControl("Next card");
    await tapControl("Next card");
    expectLatestTrickCard(getElement(solutionCards, 1));

    await tapControl("Previous card");
    expectLatestTrickCard(answer);
  });

  test("seeks to an earlier trick without recording an attempt", async () => {
    await tapControl("Trick 1");

    expectLatestTrickCard(getElement(SECOND_TRICK_ITEM.diagram.playedCards, 3));
    expect((await readStoredProgress()).attempts).toHaveLength(1);
  });
});
