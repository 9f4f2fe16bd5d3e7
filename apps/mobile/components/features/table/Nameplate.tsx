import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useColors } from "@/theme/AppThemeProvider";
import type { Tint } from "@/theme/palettes";
import { maxFontScale, radius, spacing } from "@/theme/tokens";

/** The label above a hand of cards. */
export function Nameplate({ text, tint }: { text: string; tint?: Tint }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.nameplate, { backgroundColor: tint?.background ?? colors.tablePanel }]}>
      <AppText
        variant="detailBold"
        maxFontSizeMultiplier={maxFontScale.grid}
        color={tint?.foreground ?? colors.secondaryText}
        isCentered
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  nameplate: {
    alignSelf: "center",
    marginHorizontal: spacing.xs,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs / 2,
    borderRadius: radius.chip,
  },
});
