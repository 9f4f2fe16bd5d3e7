import { createReviewEntry, FREE_ITEM_ID } from "@tenace/learning-engine/test/builders";
import { screen } from "@testing-library/react-native";
import { suspendAndResume } from "../device";
import { renderApp, type TestApp } from "../renderApp";
import { tapControl } from "../taps";
import {
  FAILURE,
  failStorageCalls,
  INTERRUPTION,
  injectFault,
  interceptStorage,
  restoreStorage,
} from "./storageFaults";
import {
  type Documents,
  installDocuments,
  readAllDocuments,
  STORES,
  VERSION_1_DOCUMENTS,
} from "./storedDocuments";

const HOME_TEXT = "Daily session";

/** The store is unreachable, so that the launch does not rewrite the entitlement. */
function renderWithDocuments(overrides?: Documents): Promise<TestApp> {
  return renderApp({
    storeBehavior: "unreachable",
    beforeLaunch: () => installDocuments(overrides),
  });
}

async function confirmStartFresh(): Promise<void> {
  await tapControl("Start fresh");
  await tapControl("Yes, start fresh");
}

afterEach(restoreStorage);

describe.each(STORES)("$key", ({ key, displayName }) => {
  describe("when its read fails", () => {
    beforeEach(async () => {
      failStorageCalls("getItem", key);
      await renderWithDocuments();
    });

    test("the app says what it could not read", () => {
      expect(screen.getByText(`We could not read your ${displayName}`)).toBeOnTheScreen();
    });

    test("the app does not offer to start fresh", () => {
      expect(screen.queryByText("Start fresh")).toBeNull();
    });

    test("Try again opens the stored progress once the read succeeds", async () => {
      await tapControl("Try again");
      restoreStorage();
      await tapControl("Try again");
      expect(screen.getByLabelText("Streak: 3 days")).toBeOnTheScreen();
    });
  });

  test.each([FAILURE, INTERRUPTION])(
    "nothing is written after $kind of its read",
    async (fault) => {
      const calls = interceptStorage((call) => (call.key === key ? fault : null));
      const { billing } = await renderApp({
        url: "/daily",
        beforeLaunch: () => installDocuments(),
      });
      billing.notifyListeners();
      await suspendAndResume();
      expect(calls.map(({ method }) => method)).toEqual(["getItem", "getItem", "getItem"]);
    },
  );

  const damagedTitle = `We could not open your ${displayName}`;
  describe.each([
    ["truncated", VERSION_1_DOCUMENTS[key].slice(0, -20), damagedTitle],
    ["of the wrong shape", '{"version":1,"state":{"active":"yes"}}', damagedTitle],
    ["of a newer format", '{"version":2,"state":[]}', "Please update Tenace"],
  ])("when it is %s", (_, text, expectedTitle) => {
    let app: TestApp;

    beforeEach(async () => {
      app = await renderWithDocuments({ [key]: text });
    });

    test("the app says so", () => {
      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    });

    test("storage is unchanged until Start fresh is confirmed", async () => {
      await tapControl("Try again");
      await tapControl("Start fresh");
      await tapControl("Cancel");
      await app.restart();
      expect(await readAllDocuments()).toEqual({ ...VERSION_1_DOCUMENTS, [key]: text });
    });

    test("Start fresh opens the app and keeps a copy", async () => {
      await confirmStartFresh();
      expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
      expect(Object.values(await readAllDocuments())).toContain(text);
    });
  });

  describe.each([
    ["read the document", 0],
    ["write the copy", 1],
    ["remove the document", 2],
  ])("when Start fresh cannot %s", (_, callIndex) => {
    const text = VERSION_1_DOCUMENTS[key].slice(0, -20);

    beforeEach(async () => {
      await renderWithDocuments({ [key]: text });
      injectFault(FAILURE, callIndex);
      await confirmStartFresh();
    });

    test("the app says that it could not start fresh", () => {
      expect(screen.getByText("We could not start fresh")).toBeOnTheScreen();
    });

    test("a second attempt opens the app and keeps a copy", async () => {
      await confirmStartFresh();
      expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
      expect(Object.values(await readAllDocuments())).toContain(text);
    });
  });
});

test("a newer format is recognized by its version alone", async () => {
  await renderWithDocuments({ "tenace.progress": '{"version":2,"sections":[]}' });
  expect(screen.getByText("Please update Tenace")).toBeOnTheScreen();
});

test("confirming Start fresh for one document does not open the confirmation for the next", async () => {
  await renderWithDocuments({ "tenace.progress": "{", "tenace.settings": "{" });
  await confirmStartFresh();
  expect(screen.getByText("We could not open your settings")).toBeOnTheScreen();
  expect(screen.queryByText("Start fresh?")).toBeNull();
});

test("Plus stays unlocked offline after starting fresh from damaged progress", async () => {
  const app = await renderWithDocuments({ "tenace.progress": "{" });
  await confirmStartFresh();
  await app.restart("/review");
  expect(screen.getByText("No mistakes yet")).toBeOnTheScreen();
});

test.each([
  ["an item that has left its pack", "card-rank-99"],
  ["an item whose pack has been removed", "card-removed-01"],
  ["a malformed hand", "S:AKJ52 H:K4"],
])("a review entry for %s is dropped silently", async (_, itemKey) => {
  const reviewEntries = [itemKey, FREE_ITEM_ID].map((key) => createReviewEntry({ itemKey: key }));
  await renderApp({ url: "/review", plan: "yearly", progress: { reviewEntries } });
  expect(screen.getByText("1 item due")).toBeOnTheScreen();
});
