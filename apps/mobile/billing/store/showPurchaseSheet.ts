import type {
  StoreBillingModule,
  StorePurchaseRequest,
  StorePurchaseResult,
} from "@/modules/store-billing";

export const CALLBACK_TIMEOUT_MS = 5000;

/**
 * Resolves with null if no result arrives within `CALLBACK_TIMEOUT_MS` of the sheet closing.
 * Play can drop its callback when the app is backgrounded during a purchase.
 */
export async function showPurchaseSheet(
  store: StoreBillingModule,
  request: StorePurchaseRequest,
): Promise<StorePurchaseResult | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let subscription: { remove(): void } | undefined;
  const callbackTimeout = new Promise<null>((resolve) => {
    subscription = store.addListener("onPurchaseSheetClosed", () => {
      timer ??= setTimeout(() => resolve(null), CALLBACK_TIMEOUT_MS);
    });
  });

  try {
    return await Promise.race([store.purchase(request), callbackTimeout]);
  } finally {
    subscription?.remove();
    clearTimeout(timer);
  }
}
