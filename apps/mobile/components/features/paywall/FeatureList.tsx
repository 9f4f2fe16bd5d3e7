import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { maxFontScale, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { PLUS_FEATURES } from "./plusFeatures";

const FEATURE_SUMMARY =
  "Plus adds endless hands, mistake review, the 90-second challenge, extra sets and three Advanced\u00a0Tables.";

export function FeatureList(): ReactNode {
  const { isTall, isShort, hasMinimalHeight } = useViewport();
  if (hasMinimalHeight)
    return (
      <AppText variant="detail" maxFontSizeMultiplier={maxFontScale.button}>
        {FEATURE_SUMMARY}
      </AppText>
    );
  return (
    <View style={[styles.list, isShort && { gap: spacing.xs }]}>
      {Object.values(PLUS_FEATURES).map(({ icon, tint, benefit }) => (
        <View key={benefit} style={styles.row}>
          <TintedIcon icon={icon} tint={tint} size={isTall ? 34 : 28} />
          <AppText variant={isTall ? "body" : "row"} style={styles.text}>
            {benefit}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingBottom: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
