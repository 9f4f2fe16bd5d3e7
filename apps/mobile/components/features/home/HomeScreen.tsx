import { listRooms } from "@tenace/content";
import {
  buildDailySession,
  getCurrentStreak,
  getReviewQueue,
  isDailyPracticeDone,
} from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useHasPlus } from "@/billing/useEntitlement";
import { Screen, ScreenBody } from "@/components/layout/Screen";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { useProgress } from "@/progress/useProgress";
import { useToday } from "@/services/services";
import { formatCount } from "@/text/format";
import { useColors } from "@/theme/AppThemeProvider";
import { layout, maxFontScale, radius, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { RoomTile } from "../room/RoomTile";
import { DailyCard } from "./DailyCard";
import { PlusTiles } from "./PlusTiles";

function StreakBadge({ dayCount }: { dayCount: number }): ReactNode {
  const { foreground, background } = useColors().tints[dayCount > 0 ? "orange" : "neutral"];
  const text = formatCount(dayCount, "day");
  return (
    <View
      accessible
      role="group"
      aria-label={`Streak: ${text}`}
      style={[styles.streak, { backgroundColor: background }]}
    >
      <Icon name={dayCount > 0 ? "flame" : "flame-outline"} size={18} color={foreground} />
      <AppText variant="rowTitle" color={foreground} maxFontSizeMultiplier={maxFontScale.grid}>
        {text}
      </AppText>
    </View>
  );
}

export function HomeScreen(): ReactNode {
  const { openPath } = useAppNavigation();
  const { isWide, pictureScale, hasLargeText } = useViewport();
  const gap = isWide ? spacing.lg : spacing.sm;
  const progress = useProgress();
  const today = useToday();
  const hasPlus = useHasPlus();
  const session = buildDailySession(progress, today, hasPlus);
  const dueCount = getReviewQueue(progress, today, hasPlus).dueEntries.length;
  return (
    <Screen>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={pictureScale}
          style={styles.wordmark}
        >
          Tenace
        </AppText>
        <StreakBadge dayCount={getCurrentStreak(progress.streak, today)} />
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => openPath("/settings")}
        />
      </View>
      <ScreenBody gap={gap}>
        <DailyCard
          session={session}
          isDone={isDailyPracticeDone(progress, today, session)}
          dueCount={dueCount}
        />
        <View style={[styles.rooms, { gap }]}>
          {listRooms("free").map((room) => (
            <RoomTile
              key={room.id}
              room={room}
              progress={progress}
              style={{ flexGrow: 1, flexBasis: hasLargeText ? "100%" : "45%" }}
            />
          ))}
        </View>
        <PlusTiles gap={gap} hasPlus={hasPlus} dueCount={dueCount} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingLeft: layout.pageMargin,
    paddingRight: spacing.sm,
  },
  wordmark: { flex: 1 },
  streak: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
  },
  rooms: {
    flexGrow: 2,
    alignContent: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
  },
});
