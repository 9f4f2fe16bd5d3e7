import { Redirect, router, useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";
import { resolveGatedPath } from "@/billing/gate";
import { useHasPlus } from "@/billing/useEntitlement";

interface PlusGateProps {
  readonly path: string;
  /** A drill that was opened with Plus continues after a lapse. */
  readonly isDrill?: boolean;
  readonly children: ReactNode;
}

/** Clears the history first, because each paid screen in it would show a Paywall of its own. */
function LapseRedirect({ paywallPath }: { paywallPath: string }): null {
  useFocusEffect(
    useCallback(() => {
      router.dismissTo("/");
      router.navigate(paywallPath);
    }, [paywallPath]),
  );
  return null;
}

/** Replaces a locked route with the Paywall, however the route was reached. */
export function PlusGate({ path, isDrill = false, children }: PlusGateProps): ReactNode {
  const hasPlus = useHasPlus();
  const [hadPlusOnMount] = useState(hasPlus);
  const gatedPath = resolveGatedPath(path, hasPlus || (isDrill && hadPlusOnMount));
  if (gatedPath === path) return children;
  return hadPlusOnMount ? <LapseRedirect paywallPath={gatedPath} /> : <Redirect href={gatedPath} />;
}
