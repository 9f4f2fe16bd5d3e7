import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

/** Describes one AsyncStorage key, which holds `{ "version": …, "state": … }`. */
export interface DocumentFormat<State> {
  readonly key: string;
  readonly version: number;
  readonly initialState: State;
  readonly schema: z.ZodType<State>;
  readonly serializeState: (state: State) => string;
}

export class UnreadableDocumentError extends Error {
  readonly reason: "damaged" | "newerFormat";

  constructor(key: string, reason: "damaged" | "newerFormat", options?: ErrorOptions) {
    super(`Cannot open the document at key "${key}": ${reason}`, options);
    this.name = "UnreadableDocumentError";
    this.reason = reason;
  }
}

/** A newer format is recognized by `version` alone. */
const envelopeSchema = z.object({ version: z.int().min(1), state: z.unknown().optional() });

export function serializeDocument<State>(format: DocumentFormat<State>, state: State): string {
  return `{"version":${format.version},"state":${format.serializeState(state)}}`;
}

/** Throws `UnreadableDocumentError` for invalid JSON, a wrong shape or a newer format version. */
export function parseDocument<State>(format: DocumentFormat<State>, text: string): State {
  try {
    const { version, state } = envelopeSchema.parse(JSON.parse(text));
    if (version <= format.version) return format.schema.parse(state);
  } catch (cause) {
    throw new UnreadableDocumentError(format.key, "damaged", { cause });
  }
  throw new UnreadableDocumentError(format.key, "newerFormat");
}

/** Resolves with null when nothing is stored. */
export async function readDocument<State>(format: DocumentFormat<State>): Promise<State | null> {
  const text = await AsyncStorage.getItem(format.key);
  return text === null ? null : parseDocument(format, text);
}

export function writeDocument<State>(format: DocumentFormat<State>, state: State): Promise<void> {
  return AsyncStorage.setItem(format.key, serializeDocument(format, state));
}
