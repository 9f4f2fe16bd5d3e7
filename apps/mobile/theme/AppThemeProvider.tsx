import { createContext, type ReactNode, use, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palettes";
import { layout } from "./tokens";

interface ThemeOptions {
  readonly isDark: boolean;
  readonly hasFourColorSuits: boolean;
}

export interface AppTheme extends ThemeOptions {
  readonly colors: Palette;
  /** The system text size, enlarged on a tablet. 1 is the default on a phone. */
  readonly fontScale: number;
}

const AppThemeContext = createContext<AppTheme>({
  colors: DARK_PALETTE,
  isDark: true,
  hasFourColorSuits: false,
  fontScale: 1,
});

export function AppThemeProvider({
  isDark,
  hasFourColorSuits,
  children,
}: ThemeOptions & { children: ReactNode }): ReactNode {
  const { width, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = systemFontScale * (width > layout.maxColumnWidth ? layout.wideScale : 1);
  const theme = useMemo(
    () => ({ colors: isDark ? DARK_PALETTE : LIGHT_PALETTE, isDark, hasFourColorSuits, fontScale }),
    [isDark, hasFourColorSuits, fontScale],
  );
  return <AppThemeContext value={theme}>{children}</AppThemeContext>;
}

export function useAppTheme(): AppTheme {
  return use(AppThemeContext);
}

export function useColors(): Palette {
  return useAppTheme().colors;
}

/** Returns the theme's `fontScale`, limited to `maxScale`. */
export function useTextScale(maxScale: number): number {
  return Math.min(useAppTheme().fontScale, maxScale);
}
