import type { DailySession } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Glow } from "@/components/ui/Glow";
import { Icon } from "@/components/ui/Icon";
import { TouchablePanel } from "@/components/ui/Panel";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { formatCount, formatNumber } from "@/text/format";
import { useColors } from "@/theme/AppThemeProvider";
import { layout, maxFontScale, radius, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { CardFan } from "../table/CardFan";

const ITEMS_PER_MINUTE = 2;
const FAN_CARD_WIDTH_FRACTION = 0.15;

function describeSession(
  { itemKeys, dueCount, unseenCount }: DailySession,
  includesDuration: boolean,
): string {
  const refresherCount = itemKeys.length - dueCount - unseenCount;
  const parts = [
    `${dueCount} due`,
    unseenCount > 0 && `${unseenCount} new`,
    refresherCount > 0 && `${refresherCount} to refresh`,
    includesDuration && formatCount(Math.ceil(itemKeys.length / ITEMS_PER_MINUTE), "minute"),
  ];
  return parts.filter(Boolean).join(" · ");
}

interface DailyCardProps {
  readonly session: DailySession;
  readonly isDone: boolean;
  /** Every due item, including those that do not fit in `session`. */
  readonly dueCount: number;
}

export function DailyCard({ session, isDone, dueCount }: DailyCardProps): ReactNode {
  const { hero, cardFace, cardInk } = useColors();
  const { openPath } = useAppNavigation();
  const { columnWidth, pictureScale, isNarrow, isWide, hasLargeText } = useViewport();
  const description = isDone
    ? `Done for today${dueCount > 0 ? `\n${formatNumber(dueCount)} still due` : ""}`
    : describeSession(session, !isNarrow);
  return (
    <TouchablePanel
      label={`Start the Daily session, ${description}`}
      onPress={() => openPath("/daily")}
      style={[
        styles.card,
        isWide && { padding: spacing.xxl },
        { backgroundColor: hero.center, borderColor: hero.center },
      ]}
    >
      <Glow center={hero.center} edge={hero.edge} originX="80%" />
      <View style={styles.text}>
        <AppText variant="heading" color={hero.text}>
          Daily session
        </AppText>
        <View style={styles.description}>
          {isDone && !hasLargeText && (
            <Icon name="checkmark-circle" size={18} color={hero.secondaryText} />
          )}
          <AppText variant="detail" color={hero.secondaryText} style={styles.shrinking}>
            {description}
          </AppText>
        </View>
        <View
          style={[
            styles.start,
            { borderColor: cardFace },
            !isDone && { backgroundColor: cardFace },
          ]}
        >
          <AppText
            variant="button"
            color={isDone ? hero.text : cardInk.black}
            maxFontSizeMultiplier={maxFontScale.button}
          >
            {isDone ? "Start another" : "Start"}
          </AppText>
        </View>
      </View>
      {!hasLargeText && (
        <CardFan
          cards={["SA", "HQ", "CJ"]}
          cardWidth={Math.round((columnWidth * FAN_CARD_WIDTH_FRACTION) / pictureScale)}
        />
      )}
    </TouchablePanel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    overflow: "hidden",
  },
  text: { flex: 1, alignItems: "flex-start" },
  description: { maxWidth: "100%", flexDirection: "row", gap: spacing.xs },
  shrinking: { flexShrink: 1 },
  start: {
    minHeight: layout.minTouchSize,
    justifyContent: "center",
    marginTop: spacing.md,
    minWidth: 124,
    alignItems: "center",
    borderWidth: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
});
