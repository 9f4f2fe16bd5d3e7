import AsyncStorage from "@react-native-async-storage/async-storage";
import entitlement from "./fixtures/version-1/entitlement.json";
import progress from "./fixtures/version-1/progress.json";
import settings from "./fixtures/version-1/settings.json";

/** Maps AsyncStorage keys to their text. */
export type Documents = Readonly<Record<string, string>>;

/** Installed apps hold this format. A new format adds fixtures, and never edits these. */
export const VERSION_1_DOCUMENTS = {
  "tenace.progress": JSON.stringify(progress),
  "tenace.entitlement": JSON.stringify(entitlement),
  "tenace.settings": JSON.stringify(settings),
} satisfies Documents;

/** `displayName` is what the screens call the document. */
export const STORES = [
  { storeName: "progress", key: "tenace.progress", displayName: "progress" },
  { storeName: "entitlement", key: "tenace.entitlement", displayName: "plan status" },
  { storeName: "settings", key: "tenace.settings", displayName: "settings" },
] as const;

/** Replaces the whole storage with the version 1 fixtures and `overrides`. */
export async function installDocuments(overrides: Documents = {}): Promise<void> {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries({ ...VERSION_1_DOCUMENTS, ...overrides }));
}

export async function readAllDocuments(): Promise<Documents> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return Object.fromEntries(entries) as Documents;
}
