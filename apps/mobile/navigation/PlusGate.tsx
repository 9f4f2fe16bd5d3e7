import { Redirect } from "expo-router";
import { type ReactNode, useState } from "react";
import { resolveGatedPath } from "@/billing/gate";
import { useHasPlus } from "@/billing/useEntitlement";

interface PlusGateProps {
  readonly path: string;
  /** A drill that was opened with Plus continues after a lapse. */
  readonly isDrill?: boolean;
  readonly children: ReactNode;
}

/** Replaces a locked route with the Paywall, however the route was reached. */
export function PlusGate({ path, isDrill = false, children }: PlusGateProps): ReactNode {
  const hasPlus = useHasPlus();
  const [hadPlusOnMount] = useState(hasPlus);
  const gatedPath = resolveGatedPath(path, hasPlus || (isDrill && hadPlusOnMount));
  return gatedPath === path ? children : <Redirect href={gatedPath} />;
}
