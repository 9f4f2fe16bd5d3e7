import type { ReactNode } from "react";
import { AdvancedTablesScreen } from "@/components/features/room/AdvancedTablesScreen";
import { PlusGate } from "@/navigation/PlusGate";

export default function AdvancedTablesRoute(): ReactNode {
  return (
    <PlusGate path="/advanced">
      <AdvancedTablesScreen />
    </PlusGate>
  );
}
