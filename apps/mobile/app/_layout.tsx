import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";
import { RenderErrorScreen } from "@/components/features/errors/RenderErrorScreen";
import { useAppTheme } from "@/theme/AppThemeProvider";

/** Puts Home under a screen that a deep link opens. */
export const unstable_settings = { anchor: "(tabs)" };

/** From iOS 26 the back swipe spans the screen, where it would compete with the coaching swipe. */
const DRILL_OPTIONS = { gestureEnabled: false };

export default function StackLayout(): ReactNode {
  const { colors, isDark } = useAppTheme();
  return (
    <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
      <Stack
        unstable_screenErrorBoundary={RenderErrorScreen}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="lesson/[lessonId]" options={DRILL_OPTIONS} />
        <Stack.Screen name="daily" options={DRILL_OPTIONS} />
        <Stack.Screen name="endless" options={DRILL_OPTIONS} />
        <Stack.Screen name="review" options={DRILL_OPTIONS} />
        <Stack.Screen name="timed" options={DRILL_OPTIONS} />
        <Stack.Screen name="paywall" options={{ animation: "fade_from_bottom" }} />
      </Stack>
    </ThemeProvider>
  );
}
