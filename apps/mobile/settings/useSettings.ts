import { createContext } from "react";
import { type StoreApi, useStore } from "zustand";
import { useRequiredContext } from "@/services/useRequiredContext";
import type { Settings } from "./settingsFormat";

export const SettingsContext = createContext<StoreApi<Settings> | null>(null);

export function useSettingsStore(): StoreApi<Settings> {
  return useRequiredContext(SettingsContext, "SettingsContext");
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useSettingsStore(), (settings) => settings[name]);
}
