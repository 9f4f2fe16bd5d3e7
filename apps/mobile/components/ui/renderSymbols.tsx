import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { findSymbolSuit } from "@/text/spokenText";
import type { AppTheme } from "@/theme/AppThemeProvider";
import { getSuitTextColor } from "@/theme/suitColors";
import { fonts } from "@/theme/tokens";

const SYMBOL_PATTERN = /[♠♥♦♣]/;
const RUN_PATTERN = /[♠♥♦♣]|[^♠♥♦♣]+/g;

/**
 * Sets the suit symbols of `text` in the bundled font, because phones otherwise draw them as
 * emoji. With a null `theme` they keep the color of the surrounding text.
 */
export function renderSymbols(text: string, theme: AppTheme | null): ReactNode {
  if (!SYMBOL_PATTERN.test(text)) return text;
  return [...text.matchAll(RUN_PATTERN)].map(({ 0: run, index: offset }) => {
    const suit = findSymbolSuit(run);
    if (!suit) return run;
    const color = theme && getSuitTextColor(suit, theme);
    return (
      <Text key={offset} style={[styles.symbol, color ? { color } : null]}>
        {run}
      </Text>
    );
  });
}

const styles = StyleSheet.create({ symbol: { fontFamily: fonts.suits } });
