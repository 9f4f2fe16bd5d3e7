import type { ScreenState, Step } from "../screenState";

function searchGlossary(query: string): Step {
  return async (app) => {
    await app.expectText("Search the glossary");
    await app.page.getByRole("textbox").fill(query);
  };
}

export const TAB_STATES: readonly ScreenState[] = [
  { name: "home-first-launch", url: "/", expectedText: "Streak: 0 days" },
  { name: "home-returning", url: "/?scenario=returning", expectedText: "Streak: 3 days" },
  {
    name: "home-subscriber",
    url: "/?scenario=subscriber,returning",
    expectedText: "Streak: 3 days",
  },
  {
    name: "home-200-due",
    url: "/?scenario=subscriber,review-backlog",
    expectedText: "Mistake review, 200 due",
  },
  { name: "home-long-streak", url: "/?scenario=long-streak", expectedText: "Streak: 1,204 days" },
  { name: "progress-first-day", url: "/progress", expectedText: "It starts with one lesson" },
  {
    name: "progress-returning",
    url: "/progress?scenario=returning",
    expectedText: "Day streak: 3",
  },
  {
    name: "progress-long-streak",
    url: "/progress?scenario=long-streak",
    expectedText: "Day streak: 1,204",
  },
  { name: "reference-glossary", url: "/reference", expectedText: "Search the glossary" },
  {
    name: "reference-search",
    url: "/reference",
    steps: [searchGlossary("no trump")],
    expectedText: "Clear search",
  },
  {
    name: "reference-no-match",
    url: "/reference",
    steps: [searchGlossary("royal flush")],
    expectedText: "No matching term",
  },
  {
    name: "reference-openings",
    url: "/reference",
    steps: ["Openings"],
    expectedText: "Opening chart",
  },
  {
    name: "reference-responses",
    url: "/reference",
    steps: ["Responses"],
    expectedText: "Partner opens 1NT",
  },
  { name: "reference-leads", url: "/reference", steps: ["Leads"], expectedText: "Which suit" },
  {
    name: "reference-scoring",
    url: "/reference",
    steps: ["Scoring"],
    expectedText: "Making a contract, per trick",
  },
];
