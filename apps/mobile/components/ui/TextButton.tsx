import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, spacing } from "@/theme/tokens";
import type { AppButtonProps } from "./AppButton";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** A quiet button for a secondary action. */
export function TextButton({
  label,
  onPress,
  icon,
  isDisabled = false,
  isBusy = false,
}: Omit<AppButtonProps, "emphasis" | "style">): ReactNode {
  const colors = useColors();
  const color = isDisabled ? colors.secondaryText : colors.tints.blue.foreground;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={styles.button}
    >
      {isBusy && <ActivityIndicator aria-label="Please wait" color={color} />}
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="rowTitle" color={color} maxFontSizeMultiplier={maxFontScale.button}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
