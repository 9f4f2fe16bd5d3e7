import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { AppThemeProvider } from "@/theme/AppThemeProvider";
import { useSetting } from "./useSettings";

/** Applies the learner's display settings to the theme and the system bars. */
export function SettingsTheme({ children }: { children: ReactNode }): ReactNode {
  const appearance = useSetting("appearance");
  const hasFourColorSuits = useSetting("hasFourColorSuits");
  const systemScheme = useColorScheme();
  const isDark = (appearance === "system" ? systemScheme : appearance) !== "light";
  const barContentStyle = isDark ? "light" : "dark";
  return (
    <AppThemeProvider isDark={isDark} hasFourColorSuits={hasFourColorSuits}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      {children}
    </AppThemeProvider>
  );
}
