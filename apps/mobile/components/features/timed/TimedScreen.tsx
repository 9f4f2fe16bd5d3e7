import { type ReactNode, useState } from "react";
import { PlusGate } from "@/navigation/PlusGate";
import { TimedRun } from "./TimedRun";
import { TimedStart } from "./TimedStart";

/** Only the start screen is gated, so that a lapse does not interrupt a run. */
export function TimedScreen(): ReactNode {
  const [hasStarted, setHasStarted] = useState(false);
  if (hasStarted) return <TimedRun onPlayAgain={() => setHasStarted(false)} />;
  return (
    <PlusGate path="/timed">
      <TimedStart onStart={() => setHasStarted(true)} />
    </PlusGate>
  );
}
