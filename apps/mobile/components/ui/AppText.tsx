import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { toSpokenText } from "@/text/spokenText";
import { useAppTheme } from "@/theme/AppThemeProvider";
import { getTextStyle } from "@/theme/textStyles";
import { MAX_SCALED_FONT_SIZE, maxFontScale, type TextVariant, textVariants } from "@/theme/tokens";
import { renderSymbols } from "./renderSymbols";

export interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  /** Overrides the theme's text color, for suit symbols too. */
  readonly color?: string;
  readonly isSecondary?: boolean;
  readonly isCentered?: boolean;
  /** A size for text inside a drawing, which the system text size does not scale. */
  readonly fixedSize?: number;
}

/**
 * All text goes through here, for its baseline, its suit symbols and their spoken form. It applies
 * the system text size itself, because Android's `maxFontSizeMultiplier` does not limit line height.
 */
export function AppText({
  variant = "body",
  color,
  isSecondary = false,
  isCentered = false,
  fixedSize,
  maxFontSizeMultiplier,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const theme = useAppTheme();
  const isString = typeof children === "string";
  const spokenText = isString ? toSpokenText(children) : undefined;
  const { fontSize } = textVariants[variant];
  const maxScale = Math.min(
    maxFontSizeMultiplier ?? maxFontScale.text,
    MAX_SCALED_FONT_SIZE / fontSize,
  );
  const scale = fixedSize ? fixedSize / fontSize : Math.min(theme.fontScale, maxScale);
  const themeColor = isSecondary ? theme.colors.secondaryText : theme.colors.text;
  return (
    <Text
      aria-label={spokenText === children ? undefined : spokenText}
      allowFontScaling={false}
      style={[
        getTextStyle(variant, scale, color ?? themeColor),
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    >
      {isString ? renderSymbols(children, color ? null : theme) : children}
    </Text>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: "center" } });
