import { findPackLesson, LESSONS } from "@tenace/content";
import {
  getAccuracy,
  getCurrentStreak,
  getStatistics,
  type Progress,
} from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { Message } from "@/components/layout/Message";
import { Screen, ScreenBody } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppButton } from "@/components/ui/AppButton";
import { FigureTiles } from "@/components/ui/FigureTiles";
import { RowSection } from "@/components/ui/Section";
import { getLessonPath, getRoomPath } from "@/navigation/paths";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { useProgress } from "@/progress/useProgress";
import { useToday } from "@/services/services";
import { formatNumber, formatPercent } from "@/text/format";
import { ROOM_APPEARANCES } from "../room/roomAppearance";
import { CardFan } from "../table/CardFan";
import { AccuracyRow } from "./AccuracyRow";
import { ActivityCalendar } from "./ActivityCalendar";

function EmptyProgress(): ReactNode {
  const { openPath } = useAppNavigation();
  const [firstLesson] = LESSONS;
  return (
    <>
      <Message
        picture={<CardFan cards={["SA", "HQ", "D7", "C2"]} cardWidth={76} />}
        title="It starts with one lesson"
        detail="Your streak, your practice days and the topics worth another look will appear here."
      />
      {firstLesson && (
        <AppButton
          label="Start your first lesson"
          onPress={() => openPath(getLessonPath(firstLesson.id))}
        />
      )}
    </>
  );
}

function ProgressReport({ progress }: { progress: Progress }): ReactNode {
  const { openPath } = useAppNavigation();
  const today = useToday();
  const { lifetimeTally, roomTallies, weakestTopics } = getStatistics(progress);
  const figures = [
    { label: "Day streak", value: formatNumber(getCurrentStreak(progress.streak, today)) },
    { label: "Longest", value: formatNumber(progress.streak.longest) },
    {
      label: "Correct",
      value: lifetimeTally.answerCount > 0 ? formatPercent(getAccuracy(lifetimeTally)) : "–",
    },
  ];
  return (
    <>
      <FigureTiles figures={figures} />
      <ActivityCalendar progress={progress} today={today} />
      {weakestTopics.length > 0 && (
        <RowSection title="Worth another look">
          {weakestTopics.map(({ quiz, ...tally }) => {
            const lesson = findPackLesson(quiz.packId, "cards") ?? quiz;
            return (
              <AccuracyRow
                key={quiz.id}
                title={quiz.loadPack().title}
                tally={tally}
                tint={ROOM_APPEARANCES[quiz.roomId].tint}
                onPress={() => openPath(getLessonPath(lesson.id))}
              />
            );
          })}
        </RowSection>
      )}
      {roomTallies.length > 0 && (
        <RowSection title="Accuracy by room">
          {roomTallies.map(({ room, ...tally }) => (
            <AccuracyRow
              key={room.id}
              title={room.title}
              tally={tally}
              tint={ROOM_APPEARANCES[room.id].tint}
              onPress={() => openPath(getRoomPath(room.id))}
            />
          ))}
        </RowSection>
      )}
    </>
  );
}

export function ProgressScreen(): ReactNode {
  const progress = useProgress();
  const isEmpty = progress.dayTotals.length === 0;
  return (
    <Screen>
      <ScreenHeader title="Progress" />
      <ScreenBody isCentered={isEmpty}>
        {isEmpty ? <EmptyProgress /> : <ProgressReport progress={progress} />}
      </ScreenBody>
    </Screen>
  );
}
