import type { Lesson } from "@tenace/content";
import type { LessonProgress } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { isGoodScore } from "@/components/features/results/ScoreHero";
import { Chip } from "@/components/ui/Chip";
import { TouchableRow } from "@/components/ui/Row";
import { type IconAppearance, TintedIcon } from "@/components/ui/TintedIcon";
import { formatCount } from "@/text/format";
import { joinWords } from "@/text/lineBreaks";
import type { TintName } from "@/theme/palettes";
import { useViewport } from "@/theme/useViewport";

interface LessonState {
  readonly lesson: Lesson;
  readonly lessonProgress: LessonProgress | undefined;
  readonly isNext: boolean;
  readonly isLocked: boolean;
}

interface LessonStatus extends IconAppearance {
  readonly chipTint?: TintName;
  readonly chipLabel?: string;
  readonly spokenStatus?: string;
}

function getLessonStatus({ lesson, lessonProgress, isNext, isLocked }: LessonState): LessonStatus {
  if (isLocked)
    return {
      icon: "lock-closed",
      tint: "gold",
      chipLabel: "Plus",
      spokenStatus: "locked, needs Plus",
    };
  if (isNext) return { icon: "play", tint: "blue", chipLabel: "Up next", spokenStatus: "up next" };
  if (!lessonProgress?.completed)
    return { icon: lesson.kind === "cards" ? "book-outline" : "help", tint: "neutral" };
  if (lesson.kind === "cards")
    return { icon: "checkmark", tint: "green", spokenStatus: "completed" };
  const itemCount = lesson.loadPack().items.length;
  return {
    icon: "checkmark",
    tint: "green",
    chipTint: isGoodScore({ answerCount: itemCount, correctCount: lessonProgress.bestScore })
      ? "green"
      : "neutral",
    chipLabel: `${lessonProgress.bestScore}/${itemCount}`,
    spokenStatus: `best score ${lessonProgress.bestScore} of ${itemCount}`,
  };
}

export function LessonRow({ onPress, ...state }: LessonState & { onPress: () => void }): ReactNode {
  const { title, items, coachingCards = [] } = state.lesson.loadPack();
  const { icon, tint, chipTint = tint, chipLabel, spokenStatus } = getLessonStatus(state);
  const { hasLargeText, isNarrow } = useViewport();
  // The row omits its icon at this size, so a chip shows completion instead.
  const statusLabel =
    chipLabel ?? (hasLargeText && isNarrow && state.lessonProgress?.completed && "Done");
  const separator = hasLargeText ? "\n" : " · ";
  const detail =
    state.lesson.kind === "cards"
      ? `Coaching cards${separator}${joinWords(formatCount(coachingCards.length, "card"))}`
      : `Quiz${separator}${joinWords(formatCount(items.length, "question"))}`;
  return (
    <TouchableRow
      title={title}
      detail={detail}
      spokenStatus={spokenStatus}
      onPress={onPress}
      leading={<TintedIcon icon={icon} tint={tint} size={34} isRound />}
      status={statusLabel && <Chip label={statusLabel} tint={chipTint} />}
    />
  );
}
