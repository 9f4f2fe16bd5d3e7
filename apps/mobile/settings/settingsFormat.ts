import { ENDLESS_FILTERS } from "@tenace/learning-engine";
import { z } from "zod";
import type { DocumentFormat } from "@/storage/storedDocument";

const settingsSchema = z.object({
  appearance: z.enum(["dark", "light", "system"]),
  hasFourColorSuits: z.boolean(),
  hasHaptics: z.boolean(),
  endlessFilter: z.enum(ENDLESS_FILTERS),
});

export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_FORMAT: DocumentFormat<Settings> = {
  key: "tenace.settings",
  version: 1,
  initialState: {
    appearance: "dark",
    hasFourColorSuits: false,
    hasHaptics: true,
    endlessFilter: "all",
  },
  schema: settingsSchema,
  serializeState: JSON.stringify,
};
