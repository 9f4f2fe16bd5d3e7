import {
  getElement,
  getExtraSet,
  getFirstItem,
  getTopicQuiz,
} from "@tenace/content/test/catalogItems";
import { SLOW_DELAY_MS } from "@tenace/dev/fakeBilling";
import { addMissedHands, buildReturningProgress } from "@tenace/dev/sampleProgress";
import { createReviewEntry } from "@tenace/learning-engine/test/builders";
import { act, screen } from "@testing-library/react-native";
import { advanceTime, suspendAndResume, waitUntilInteractive } from "./device";
import {
  FIRST_ITEM,
  getEndlessHand,
  getLessonLabel,
  getTimeAfterLaunch,
  listTimedItems,
} from "./fixtures";
import {
  LAUNCH_TIME,
  readStoredEntitlement,
  readStoredProgress,
  renderApp,
  type TestApp,
} from "./renderApp";
import { tapControl, tapCorrectAnswer } from "./taps";

const WEEK_MINUTES = 7 * 24 * 60;
const PAID_TILES = [
  { title: "Endless practice", path: "/endless" },
  { title: "Mistake review", path: "/review" },
  { title: "Timed challenge", path: "/timed" },
  { title: "Advanced Tables", path: "/advanced" },
];

function countLockedTiles(): number {
  return screen.queryAllByLabelText(/locked, needs Plus$/).length;
}

async function endSubscription({ billing }: TestApp): Promise<void> {
  billing.setOwnedProduct(null);
  await act(async () => billing.notifyListeners());
  await waitUntilInteractive();
}

test.each(PAID_TILES)(
  "the locked $title tile opens $path after a purchase",
  async ({ title, path }) => {
    const app = await renderApp();

    await tapControl(`${title}, locked, needs Plus`);
    await tapControl("Subscribe");

    expect(app.getPathname()).toBe(path);
  },
);

describe("offline", () => {
  test.each([
    { checkTime: "just under 7 days ago", offsetMinutes: 1 - WEEK_MINUTES, path: "/timed" },
    { checkTime: "just over 7 days ago", offsetMinutes: -1 - WEEK_MINUTES, path: "/paywall" },
    { checkTime: "just under 7 days ahead", offsetMinutes: WEEK_MINUTES - 1, path: "/timed" },
    { checkTime: "just over 7 days ahead", offsetMinutes: WEEK_MINUTES + 1, path: "/paywall" },
  ])("a subscription checked $checkTime opens $path", async ({ offsetMinutes, path }) => {
    const checkedAt = getTimeAfterLaunch(offsetMinutes, "minute").toISOString();
    const app = await renderApp({
      plan: "yearly",
      storeBehavior: "unreachable",
      entitlement: { checkedAt },
    });

    await tapControl(/^Timed challenge/);

    expect(app.getPathname()).toBe(path);
  });

  test("Lifetime is trusted years after its last check", async () => {
    const checkedAt = getTimeAfterLaunch(-3, "year").toISOString();
    const app = await renderApp({
      plan: "lifetime",
      storeBehavior: "unreachable",
      entitlement: { checkedAt },
    });

    await tapControl(/^Timed challenge/);

    expect(app.getPathname()).toBe("/timed");
  });

  test("a failed refresh is silent and changes nothing, checkedAt included", async () => {
    await renderApp({ plan: "yearly", storeBehavior: "unreachable" });

    await suspendAndResume(getTimeAfterLaunch(2, "day"));

    expect(await readStoredEntitlement()).toMatchObject({
      active: true,
      checkedAt: LAUNCH_TIME.toISOString(),
    });
    expect(screen.queryByText(/unreachable/)).not.toBeOnTheScreen();
  });

  test("the tiles lock after 7 days, and unlock once the store is reachable", async () => {
    const { billing } = await renderApp({ plan: "yearly", storeBehavior: "unreachable" });

    await suspendAndResume(getTimeAfterLaunch(8, "day"));
    expect(countLockedTiles()).toBe(PAID_TILES.length);

    billing.setBehavior("succeed");
    await suspendAndResume();
    expect(countLockedTiles()).toBe(0);
  });
});

