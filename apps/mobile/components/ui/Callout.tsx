import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import { radius, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { Icon } from "./Icon";
import type { IconAppearance } from "./TintedIcon";

/** An aside within a panel or sheet, such as a tip. */
export function Callout({
  icon,
  tint,
  children,
}: IconAppearance & { children: ReactNode }): ReactNode {
  const colors = useColors();
  const { hasLargeText } = useViewport();
  return (
    <View
      style={[
        styles.callout,
        !hasLargeText && styles.horizontal,
        { backgroundColor: colors.inset },
      ]}
    >
      <Icon name={icon} color={colors.tints[tint].foreground} />
      <View style={!hasLargeText && styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: "row", alignItems: "center" },
  callout: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.button,
  },
  content: { flex: 1 },
});
