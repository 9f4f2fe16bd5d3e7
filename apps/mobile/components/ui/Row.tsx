import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, type TextVariant } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface RowProps {
  readonly title: string;
  readonly titleVariant?: TextVariant;
  readonly titleColor?: string;
  readonly detail?: string;
  /** An icon, left out where large text needs the whole of a narrow screen. */
  readonly leading?: ReactNode;
  /** A chip or figure at the end of the row. At large text sizes it moves under the text. */
  readonly status?: ReactNode;
  readonly trailing?: ReactNode;
  /** Shown under the title and detail. */
  readonly children?: ReactNode;
}

interface TouchableRowProps extends RowProps, Pick<TouchableProps, "onPress" | "disabled"> {
  /** What `leading` and `status` show, for screen readers. */
  readonly spokenStatus?: string;
}

export function Row({
  title,
  titleVariant = "rowTitle",
  titleColor,
  detail,
  leading,
  status,
  trailing,
  children,
}: RowProps): ReactNode {
  const { hasLargeText, isNarrow, pictureScale } = useViewport();
  return (
    <View style={[styles.row, { paddingVertical: spacing.md * pictureScale }]}>
      {!(hasLargeText && isNarrow) && leading}
      <View style={styles.text}>
        <AppText variant={titleVariant} color={titleColor}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" isSecondary>
            {detail}
          </AppText>
        )}
        {hasLargeText && status && <View style={styles.stackedStatus}>{status}</View>}
        {children && <View style={styles.extra}>{children}</View>}
      </View>
      {!hasLargeText && status}
      {trailing}
    </View>
  );
}

export function RowChevron(): ReactNode {
  return <Icon name="chevron-forward" size={18} />;
}

/** Ends with a chevron, unless it has `status` or `trailing`. */
export function TouchableRow({
  onPress,
  disabled,
  spokenStatus,
  ...rowProps
}: TouchableRowProps): ReactNode {
  const label = [rowProps.title, rowProps.detail, spokenStatus].filter(Boolean).join(", ");
  return (
    <Touchable label={label} onPress={onPress} disabled={disabled}>
      <Row trailing={!rowProps.status && <RowChevron />} {...rowProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  text: { flex: 1 },
  stackedStatus: { alignItems: "flex-start", marginTop: spacing.xs },
  extra: { marginTop: spacing.sm },
});
