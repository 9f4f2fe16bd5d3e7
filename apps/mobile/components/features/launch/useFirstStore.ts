import { useCallback, useSyncExternalStore } from "react";
import type { StorageControls, StorageStatus } from "@/storage/persistedStore";

export interface NamedStore {
  /** What the learner calls the store's content, as in "your progress". */
  readonly name: string;
  readonly store: StorageControls;
}

/** Returns the first of `stores` whose status satisfies `isMatch`, and re-renders when that changes. */
export function useFirstStore(
  stores: readonly NamedStore[],
  isMatch: (status: StorageStatus) => boolean,
): NamedStore | undefined {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFunctions = stores.map(({ store }) => store.status.subscribe(onChange));
      return () => {
        for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      };
    },
    [stores],
  );
  return useSyncExternalStore(subscribe, () =>
    stores.find(({ store }) => isMatch(store.status.getState())),
  );
}
