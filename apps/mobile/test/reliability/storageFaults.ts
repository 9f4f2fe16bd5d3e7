import AsyncStorage from "@react-native-async-storage/async-storage";

const STORAGE_METHODS = ["getItem", "setItem", "removeItem"] as const;
const { getItem, setItem, removeItem } = AsyncStorage;
const ORIGINAL_METHODS = { getItem, setItem, removeItem };

export interface StorageCall {
  readonly method: (typeof STORAGE_METHODS)[number];
  readonly key: string;
}

export interface Fault {
  /** An interruption simulates the end of the process: this call and all later ones never settle. */
  readonly kind: "failure" | "interruption";
  /** Whether the fault occurs before or after the call takes effect. */
  readonly timing: "before" | "after";
}

export const FAILURE: Fault = { kind: "failure", timing: "before" };
export const INTERRUPTION: Fault = { kind: "interruption", timing: "before" };
export const FAULTS: readonly Fault[] = [
  FAILURE,
  { kind: "failure", timing: "after" },
  INTERRUPTION,
  { kind: "interruption", timing: "after" },
];

/** Applies `getFault` to each call until `restoreStorage`. Returns the growing list of calls. */
export function interceptStorage(
  getFault: (call: StorageCall, callIndex: number) => Fault | null = () => null,
): readonly StorageCall[] {
  const calls: StorageCall[] = [];
  let isInterrupted = false;

  async function performCall(call: StorageCall, value: string): Promise<unknown> {
    const fault = isInterrupted ? INTERRUPTION : getFault(call, calls.length);
    calls.push(call);
    if (!fault) return ORIGINAL_METHODS[call.method](call.key, value);

    isInterrupted = fault.kind === "interruption";
    if (fault.timing === "after") await ORIGINAL_METHODS[call.method](call.key, value);
    if (isInterrupted) return new Promise(() => {});
    throw new Error(`Simulated ${call.method} failure for key "${call.key}"`);
  }

  for (const method of STORAGE_METHODS) {
    Object.assign(AsyncStorage, {
      [method]: (key: string, value: string) => performCall({ method, key }, value),
    });
  }
  return calls;
}

/** Applies `fault` to one call. A `faultIndex` of 0 is the next call. */
export function injectFault(fault: Fault, faultIndex = 0): void {
  interceptStorage((_, callIndex) => (callIndex === faultIndex ? fault : null));
}

/** Fails every `method` call for `key`. */
export function failStorageCalls(method: StorageCall["method"], key: string): void {
  interceptStorage((call) => (call.method === method && call.key === key ? FAILURE : null));
}

export function restoreStorage(): void {
  Object.assign(AsyncStorage, ORIGINAL_METHODS);
}
