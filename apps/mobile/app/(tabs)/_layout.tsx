import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, spacing } from "@/theme/tokens";

const TABS = [
  { name: "index", title: "Learn", icon: "school" },
  { name: "progress", title: "Progress", icon: "stats-chart" },
  { name: "reference", title: "Reference", icon: "book" },
] as const;

const TAB_BAR_HEIGHT = 66;

export default function TabBarLayout(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const tabBarStyle = {
    height: TAB_BAR_HEIGHT + insets.bottom,
    paddingTop: spacing.xs,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
  };
  return (
    <Tabs screenOptions={{ headerShown: false, tabBarLabelPosition: "below-icon", tabBarStyle }}>
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? colors.text : undefined}
              />
            ),
            tabBarLabel: ({ focused }) => (
              <AppText
                variant={focused ? "detailBold" : "detail"}
                isSecondary={!focused}
                maxFontSizeMultiplier={maxFontScale.grid}
              >
                {title}
              </AppText>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
