import { type Lesson, listRoomLessons, type Room } from "@tenace/content";
import { findLessonProgress, getRoomProgress } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { useHasPlus } from "@/billing/useEntitlement";
import { PLUS_FEATURES } from "@/components/features/paywall/plusFeatures";
import { Screen, ScreenBody, ScreenFooter } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppButton } from "@/components/ui/AppButton";
import { AppText } from "@/components/ui/AppText";
import { Meter } from "@/components/ui/Meter";
import { Row } from "@/components/ui/Row";
import { RowSection } from "@/components/ui/Section";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { getLessonPath } from "@/navigation/paths";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { useProgress } from "@/progress/useProgress";
import { formatCount } from "@/text/format";
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { LessonRow } from "./LessonRow";
import { ROOM_APPEARANCES } from "./roomAppearance";

export function RoomScreen({ room }: { room: Room }): ReactNode {
  const { goBack, openPath } = useAppNavigation();

  const progress = useProgress();
  const { hasLargeText, isNarrow } = useViewport();
  const hasPlus = useHasPlus();
  const { completedCount, lessonCount, percent, nextLesson } = getRoomProgress(progress, room.id);
  const appearance = ROOM_APPEARANCES[room.id];
  const lessons = listRoomLessons(room.id);
  const extraSets = lessons.filter((lesson) => lesson.isExtra);

  function renderLesson(lesson: Lesson): ReactNode {
    return (
      <LessonRow
        key={lesson.id}
        lesson={lesson}
        lessonProgress={findLessonProgress(progress, lesson.id)}
        isNext={lesson === nextLesson}
        isLocked={lesson.tier === "plus" && !hasPlus}
        onPress={() => openPath(getLessonPath(lesson.id))}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={room.title} onBack={goBack} />
      <ScreenBody reachesBottomEdge={!nextLesson}>
        <Row
          title={room.goal}
          titleVariant={hasLargeText || isNarrow ? "rowTitle" : "subheading"}
          detail={`${completedCount} of ${formatCount(lessonCount, "lesson")}`}
          leading={<TintedIcon {...appearance} size={56} />}
        >
          <Meter fraction={percent / 100} tint={appearance.tint} />
        </Row>
        <RowSection title="Lessons">
          {lessons.filter((lesson) => !lesson.isExtra).map(renderLesson)}
        </RowSection>
        {extraSets.length > 0 && (
          <RowSection title={PLUS_FEATURES.extraSets.title}>
            {extraSets.map(renderLesson)}
          </RowSection>
        )}
      </ScreenBody>
      {nextLesson && (
        <ScreenFooter>
          {completedCount > 0 && !hasLargeText && (
            <AppText
              variant="row"
              isSecondary
              isCentered
              style={{ marginTop: spacing.sm }}
            >{`Up next: ${nextLesson.loadPack().title}`}</AppText>
          )}
          <AppButton
            label={completedCount === 0 ? "Start the first lesson" : "Continue"}
            onPress={() => openPath(getLessonPath(nextLesson.id))}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
