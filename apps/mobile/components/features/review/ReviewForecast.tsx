import { type Day, getReviewForecast, type ReviewEntry } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Panel, PanelHeading } from "@/components/ui/Panel";
import { formatNumber, formatWeekday } from "@/text/format";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, radius, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;

export function ReviewForecast({
  upcomingEntries,
  today,
}: {
  upcomingEntries: readonly ReviewEntry[];
  today: Day;
}): ReactNode {
  const colors = useColors();
  const { pictureScale } = useViewport();
  const forecast = getReviewForecast(upcomingEntries, today);
  const maxDueCount = Math.max(1, ...forecast.map(({ dueCount }) => dueCount));
  return (
    <Panel>
      <PanelHeading
        title={`${formatNumber(upcomingEntries.length)} not yet due`}
        detail="Next 7 days"
      />
      <View style={styles.chart}>
        {forecast.map(({ day, dueCount }) => (
          <View
            key={day}
            accessible
            role="group"
            aria-label={`${formatWeekday(day)}: ${dueCount} due`}
            style={styles.column}
          >
            {dueCount > 0 && (
              <AppText variant="detailBold" maxFontSizeMultiplier={maxFontScale.grid}>
                {dueCount}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * dueCount) / maxDueCount),
                  backgroundColor: dueCount > 0 ? colors.tints.pink.foreground : colors.border,
                },
              ]}
            />
            <AppText variant="detail" isSecondary maxFontSizeMultiplier={pictureScale}>
              {formatWeekday(day).slice(0, 3)}
            </AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xs },
  column: { flex: 1, alignItems: "center", gap: spacing.xs },
  bar: { width: "88%", borderRadius: radius.card },
});
