import {
  addDays,
  type Day,
  REVIEW_INTERVAL_DAYS,
  type ReviewChange,
  type ReviewEntry,
} from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { useToday } from "@/services/services";
import { formatMonthAndDay } from "@/text/format";
import { joinWords } from "@/text/lineBreaks";

export function describeStage(stage: number): string {
  return `Stage ${stage} of ${REVIEW_INTERVAL_DAYS.length - 1}`;
}

function describeSchedule({ dueAt, stage }: ReviewEntry, today: Day): string {
  const date = joinWords(formatMonthAndDay(dueAt));
  if (stage > 0) return `${describeStage(stage)} · Next review ${date}`;
  return `Next review ${dueAt === addDays(today, 1) ? "tomorrow," : "on"} ${date}`;
}

/** Says when the item comes back, or that it has retired from review. */
export function ReviewNote({ change }: { change: ReviewChange }): ReactNode {
  const today = useToday();
  if (change.kind === "unchanged") return null;
  return (
    <ChipGroup>
      {change.kind === "retired" ? (
        <Chip
          tint="green"
          icon="ribbon-outline"
          label="You know this one. It is retired from review."
        />
      ) : (
        <Chip tint="pink" icon="refresh" label={describeSchedule(change.entry, today)} />
      )}
    </ChipGroup>
  );
}
