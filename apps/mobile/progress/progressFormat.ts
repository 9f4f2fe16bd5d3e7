import {
  dropOrphanedEntries,
  EMPTY_PROGRESS,
  type Progress,
  progressSchema,
  serializeProgress,
} from "@tenace/learning-engine";
import type { DocumentFormat } from "@/storage/storedDocument";

export const PROGRESS_FORMAT: DocumentFormat<Progress> = {
  key: "tenace.progress",
  version: 1,
  initialState: EMPTY_PROGRESS,
  schema: progressSchema.transform(dropOrphanedEntries),
  serializeState: serializeProgress,
};
