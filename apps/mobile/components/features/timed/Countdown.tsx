import { TIMED_DURATION_MS } from "@tenace/learning-engine";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { AppText } from "@/components/ui/AppText";
import { Ring } from "@/components/ui/Ring";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useServices } from "@/services/services";
import { formatCount } from "@/text/format";
import { textVariants } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";

const SECOND_MS = 1000;
const POLL_INTERVAL_MS = 100;
const WARNING_SECONDS = 10;

interface CountdownProps {
  /** On the monotonic clock. */
  readonly deadlineMs: number;
  readonly onExpire: () => void;
}

/** Reads the clock instead of counting ticks, and keeps its state to itself so that only it re-renders. */
export function Countdown({ deadlineMs, onExpire }: CountdownProps): ReactNode {
  const { clock } = useServices();
  const { isShort } = useViewport();
  const [remainingSeconds, setRemainingSeconds] = useState(TIMED_DURATION_MS / SECOND_MS);
  const pollClock = useEffectEvent(() => {
    const remainingMs = deadlineMs - clock.getMonotonicMs();
    if (remainingMs > 0) setRemainingSeconds(Math.ceil(remainingMs / SECOND_MS));
    else onExpire();
  });
  useEffect(() => {
    const intervalId = setInterval(pollClock, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  const isEnding = remainingSeconds <= WARNING_SECONDS;
  useAnnouncement(isEnding ? `${WARNING_SECONDS} seconds left` : null);

  return (
    <Ring
      label={`${formatCount(remainingSeconds, "second")} left`}
      size={isShort ? 52 : 80}
      tint={isEnding ? "red" : "orange"}
      fraction={(remainingSeconds * SECOND_MS) / TIMED_DURATION_MS}
      initialFraction={1}
      durationMs={SECOND_MS}
    >
      <AppText variant="title" fixedSize={textVariants[isShort ? "subheading" : "title"].fontSize}>
        {remainingSeconds}
      </AppText>
    </Ring>
  );
}
