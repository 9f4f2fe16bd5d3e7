import { getCurrentStreak, listRecentDayTotals } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Panel, PanelHeading } from "@/components/ui/Panel";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { useProgress } from "@/progress/useProgress";
import { useToday } from "@/services/services";
import { formatNumber, formatWeekday } from "@/text/format";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, radius, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";

const DAY_SIZE = 32;

/** The current streak, with this week's marked days. */
export function StreakWeek(): ReactNode {
  const colors = useColors();
  const progress = useProgress();
  const size = Math.round(DAY_SIZE * useViewport().pictureScale);
  const today = useToday();
  return (
    <Panel>
      <PanelHeading
        title={`${formatNumber(getCurrentStreak(progress.streak, today))}-day streak`}
      />
      <View style={styles.week}>
        {listRecentDayTotals(progress, today, 1).map(({ day, isMarked }) => (
          <View
            key={day}
            accessible
            role="group"
            aria-label={`${formatWeekday(day)}: ${isMarked ? "done" : "not done"}`}
            style={styles.day}
          >
            {isMarked ? (
              <TintedIcon icon="flame" tint="orange" size={DAY_SIZE} isRound />
            ) : (
              <View
                style={[
                  styles.unmarked,
                  { width: size, height: size, backgroundColor: colors.tints.neutral.background },
                ]}
              />
            )}
            <AppText
              variant={day === today ? "detailBold" : "detail"}
              isSecondary={day !== today}
              maxFontSizeMultiplier={maxFontScale.grid}
            >
              {formatWeekday(day).charAt(0)}
            </AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row", justifyContent: "space-between" },
  day: { alignItems: "center", gap: spacing.xs },
  unmarked: { borderRadius: radius.round },
});