describe("the refresh", () => {
  test("at launch does not delay Home", async () => {
    await renderApp({ plan: "yearly", storeBehavior: "slow", entitlement: { active: false } });
    expect(countLockedTiles()).toBe(PAID_TILES.length);

    await advanceTime(SLOW_DELAY_MS);

    expect(countLockedTiles()).toBe(0);
  });

  test("on foreground finds a subscription that has ended", async () => {
    const { billing } = await renderApp({ plan: "yearly" });
    billing.setOwnedProduct(null);

    await suspendAndResume();

    expect(countLockedTiles()).toBe(PAID_TILES.length);
  });

  test("keeps a subscriber on a paid screen, silently, after 8 days in the background", async () => {
    const app = await renderApp({ url: "/review", plan: "yearly" });
    app.billing.setBehavior("slow");

    await suspendAndResume(getTimeAfterLaunch(8, "day"));
    await advanceTime(SLOW_DELAY_MS);
    await waitUntilInteractive();

    expect(app.getPathname()).toBe("/review");
    expect(screen.queryByText(/Plus is yours/)).not.toBeOnTheScreen();
  });

  test("that started before a purchase does not undo it", async () => {
    const app = await renderApp({ url: "/paywall?next=%2Ftimed" });
    const staleEntitlement = await app.billing.getEntitlement();
    jest
      .spyOn(app.billing, "getEntitlement")
      .mockImplementation(
        () => new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS, staleEntitlement)),
      );
    await suspendAndResume();

    await tapControl("Subscribe");
    await advanceTime(SLOW_DELAY_MS);

    expect(await readStoredEntitlement()).toMatchObject({ active: true });
  });
});

describe("a lapse", () => {
  test.each(["/review", "/timed", "/advanced", "/room/conventions"])(
    "replaces %s with the Paywall",
    async (url) => {
      const app = await renderApp({ url, plan: "yearly" });

      await endSubscription(app);

      expect(app.getPathname()).toBe("/paywall");
    },
  );

  test("keeps progress and review entries", async () => {
    const progress = addMissedHands(buildReturningProgress(LAUNCH_TIME), LAUNCH_TIME, [0, 3]);
    const app = await renderApp({ plan: "yearly", progress });

    await endSubscription(app);
    await app.restart();

    expect(countLockedTiles()).toBe(PAID_TILES.length);
    expect(await readStoredProgress()).toEqual(progress);
  });

  test.each([
    { url: `/lesson/${getExtraSet("card").id}`, item: getFirstItem(getExtraSet("card")) },
    { url: "/endless", item: getEndlessHand(0) },
  ])("does not interrupt $url", async ({ url, item }) => {
    const app = await renderApp({ url, plan: "yearly" });

    await endSubscription(app);
    await tapCorrectAnswer(item);

    expect(screen.getByText("Correct")).toBeOnTheScreen();
  });

  test.each([
    { url: "/review", item: FIRST_ITEM },
    { url: "/timed", item: getElement(listTimedItems(1), 0) },
  ])("does not interrupt $url after Start", async ({ url, item }) => {
    const app = await renderApp({
      url,
      plan: "yearly",
      progress: { reviewEntries: [createReviewEntry()] },
    });
    await tapControl("Start");

    await endSubscription(app);
    await tapCorrectAnswer(item);

    expect(screen.getByText("Correct")).toBeOnTheScreen();
  });

  test("during a Timed run locks the next run", async () => {
    const app = await renderApp({ url: "/timed", plan: "yearly" });
    await tapControl("Start");
    await endSubscription(app);
    await tapControl("Close");

    await tapControl("Play again");

    expect(app.getPathname()).toBe("/paywall");
  });

  test("shows one Paywall for several paid screens in the history", async () => {
    const app = await renderApp({ url: "/advanced", plan: "yearly" });
    await tapControl(/^Conventions, /);
    await tapControl(getLessonLabel(getTopicQuiz("conventions")));
    await endSubscription(app);

    await tapControl("Close");
    expect(app.getPathname()).toBe("/paywall");

    await tapControl("Close");
    expect(app.getPathname()).toBe("/");
  });
});
