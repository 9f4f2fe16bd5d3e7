import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import type { Palette, Tint } from "@/theme/palettes";
import { layout, maxFontScale, radius, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Emphasis = "primary" | "secondary" | "destructive";

export interface AppButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly emphasis?: Emphasis;
  readonly icon?: IconName;
  readonly isDisabled?: boolean;
  /** Shows a spinner and disables the button. */
  readonly isBusy?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

function getButtonTint(emphasis: Emphasis, colors: Palette): Tint {
  if (emphasis === "destructive") return colors.tints.red;
  if (emphasis === "secondary") return { foreground: colors.text, background: colors.page };
  return { foreground: colors.onPrimary, background: colors.primary };
}

export function AppButton({
  label,
  onPress,
  emphasis = "primary",
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: AppButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = getButtonTint(emphasis, colors);
  const { isVeryShort, pictureScale } = useViewport();
  const minHeight = isVeryShort ? layout.minTouchSize : layout.buttonHeight * pictureScale;
  const borderColor = emphasis === "secondary" ? colors.strongBorder : background;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        { minHeight, backgroundColor: background, borderColor },
        isDisabled && !isBusy && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-label="Please wait" color={foreground} />}
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <AppText
        variant="button"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={maxFontScale.button}
        style={styles.label}
      >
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
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
