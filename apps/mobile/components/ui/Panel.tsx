import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import { radius, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Touchable, type TouchableProps } from "./Touchable";

function usePanelStyle(): StyleProp<ViewStyle> {
  const colors = useColors();
  return [styles.panel, { backgroundColor: colors.surface, borderColor: colors.border }];
}

export function Panel({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[usePanelStyle(), style]} {...viewProps} />;
}

export function TouchablePanel({ style, ...touchableProps }: TouchableProps): ReactNode {
  return <Touchable style={[usePanelStyle(), style]} {...touchableProps} />;
}

export function PanelHeading({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="detail" isSecondary>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, gap: spacing.md, borderRadius: radius.panel, borderWidth: 1 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
