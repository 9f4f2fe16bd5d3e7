import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { requiresPlus } from "@/billing/gate";
import { PaywallScreen } from "@/components/features/paywall/PaywallScreen";

export default function PaywallRoute(): ReactNode {
  const { next } = useLocalSearchParams();
  // A deep link can set `next` to anything, so only the app's own paid paths are followed.
  return (
    <PaywallScreen nextPath={typeof next === "string" && requiresPlus(next) ? next : undefined} />
  );
}
