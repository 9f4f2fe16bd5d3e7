import type { ReactNode } from "react";
import { EndlessScreen } from "@/components/features/endless/EndlessScreen";
import { PlusGate } from "@/navigation/PlusGate";

export default function EndlessRoute(): ReactNode {
  return (
    <PlusGate path="/endless" isDrill>
      <EndlessScreen />
    </PlusGate>
  );
}
