export const WRITE_RETRY_DELAY_MS = 5000;

export interface WriteQueue<State> {
  enqueueWrite(state: State): void;
  /** Writes the pending state now, without waiting for the retry delay. */
  flushWrites(): Promise<void>;
}

/**
 * Runs one write at a time, always of the latest state. After a failure the state stays pending,
 * and is written on the next change or after `WRITE_RETRY_DELAY_MS`.
 */
export function createWriteQueue<State extends object>(
  writeState: (state: State) => Promise<void>,
  onSettled: (hasFailed: boolean) => void,
): WriteQueue<State> {
  let pendingState: State | null = null;
  let isWriting = false;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  async function flushWrites(): Promise<void> {
    if (isWriting) return;
    clearTimeout(retryTimeoutId);
    isWriting = true;
    try {
      while (pendingState) {
        const state: State = pendingState;
        await writeState(state);
        if (pendingState === state) pendingState = null;
      }
      onSettled(false);
    } catch {
      retryTimeoutId = setTimeout(flushWrites, WRITE_RETRY_DELAY_MS);
      onSettled(true);
    } finally {
      isWriting = false;
    }
  }

  return {
    enqueueWrite(state) {
      pendingState = state;
      void flushWrites();
    },
    flushWrites,
  };
}
