import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore, type StoreApi } from "zustand";
import { type PersistStorage, persist } from "zustand/middleware";
import {
  type DocumentFormat,
  readDocument,
  UnreadableDocumentError,
  writeDocument,
} from "./storedDocument";
import { createWriteQueue } from "./writeQueue";

export type LoadFailure = "readFailed" | "archiveFailed" | UnreadableDocumentError["reason"];

export interface StorageStatus {
  readonly loadState: "loading" | "ready" | LoadFailure;
  readonly hasWriteFailed: boolean;
}

export interface StorageControls {
  readonly status: StoreApi<StorageStatus>;
  /** Reads the stored document once. A failure is reported in `status`, never as a rejection. */
  loadDocument(): Promise<void>;
  /** Moves an unreadable document to a backup key, then loads the initial state. */
  archiveDocument(now: Date): Promise<void>;
  retryWrite(): Promise<void>;
}

export interface PersistedStore<State> extends StorageControls {
  readonly state: StoreApi<State>;
}

export function createPersistedStore<State extends object>(
  format: DocumentFormat<State>,
): PersistedStore<State> {
  const { key, version } = format;
  const status = createStore<StorageStatus>(() => ({
    loadState: "loading",
    hasWriteFailed: false,
  }));
  const writeQueue = createWriteQueue<State>(
    (nextState) => writeDocument(format, nextState),
    (hasWriteFailed) => status.setState({ hasWriteFailed }),
  );

  const storage: PersistStorage<State> = {
    async getItem() {
      const storedState = await readDocument(format);
      return storedState && { version, state: storedState };
    },
    setItem(_, value) {
      // A write before a successful read would replace the stored document with the initial state.
      if (status.getState().loadState === "ready") writeQueue.enqueueWrite(value.state);
    },
    removeItem: () => AsyncStorage.removeItem(key),
  };

  const state = createStore<State>()(
    persist(() => format.initialState, {
      name: key,
      version,
      storage,
      skipHydration: true,
      onRehydrateStorage: () => (loadedState, error) => {
        const failure = error instanceof UnreadableDocumentError ? error.reason : "readFailed";
        status.setState({ loadState: loadedState ? "ready" : failure });
      },
    }),
  );

  async function loadDocument(): Promise<void> {
    if (status.getState().loadState !== "ready") await state.persist.rehydrate();
  }

  async function archiveDocument(now: Date): Promise<void> {
    const { loadState } = status.getState();
    if (!["damaged", "newerFormat", "archiveFailed"].includes(loadState)) return;
    status.setState({ loadState: "loading" });
    try {
      const text = await AsyncStorage.getItem(key);
      if (text !== null) await AsyncStorage.setItem(`${key}.backup.${now.toISOString()}`, text);
      await AsyncStorage.removeItem(key);
      await loadDocument();
    } catch {
      status.setState({ loadState: "archiveFailed" });
    }
  }

  return { state, status, loadDocument, archiveDocument, retryWrite: writeQueue.flushWrites };
}
