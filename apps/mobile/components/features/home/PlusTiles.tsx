import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { TouchablePanel } from "@/components/ui/Panel";
import { Row, RowChevron } from "@/components/ui/Row";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { PLUS_FEATURES } from "../paywall/plusFeatures";

const MODES = [
  { id: "endless", shortTitle: "Endless" },
  { id: "review", shortTitle: "Review" },
  { id: "timed", shortTitle: "Timed" },
] as const;

const MAX_BADGE_COUNT = 99;

/** The paid modes and the Advanced Tables, padlocked without Plus. */
export function PlusTiles({
  hasPlus,
  dueCount,
  gap,
}: {
  gap: number;
  hasPlus: boolean;
  dueCount: number;
}): ReactNode {
  const { tints } = useColors();
  const { openPath } = useAppNavigation();
  const { hasLargeText } = useViewport();
  const lockSuffix = hasPlus ? "" : ", locked, needs Plus";
  return (
    <>
      <View style={[styles.modes, { gap }]}>
        {MODES.map(({ id, shortTitle }) => {
          const { title, icon, tint } = PLUS_FEATURES[id];
          const hasDueBadge = hasPlus && id === "review" && dueCount > 0;
          return (
            <TouchablePanel
              key={id}
              label={hasDueBadge ? `${title}, ${dueCount} due` : title + lockSuffix}
              onPress={() => openPath(`/${id}`)}
              style={[styles.mode, { flexBasis: hasLargeText ? "45%" : 0 }]}
            >
              <View style={styles.topRow}>
                <Icon name={icon} size={26} color={tints[tint].foreground} />
                {!hasPlus && <Icon name="lock-closed" size={16} />}
                {hasDueBadge && (
                  <Chip
                    maxFontSizeMultiplier={maxFontScale.grid}
                    tint={tint}
                    label={dueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(dueCount)}
                  />
                )}
              </View>
              <AppText variant="rowTitle">{shortTitle}</AppText>
            </TouchablePanel>
          );
        })}
      </View>
      <TouchablePanel
        label={PLUS_FEATURES.advanced.title + lockSuffix}
        onPress={() => openPath("/advanced")}
        style={styles.advanced}
      >
        <Row
          title={PLUS_FEATURES.advanced.title}
          detail="Conventions, play, duplicate"
          leading={<TintedIcon {...PLUS_FEATURES.advanced} />}
          status={!hasPlus && <Chip tint="gold" icon="lock-closed" label="Plus" />}
          trailing={hasPlus && <RowChevron />}
        />
      </TouchablePanel>
    </>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: "row", flexWrap: "wrap" },
  mode: { flexGrow: 1, justifyContent: "space-between", gap: spacing.xs, padding: spacing.md },
  topRow: {
    minHeight: 28,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  advanced: { paddingVertical: 0, paddingHorizontal: spacing.md },
});
