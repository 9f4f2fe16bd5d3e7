// Applies every fault to every storage call behind "Start fresh" in turn.
import type { StorageControls } from "@/storage/persistedStore";
import { flushStorageCalls, launchStores } from "./appStores";
import { FAULTS, injectFault, interceptStorage, restoreStorage } from "./storageFaults";
import { installDocuments, readAllDocuments, STORES, VERSION_1_DOCUMENTS } from "./storedDocuments";

const ARCHIVED_AT = "2027-01-13T12:00:00.000Z";
const DAMAGED_TEXT = '{"version":1,"sta';

async function archiveDocument(store: StorageControls): Promise<void> {
  void store.archiveDocument(new Date(ARCHIVED_AT));
  await flushStorageCalls();
}

afterEach(restoreStorage);

describe.each(STORES)("archiving $key", ({ storeName, key }) => {
  const backupKey = `${key}.backup.${ARCHIVED_AT}`;
  const expectedCalls = [
    { method: "getItem", key },
    { method: "setItem", key: backupKey },
    { method: "removeItem", key },
    { method: "getItem", key },
  ];
  const expectedDocuments = { ...VERSION_1_DOCUMENTS, [key]: undefined, [backupKey]: DAMAGED_TEXT };
  let store: StorageControls;

  beforeEach(async () => {
    await installDocuments({ [key]: DAMAGED_TEXT });
    store = (await launchStores())[storeName];
  });

  test("copies the document before removing it", async () => {
    const calls = interceptStorage();
    await archiveDocument(store);
    expect(calls).toEqual(expectedCalls);
  });

  test("twice at once keeps the copy", async () => {
    await Promise.all([archiveDocument(store), archiveDocument(store)]);
    expect(await readAllDocuments()).toEqual(expectedDocuments);
  });

  test("does nothing to a readable document", async () => {
    await installDocuments();
    await archiveDocument((await launchStores())[storeName]);
    expect(await readAllDocuments()).toEqual(VERSION_1_DOCUMENTS);
  });

  describe.each([...expectedCalls.keys()])("call %i", (callIndex) => {
    test.each(FAULTS)("$kind $timing it loses nothing on a second attempt", async (fault) => {
      injectFault(fault, callIndex);
      await archiveDocument(store);
      restoreStorage();
      await archiveDocument((await launchStores())[storeName]);
      expect(await readAllDocuments()).toEqual(expectedDocuments);
    });
  });
});
