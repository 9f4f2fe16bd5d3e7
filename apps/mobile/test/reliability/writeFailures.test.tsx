import { YESTERDAY } from "@tenace/learning-engine/test/builders";
import { screen } from "@testing-library/react-native";
import { WRITE_RETRY_DELAY_MS } from "@/storage/writeQueue";
import { advanceTime, setAppState } from "../device";
import { FIRST_ITEM, FIRST_QUIZ_PATH } from "../fixtures";
import { renderApp } from "../renderApp";
import { getControl, tapControl, tapWrongAnswer } from "../taps";
import { failStorageCalls, restoreStorage } from "./storageFaults";
import { readAllDocuments } from "./storedDocuments";

const UPDATES = [
  {
    name: "an answer",
    url: FIRST_QUIZ_PATH,
    key: "tenace.progress",
    displayName: "progress",
    performUpdate: () => tapWrongAnswer(FIRST_ITEM),
    getResultElement: () => getControl("Next"),
    expectedState: { reviewEntries: [expect.arrayContaining([FIRST_ITEM.id])] },
  },
  {
    name: "a reset",
    url: "/settings",
    key: "tenace.progress",
    displayName: "progress",
    async performUpdate() {
      await tapControl("Reset progress");
      await tapControl("Reset");
      await tapControl("Back");
    },
    getResultElement: () => screen.getByLabelText("Streak: 0 days"),
    expectedState: { streak: { current: 0 } },
  },
  {
    name: "a purchase",
    url: "/review",
    key: "tenace.entitlement",
    displayName: "plan status",
    performUpdate: () => tapControl("Subscribe"),
    getResultElement: () => screen.getByText("No mistakes yet"),
    expectedState: { active: true },
  },
  {
    name: "a setting",
    url: "/settings",
    key: "tenace.settings",
    displayName: "settings",
    performUpdate: () => tapControl("Light"),
    getResultElement: () => screen.getByRole("radio", { name: "Light", checked: true }),
    expectedState: { appearance: "light" },
  },
];

async function readStoredState(key: string): Promise<unknown> {
  return JSON.parse((await readAllDocuments())[key] ?? "{}").state;
}

afterEach(restoreStorage);

describe.each(UPDATES)("when the write of $name fails", (update) => {
  const { url, key, displayName, performUpdate, getResultElement, expectedState } = update;
  const message = `We could not save your ${displayName}. Your device may be full.`;

  beforeEach(async () => {
    await renderApp({ url, progress: { streak: { current: 3, longest: 3, lastDay: YESTERDAY } } });
    failStorageCalls("setItem", key);
    await performUpdate();
  });

  test("the screen keeps the result", () => {
    expect(getResultElement()).toBeOnTheScreen();
  });

  test("the learner is told for as long as retries fail", async () => {
    await advanceTime(3 * WRITE_RETRY_DELAY_MS);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  describe("and storage recovers", () => {
    beforeEach(restoreStorage);

    test.each([
      ["after the retry delay", () => advanceTime(WRITE_RETRY_DELAY_MS)],
      ["on Retry", () => tapControl("Retry")],
      ["when the app enters the background", () => setAppState("background")],
    ])("it is stored %s", async (_, triggerRetry) => {
      await triggerRetry();
      expect(await readStoredState(key)).toMatchObject(expectedState);
    });

    test("the message disappears after the retry", async () => {
      await advanceTime(WRITE_RETRY_DELAY_MS);
      expect(screen.queryByText(message)).toBeNull();
    });
  });
});
