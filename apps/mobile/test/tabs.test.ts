import { findGlossaryEntry } from "@tenace/content";
import { getFirstItem, getTopicQuiz } from "@tenace/content/test/catalogItems";
import {
  createCorrectAttempt,
  createMiss,
  recordAttempts,
  YESTERDAY,
} from "@tenace/learning-engine/test/builders";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { waitUntilInteractive } from "./device";
import { FIRST_DECK_PATH, FIRST_ITEM } from "./fixtures";
import { renderApp } from "./renderApp";
import { tapControl, tapCorrectAnswer } from "./taps";

const SEARCH_LABEL = "Search the glossary";
const FIRST_DAY_TITLE = "It starts with one lesson";
const WEAK_QUIZ = getTopicQuiz("auction");

/** 600 answers, which is more than the 500 attempts that are stored. */
const LONG_HISTORY = recordAttempts([
  ...Array(150).fill(createMiss(getFirstItem(WEAK_QUIZ).id, YESTERDAY)),
  ...Array(50).fill(createCorrectAttempt(getFirstItem(WEAK_QUIZ).id, YESTERDAY)),
  ...Array(400).fill(createCorrectAttempt(FIRST_ITEM.id)),
]);

async function searchGlossary(query: string): Promise<void> {
  await fireEventAsync.changeText(screen.getByLabelText(SEARCH_LABEL), query);
  await waitUntilInteractive();
}

describe("the Progress tab", () => {
  test("leads a new learner to the first lesson", async () => {
    const app = await renderApp();
    await tapControl("Progress");

    await tapControl("Start your first lesson");

    expect(app.getPathname()).toBe(FIRST_DECK_PATH);
  });

  test("counts answers that are older than the stored attempts", async () => {
    await renderApp({ url: "/progress", progress: LONG_HISTORY });

    expect(screen.getByLabelText("Correct: 75%")).toBeOnTheScreen();
    expect(screen.getByLabelText("January 12: 200 answers")).toBeOnTheScreen();
    expect(screen.getByLabelText("Auction room, 25% correct")).toBeOnTheScreen();
    expect(screen.getByLabelText("Card room, 100% correct")).toBeOnTheScreen();
  });

  test("shows five weeks in its calendar", async () => {
    await renderApp({ url: "/progress", progress: LONG_HISTORY });

    expect(screen.getAllByLabelText(/^\w+ \d+: \d+ answers?$/)).toHaveLength(35);
  });

  test("keeps the longest streak after a gap", async () => {
    const streak = { current: 6, longest: 9, lastDay: "2027-01-11" };
    await renderApp({ url: "/progress", progress: { ...LONG_HISTORY, streak } });

    expect(screen.getByLabelText("Day streak: 0")).toBeOnTheScreen();
    expect(screen.getByLabelText("Longest: 9")).toBeOnTheScreen();
  });

  test("opens the lesson of a weak topic", async () => {
    const app = await renderApp({ url: "/progress", progress: LONG_HISTORY });

    await tapControl(`${WEAK_QUIZ.loadPack().title}, 25% correct`);

    expect(app.getPathname()).toBe(`/lesson/${WEAK_QUIZ.packId}-cards`);
  });

  test("includes an answer given while it was covered", async () => {
    await renderApp({ url: "/progress" });
    await tapControl("Learn");
    await tapControl(/Daily session/);
    await tapCorrectAnswer(FIRST_ITEM);
    await tapControl("Close");
    await tapControl("Leave");

    await tapControl("Progress");

    expect(screen.getByLabelText("January 13: 1 answer")).toBeOnTheScreen();
  });

  test("returns to its first-day state after a reset", async () => {
    await renderApp({ url: "/progress", progress: LONG_HISTORY });

    for (const label of ["Learn", "Settings", "Reset progress", "Reset", "Back", "Progress"])
      await tapControl(label);

    expect(screen.getByText(FIRST_DAY_TITLE)).toBeOnTheScreen();
  });
});

describe("the Reference tab", () => {
  test("finds a term despite case, stray spaces and another spelling", async () => {
    await renderApp();
    await tapControl("Reference");

    await searchGlossary("  No Trump ");

    expect(screen.getByText(String(findGlossaryEntry("notrump")?.definition))).toBeOnTheScreen();
  });

  test("says when no term matches, until the search is cleared", async () => {
    await renderApp({ url: "/reference" });

    await searchGlossary("zzz (");
    expect(screen.getByText("No matching term")).toBeOnTheScreen();

    await tapControl("Clear search");
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue("");
    expect(screen.queryByText("No matching term")).not.toBeOnTheScreen();
  });

  test("shows the opening chart, with 1NT in one cell", async () => {
    await renderApp({ url: "/reference" });

    await tapControl("Openings");

    expect(screen.getByLabelText(/points: 1 notrump$/)).toHaveAccessibleName(/15–17/);
  });

  test.each([
    { page: "Openings", text: /confirm conventions with your partner/ },
    { page: "Responses", text: "Partner opens 1NT" },
    { page: "Leads", text: "Top of a sequence" },
    { page: "Scoring", text: "Part-score bonus" },
  ])("shows $text on its $page page", async ({ page, text }) => {
    await renderApp({ url: "/reference" });

    await tapControl(page);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});
