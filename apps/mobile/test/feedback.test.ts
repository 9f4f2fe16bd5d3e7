import { findGlossaryEntry, listLinkedTermIds, removeInlineMarkup } from "@tenace/content";
import { CATALOG_ITEMS, getElement } from "@tenace/content/test/catalogItems";
import { chooseAnswer } from "@tenace/dev/sampleProgress";
import { createHandItem } from "@tenace/learning-engine";
import { screen, within } from "@testing-library/react-native";
import {
  FIRST_DECK,
  FIRST_DECK_PATH,
  FIRST_ITEM,
  FIRST_QUIZ_PATH,
  GLOSSARY_LINK_ITEM,
  renderDueItem,
  SECOND_ITEM,
} from "./fixtures";
import { readStoredProgress, renderApp } from "./renderApp";
import {
  answerItems,
  getControl,
  tapControl,
  tapCorrectAnswer,
  tapElement,
  tapToLastCoachingCard,
  tapWrongAnswer,
} from "./taps";

const SPADE_OPENING = createHandItem("S:AKJ52 H:K4 D:Q73 C:T62");

describe("feedback", () => {
  test("names the wrong option that was chosen, and gives its reason", async () => {
    const item = getElement(
      CATALOG_ITEMS.filter((candidate) => candidate.kind === "mc"),
      0,
    );
    const reason = String(item.wrongAnswerExplanations[chooseAnswer(item, false)]);
    await renderDueItem(item);

    await tapWrongAnswer(item);

    expect(
      screen.getByText(`Why not ${chooseAnswer(item, false)}? ${removeInlineMarkup(reason)}`),
    ).toBeOnTheScreen();
  });

  test("follows a tap on a card that is also an option", async () => {
    await renderApp({ url: FIRST_QUIZ_PATH });

    const cards = within(screen.getByLabelText(/, ace of spades,/));

    await tapElement(cards.getByText("A", { includeHiddenElements: true }));

    expect(screen.getByText("You chose ♠A")).toBeOnTheScreen();
  });

  test("closes to show the table, and reopens", async () => {
    const explanation = removeInlineMarkup(FIRST_ITEM.explanation);
    await renderApp({ url: FIRST_QUIZ_PATH });
    await tapCorrectAnswer(FIRST_ITEM);

    await tapControl("View table");
    expect(screen.queryByText(explanation)).not.toBeOnTheScreen();

    await tapControl("Explanation");
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  test("opens a marked term's definition in place, and records no attempt for it", async () => {
    const item = GLOSSARY_LINK_ITEM;
    const termId = getElement(listLinkedTermIds(item.explanation), 0);
    const definition = String(findGlossaryEntry(termId)?.definition);
    await renderDueItem(item);
    await tapCorrectAnswer(item);

    await tapElement(screen.getByRole("link"));
    expect(screen.getByText(definition)).toBeOnTheScreen();

    await tapControl("Got it");
    expect(screen.queryByText(definition)).not.toBeOnTheScreen();
    expect(screen.getByText("Correct")).toBeOnTheScreen();
    expect((await readStoredProgress()).attempts).toHaveLength(1);
  });

  test("opens the topic's coaching cards, which end at the same question", async () => {
    const app = await renderApp({ url: FIRST_QUIZ_PATH });
    await answerItems([FIRST_ITEM]);
    await tapWrongAnswer(SECOND_ITEM);

    await tapControl("Lesson");
    expect(app.getPathname()).toBe(FIRST_DECK_PATH);

    await tapToLastCoachingCard(FIRST_DECK);
    await tapControl("Done");
    expect(screen.getByText("2 of 10")).toBeOnTheScreen();
    expect(screen.getByText("Incorrect")).toBeOnTheScreen();
  });

  test("is still there when the coaching cards are closed early", async () => {
    await renderDueItem(SPADE_OPENING);
    await tapControl("Pass");
    await tapControl("Lesson");

    await tapControl("Close");

    expect(screen.getByText("You chose Pass")).toBeOnTheScreen();
  });
});

describe("a bid item", () => {
  test("offers the six opening calls", async () => {
    await renderDueItem(SPADE_OPENING);

    for (const label of ["Pass", "1 club", "1 diamond", "1 heart", "1 spade", "1 notrump"])
      expect(getControl(label)).toBeEnabled();
  });

  test("shows the points, the shape and the rule after the answer", async () => {
    await renderDueItem(SPADE_OPENING);

    await tapControl("1 spade");

    expect(screen.getByText("13 HCP")).toBeOnTheScreen();
    expect(screen.getByText("5-3-3-2")).toBeOnTheScreen();
    expect(screen.getByText(/^Rule: .*major/i)).toBeOnTheScreen();
  });

  test("shows each honor's points only after the answer", async () => {
    await renderDueItem(SPADE_OPENING);
    expect(screen.getByLabelText(/^Your hand/)).toHaveTextContent(/^A♠K♠J♠5♠2♠/);

    await tapControl("1 spade");

    expect(screen.getByLabelText(/^Your hand/)).toHaveTextContent(/^A♠4K♠3J♠15♠2♠/);
  });

  test("marks the hand's cell in the opening chart", async () => {
    await renderDueItem(SPADE_OPENING);

    await tapControl("Pass");

    expect(screen.getByLabelText(/^This hand: .*12–14 points: 1 spade$/)).toBeOnTheScreen();
  });

  test("adds a partnership note to a hand that many open with a weak two", async () => {
    await renderDueItem(createHandItem("S:KQJ952 H:84 D:Q73 C:62"));

    await tapControl("Pass");

    expect(screen.getByText("Correct")).toBeOnTheScreen();
    expect(screen.getByText(/weak (two|2)/i)).toBeOnTheScreen();
  });
});
