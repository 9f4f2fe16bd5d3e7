import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, radius, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { IconAppearance } from "./TintedIcon";
import { useAnnouncement } from "./useAnnouncement";

export interface NoticeContent extends IconAppearance {
  readonly message: string;
}

/** A status message, which screen readers announce. `children` is an optional control. */
export function Notice({
  icon,
  tint,
  message,
  children,
}: NoticeContent & { children?: ReactNode }): ReactNode {
  const { foreground, background } = useColors().tints[tint];
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: background }]}>
      <Icon name={icon} color={foreground} />
      <AppText
        variant="row"
        color={foreground}
        maxFontSizeMultiplier={maxFontScale.button}
        style={styles.message}
      >
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
