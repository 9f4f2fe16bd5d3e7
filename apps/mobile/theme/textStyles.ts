import { StyleSheet, type TextStyle } from "react-native";
import { type TextVariant, textVariants } from "./tokens";

/** League Spartan's capitals sit this far above the center of the line. */
const BASELINE_OFFSET_EM = 0.08;

const stylesByKey = new Map<string, TextStyle>();

function createTextStyle(variant: TextVariant, scale: number, color: string): TextStyle {
  const { fontSize, lineHeight } = textVariants[variant];
  return StyleSheet.create({
    text: {
      ...textVariants[variant],
      color,
      fontSize: fontSize * scale,
      lineHeight: lineHeight * scale,
      includeFontPadding: false,
      transform: [{ translateY: Math.round(fontSize * scale * BASELINE_OFFSET_EM) }],
    },
  }).text;
}

/** Styles are cached, because a table draws dozens of texts in the same few styles. */
export function getTextStyle(variant: TextVariant, scale: number, color: string): TextStyle {
  const key = `${variant} ${scale} ${color}`;
  const style = stylesByKey.get(key) ?? createTextStyle(variant, scale, color);
  stylesByKey.set(key, style);
  return style;
}
