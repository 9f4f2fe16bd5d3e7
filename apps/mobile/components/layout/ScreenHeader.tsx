import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { layout, maxFontScale, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";

interface ScreenHeaderProps {
  readonly title: string;
  readonly onBack?: () => void;
  readonly onClose?: () => void;
  /** A short figure at the right, such as "3 of 10". */
  readonly status?: string;
  /** A meter under the title. */
  readonly children?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  onClose,
  status,
  children,
}: ScreenHeaderProps): ReactNode {
  const { hasLargeText } = useViewport();
  return (
    <View>
      <View style={styles.bar}>
        <View style={[styles.start, !hasLargeText && { width: SIDE_WIDTH }]}>
          {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
          {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
        </View>
        <AppText
          role="heading"
          variant="button"
          isCentered
          maxFontSizeMultiplier={maxFontScale.grid}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={[styles.end, !hasLargeText && { minWidth: SIDE_WIDTH }]}>
          {status !== undefined && (
            <AppText variant="detail" isSecondary maxFontSizeMultiplier={maxFontScale.grid}>
              {status}
            </AppText>
          )}
        </View>
      </View>
      {children && <View style={styles.meter}>{children}</View>}
    </View>
  );
}

/** Equal sides center the title. Large text needs the width instead. */
const SIDE_WIDTH = 76;
const MIN_SIDE_WIDTH = layout.minTouchSize + spacing.xs;

const styles = StyleSheet.create({
  bar: { minHeight: layout.minTouchSize, flexDirection: "row", alignItems: "center" },
  start: { minWidth: MIN_SIDE_WIDTH, alignItems: "flex-start", paddingLeft: spacing.xs },
  title: { flex: 1 },
  end: {
    minWidth: MIN_SIDE_WIDTH,
    alignItems: "flex-end",
    paddingLeft: spacing.sm,
    paddingRight: layout.pageMargin,
  },
  meter: { paddingHorizontal: layout.pageMargin, paddingVertical: spacing.xs },
});
