import { QueryClient } from "@tanstack/react-query";

/** `Billing` detects being offline itself, and a purchase must never be retried automatically. */
const STORE_CALL_OPTIONS = { networkMode: "always", retry: false, gcTime: 0 } as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: STORE_CALL_OPTIONS, mutations: STORE_CALL_OPTIONS },
  });
}
