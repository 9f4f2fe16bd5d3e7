import {
  DAYS_PER_WEEK,
  type Day,
  type DayTotal,
  listRecentDayTotals,
  type Progress,
  sumTallies,
} from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Panel, PanelHeading } from "@/components/ui/Panel";
import { formatCount, formatMonthAndDay, formatWeekday } from "@/text/format";
import { useColors } from "@/theme/AppThemeProvider";
import type { Palette, Tint } from "@/theme/palettes";
import { maxFontScale, radius, spacing } from "@/theme/tokens";

const WEEK_COUNT = 5;
const MEDIUM_ANSWER_COUNT = 10;
const HIGH_ANSWER_COUNT = 20;

function getActivityTint({ answerCount, isMarked }: DayTotal, colors: Palette): Tint | null {
  if (answerCount >= HIGH_ANSWER_COUNT) return colors.activity.high;
  if (answerCount >= MEDIUM_ANSWER_COUNT) return colors.activity.medium;
  return answerCount > 0 || isMarked ? colors.activity.low : null;
}

function CalendarDay({ total, today }: { total: DayTotal; today: Day }): ReactNode {
  const colors = useColors();
  const { day, answerCount } = total;
  const tint = getActivityTint(total, colors);
  const backgroundColor =
    tint?.background ?? (day > today ? colors.surface : colors.tints.neutral.background);
  return (
    <View
      accessible
      role="group"
      aria-label={`${formatMonthAndDay(day)}: ${formatCount(answerCount, "answer")}`}
      style={styles.cell}
    >
      <View
        style={[
          styles.day,
          { backgroundColor, borderColor: day === today ? colors.text : backgroundColor },
        ]}
      >
        <AppText
          variant={tint ? "detailBold" : "detail"}
          color={tint?.foreground}
          isSecondary
          maxFontSizeMultiplier={maxFontScale.grid}
        >
          {Number(day.slice(-2))}
        </AppText>
      </View>
    </View>
  );
}

/** The last five weeks. A stronger green means more answers on that day. */
export function ActivityCalendar({
  progress,
  today,
}: {
  progress: Progress;
  today: Day;
}): ReactNode {
  const totals = listRecentDayTotals(progress, today, WEEK_COUNT);
  return (
    <Panel>
      <PanelHeading
        title="Last five weeks"
        detail={formatCount(sumTallies(totals).answerCount, "answer")}
      />
      <View style={styles.grid}>
        {totals.slice(0, DAYS_PER_WEEK).map(({ day }) => (
          <AppText
            key={day}
            aria-hidden
            variant="detail"
            isSecondary
            isCentered
            maxFontSizeMultiplier={maxFontScale.grid}
            style={styles.cell}
          >
            {formatWeekday(day).charAt(0)}
          </AppText>
        ))}
        {totals.map((total) => (
          <CalendarDay key={total.day} total={total} today={today} />
        ))}
      </View>
      <AppText
        variant="detail"
        isSecondary
        isCentered
      >{`${formatMonthAndDay(totals[0]?.day ?? today)} to ${formatMonthAndDay(today)}`}</AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  // Just under a seventh, so that pixel rounding never wraps the last column.
  cell: { width: "14.25%", padding: spacing.xs / 2 },
  day: {
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.chip,
    borderWidth: 2,
  },
});
