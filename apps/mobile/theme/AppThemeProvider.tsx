import { createContext, type ReactNode, use, useMemo } from "react";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palettes";

interface ThemeOptions {
  readonly isDark: boolean;
  readonly hasFourColorSuits: boolean;
}

export interface AppTheme extends ThemeOptions {
  readonly colors: Palette;
}

const AppThemeContext = createContext<AppTheme>({
  colors: DARK_PALETTE,
  isDark: true,
  hasFourColorSuits: false,
});

export function AppThemeProvider({
  isDark,
  hasFourColorSuits,
  children,
}: ThemeOptions & { children: ReactNode }): ReactNode {
  const theme = useMemo(
    () => ({ colors: isDark ? DARK_PALETTE : LIGHT_PALETTE, isDark, hasFourColorSuits }),
    [isDark, hasFourColorSuits],
  );
  return <AppThemeContext value={theme}>{children}</AppThemeContext>;
}

export function useAppTheme(): AppTheme {
  return use(AppThemeContext);
}

export function useColors(): Palette {
  return useAppTheme().colors;
}
