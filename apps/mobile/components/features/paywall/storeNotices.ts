import type { StoreOutcome } from "@/billing/useStoreActions";
import type { NoticeContent } from "@/components/ui/Notice";

export const STORE_NOTICES: Record<StoreOutcome, NoticeContent> = {
  Purchased: { icon: "checkmark-circle", tint: "green", message: "Plus is unlocked" },
  Restored: { icon: "checkmark-circle", tint: "green", message: "Purchase restored" },
  NothingToRestore: {
    icon: "information-circle",
    tint: "blue",
    message: "We found no purchase to restore on this store account.",
  },
  Cancelled: {
    icon: "information-circle",
    tint: "blue",
    message: "Canceled. Nothing has changed.",
  },
  Pending: {
    icon: "hourglass-outline",
    tint: "gold",
    message: "Your purchase is waiting for approval. Plus unlocks as soon as it is approved.",
  },
  Declined: {
    icon: "alert-circle",
    tint: "red",
    message: "The store declined the purchase. Check your payment method and try again.",
  },
  StoreUnreachable: { icon: "cloud-offline", tint: "red", message: "Store unreachable, try again" },
};
