import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";
import { toSpokenText } from "@/text/spokenText";
import { useAppTheme } from "@/theme/AppThemeProvider";
import { maxFontScale, type TextVariant, textVariants } from "@/theme/tokens";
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

/** League Spartan's capitals sit this far above the center of the line. */
const BASELINE_OFFSET_EM = 0.08;

const variantStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(textVariants).map(([name, style]): [string, TextStyle] => [
      name,
      { ...style, top: style.fontSize * BASELINE_OFFSET_EM, includeFontPadding: false },
    ]),
  ),
);

/** All text goes through here, for its baseline, its suit symbols and their spoken form. */
export function AppText({
  variant = "body",
  color,
  isSecondary = false,
  isCentered = false,
  fixedSize,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const theme = useAppTheme();
  const isString = typeof children === "string";
  const spokenText = isString ? toSpokenText(children) : undefined;
  return (
    <Text
      aria-label={spokenText === children ? undefined : spokenText}
      maxFontSizeMultiplier={fixedSize ? maxFontScale.fixed : maxFontScale.text}
      style={[
        variantStyles[variant],
        { color: color ?? (isSecondary ? theme.colors.secondaryText : theme.colors.text) },
        isCentered && styles.centered,
        fixedSize !== undefined && {
          fontSize: fixedSize,
          lineHeight: Math.round(fixedSize * 1.1),
          top: fixedSize * BASELINE_OFFSET_EM,
        },
        style,
      ]}
      {...textProps}
    >
      {isString ? renderSymbols(children, color ? null : theme) : children}
    </Text>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: "center" } });
