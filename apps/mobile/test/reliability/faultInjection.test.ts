// Applies every fault to every storage call of a session in turn, then restarts.
import { completeLesson, EMPTY_PROGRESS, recordAttempt } from "@tenace/learning-engine";
import { createMiss, FREE_ITEM_ID, GENERATED_HAND } from "@tenace/learning-engine/test/builders";
import type { AppStores } from "@/appStores";
import { WRITE_RETRY_DELAY_MS } from "@/storage/writeQueue";
import { flushStorageCalls, getStates, launchStores } from "./appStores";
import { FAILURE, FAULTS, injectFault, interceptStorage, restoreStorage } from "./storageFaults";
import { installDocuments, readAllDocuments, STORES, VERSION_1_DOCUMENTS } from "./storedDocuments";

type Update = (stores: AppStores) => void;

const missItem: Update = ({ progress }) =>
  progress.state.setState((state) => recordAttempt(state, createMiss(FREE_ITEM_ID)));
const missHand: Update = ({ progress }) =>
  progress.state.setState((state) => recordAttempt(state, createMiss(GENERATED_HAND)));
const completeQuiz: Update = ({ progress }) =>
  progress.state.setState((state) => completeLesson(state, "card-rank-quiz", 9, new Date()));
const purchaseLifetime: Update = ({ entitlement }) =>
  entitlement.state.setState({ product: "lifetime", inTrial: false, expiresAt: null });
const changeAppearance: Update = ({ settings }) =>
  settings.state.setState({ appearance: "system" });
const resetProgress: Update = ({ progress }) => progress.state.setState(EMPTY_PROGRESS);

const SESSION = [
  missItem,
  completeQuiz,
  purchaseLifetime,
  changeAppearance,
  resetProgress,
  missHand,
];
const SESSION_STEPS = SESSION.map((update, index) => ({ name: update.name, update, index }));

async function applyUpdates(stores: AppStores, updates: readonly Update[]): Promise<void> {
  for (const update of updates) {
    update(stores);
    await flushStorageCalls();
  }
}

function restartStores(): Promise<AppStores> {
  jest.clearAllTimers();
  restoreStorage();
  return launchStores();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await installDocuments();
});
afterEach(restoreStorage);

test("a session reads each key once, then makes one write per update", async () => {
  const calls = interceptStorage();
  await applyUpdates(await launchStores(), SESSION);
  expect(calls).toMatchObject([
    ...STORES.map(({ key }) => ({ method: "getItem", key })),
    ...SESSION.map(() => ({ method: "setItem" })),
  ]);
});

describe.each(STORES)("the read of $key", ({ key }) => {
  test.each(FAULTS)("$kind $timing it blocks writes to that key", async (fault) => {
    interceptStorage((call) => (call.method === "getItem" && call.key === key ? fault : null));
    await applyUpdates(await launchStores(), SESSION);
    expect((await readAllDocuments())[key]).toBe(VERSION_1_DOCUMENTS[key]);
  });
});

describe.each(SESSION_STEPS)("the write of $name", ({ update, index }) => {
  let stores: AppStores;

  beforeEach(async () => {
    stores = await launchStores();
    await applyUpdates(stores, SESSION.slice(0, index));
  });

  test.each(FAULTS)(
    "$kind $timing it restarts with exactly the state $timing it",
    async (fault) => {
      const before = getStates(stores);
      injectFault(fault);
      await applyUpdates(stores, [update]);
      const statesByTiming = { before, after: getStates(stores) };
      expect(getStates(await restartStores())).toEqual(statesByTiming[fault.timing]);
    },
  );

  test("is retried after a failure", async () => {
    injectFault(FAILURE);
    await applyUpdates(stores, [update]);
    const expectedStates = getStates(stores);
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
    expect(getStates(await restartStores())).toEqual(expectedStates);
  });

  test("does not overwrite later updates when it is retried", async () => {
    injectFault(FAILURE);
    await applyUpdates(stores, SESSION.slice(index));
    const expectedStates = getStates(stores);
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
    expect(getStates(await restartStores())).toEqual(expectedStates);
  });
});

test("updates made while a write is in progress are all stored", async () => {
  const stores = await launchStores();
  for (const update of SESSION) update(stores);
  await flushStorageCalls();
  expect(getStates(await restartStores())).toEqual(getStates(stores));
});
