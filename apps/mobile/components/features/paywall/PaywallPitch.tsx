import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { CardFan } from "../table/CardFan";
import { PLUS_FEATURES } from "./plusFeatures";

export function PaywallPitch(): ReactNode {
  const { isNarrow, hasLargeText } = useViewport();
  return (
    <View style={styles.pitch}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            Tenace Plus
          </AppText>
          <AppText variant="row" isSecondary>
            The four rooms stay free.
          </AppText>
        </View>
        {!hasLargeText && <CardFan cards={["SA", "SQ"]} cardWidth={isNarrow ? 44 : 60} />}
      </View>
      {Object.values(PLUS_FEATURES).map(({ icon, tint, benefit }) => (
        <View key={benefit} style={styles.row}>
          <TintedIcon icon={icon} tint={tint} size={34} />
          <AppText style={styles.text}>{benefit}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: "center", gap: spacing.sm, marginBottom: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
