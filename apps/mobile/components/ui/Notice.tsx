import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import { layout, maxFontScale, radius, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { IconAppearance } from "./TintedIcon";
import { useAnnouncement } from "./useAnnouncement";

export interface NoticeContent extends IconAppearance {
  readonly message: string;
}

interface NoticeProps extends NoticeContent {
  /** Keeps a one-line message to the height of the screen header. */
  readonly isCompact?: boolean;
  readonly children?: ReactNode;
}

/** A status message, which screen readers announce. `children` is an optional control. */
export function Notice({
  icon,
  tint,
  message,
  isCompact = false,
  children,
}: NoticeProps): ReactNode {
  const { foreground, background } = useColors().tints[tint];
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: background }]}>
      <Icon name={icon} color={foreground} />
      <AppText
        variant="row"
        color={foreground}
        maxFontSizeMultiplier={isCompact ? maxFontScale.grid : maxFontScale.button}
        style={isCompact ? styles.compactMessage : styles.message}
      >
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: layout.minTouchSize,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  compactMessage: { flexShrink: 1, paddingVertical: spacing.xs },
});
