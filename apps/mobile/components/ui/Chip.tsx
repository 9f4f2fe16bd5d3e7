import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import type { TintName } from "@/theme/palettes";
import { radius, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface ChipProps {
  readonly label: string;
  readonly tint: TintName;
  readonly icon?: IconName;
  readonly maxFontSizeMultiplier?: number;
}

export function Chip({ label, tint, icon, maxFontSizeMultiplier }: ChipProps): ReactNode {
  const { foreground, background } = useColors().tints[tint];
  const { hasLargeText } = useViewport();
  return (
    <View
      style={[styles.chip, hasLargeText && { gap: spacing.sm }, { backgroundColor: background }]}
    >
      {icon && <Icon name={icon} size={hasLargeText ? 22 : 14} color={foreground} />}
      <AppText
        variant="detailBold"
        color={foreground}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

export function ChipGroup({
  isCentered = false,
  children,
}: {
  isCentered?: boolean;
  children: ReactNode;
}): ReactNode {
  return <View style={[styles.group, isCentered && styles.centered]}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  centered: { justifyContent: "center" },
});
