import { createSeededRandom } from "@tenace/bridge-engine/test/seededRandom";
import { getExtraSet, getFirstItem, getTopicQuiz } from "@tenace/content/test/catalogItems";
import { screen } from "@testing-library/react-native";
import { FIRST_DECK_PATH } from "./fixtures";
import { RANDOM_SEED, renderApp } from "./renderApp";
import { tapControl } from "./taps";

const EXTRA_SET = getExtraSet("card");
const EXTRA_SET_PATH = `/lesson/${EXTRA_SET.id}`;

describe("a deep link", () => {
  test.each([
    "/endless",
    "/review",
    "/timed",
    "/advanced",
    "/room/conventions",
    `/lesson/${getTopicQuiz("duplicate").id}`,
    `/lesson/${getTopicQuiz("conventions").packId}-cards?from=drill`,
  ])("to %s shows a free learner the Paywall", async (url) => {
    const app = await renderApp({ url });

    expect(app.getPathname()).toBe("/paywall");
  });

  test("to a paid lesson renders it only after a purchase", async () => {
    const { prompt } = getFirstItem(EXTRA_SET);
    await renderApp({ url: EXTRA_SET_PATH });
    expect(screen.queryByText(prompt, { includeHiddenElements: true })).not.toBeOnTheScreen();

    await tapControl("Subscribe");

    expect(screen.getByText(prompt)).toBeOnTheScreen();
  });

  test("to a paid lesson opens offline for a subscriber", async () => {
    const app = await renderApp({
      url: EXTRA_SET_PATH,
      plan: "yearly",
      storeBehavior: "unreachable",
    });

    expect(app.getPathname()).toBe(EXTRA_SET_PATH);
  });

  test.each([
    { url: "/room/defense", label: "Back" },
    { url: "/settings", label: "Back" },
    { url: "/privacy", label: "Back" },
    { url: "/daily", label: "Close" },
    { url: FIRST_DECK_PATH, label: "Close" },
    { url: EXTRA_SET_PATH, label: "Close" },
  ])("to $url, with no history, leads to Home on $label", async ({ url, label }) => {
    const app = await renderApp({ url });

    await tapControl(label);

    expect(app.getPathname()).toBe("/");
  });

  test.each(["/lesson/unknown", "/lesson/constructor", "/room/unknown", "/unknown/route"])(
    "to %s offers a way to Home",
    async (url) => {
      await renderApp({ url });

      await tapControl("Go to Home");

      expect(screen.getByLabelText(/^Card room/)).toBeOnTheScreen();
    },
  );

  test.each(["otherapp:timed", "/settings", "/lesson/unknown", "/timed/../settings"])(
    "to the Paywall does not follow next=%s",
    async (next) => {
      const app = await renderApp({ url: `/paywall?next=${encodeURIComponent(next)}` });

      await tapControl("Subscribe");

      expect(app.getPathname()).toBe("/");
    },
  );

  test("to the Paywall sends a subscriber on to next", async () => {
    const app = await renderApp({ url: "/paywall?next=%2Ftimed", plan: "yearly" });

    expect(app.getPathname()).toBe("/timed");
  });
});

describe("after a render error", () => {
  // Endless draws a random number in its first render.
  const getRandomNumber = jest.fn();

  beforeEach(() => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    getRandomNumber.mockImplementation(() => {
      throw new Error("Simulated getRandomNumber failure");
    });
  });

  test("a retry shows the screen once the cause has gone", async () => {
    await renderApp({ plan: "yearly", getRandomNumber });
    await tapControl("Endless practice");
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
    getRandomNumber.mockImplementation(createSeededRandom(RANDOM_SEED));

    await tapControl("Try again");

    expect(screen.getByText("What is your opening bid?")).toBeOnTheScreen();
  });

  test("the learner can return to Home and open another screen", async () => {
    const app = await renderApp({ plan: "yearly", getRandomNumber });
    await tapControl("Endless practice");

    await tapControl("Go to Home");
    await tapControl(/^Card room/);

    expect(app.getPathname()).toBe("/room/card");
  });

  test("in a deep link's screen, the learner can reach Home", async () => {
    await renderApp({ url: "/endless", plan: "yearly", getRandomNumber });

    await tapControl("Go to Home");

    expect(screen.getByLabelText(/^Card room/)).toBeOnTheScreen();
  });
});
