import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { AppButton, type AppButtonProps } from "./AppButton";

interface ButtonPairProps {
  readonly secondary: AppButtonProps;
  readonly primary: AppButtonProps;
}

const MAX_HALF_WIDTH_LABEL_LENGTH = 12;

/** Two equally wide buttons. With large text or a long label they take their natural widths, and wrap. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactNode {
  const hasLongLabel = primary.label.length > MAX_HALF_WIDTH_LABEL_LENGTH;
  const buttonStyle =
    useViewport().hasLargeText || hasLongLabel ? styles.naturalWidth : styles.equalWidth;
  return (
    <View style={styles.row}>
      <AppButton emphasis="secondary" {...secondary} style={buttonStyle} />
      <AppButton {...primary} style={buttonStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  equalWidth: { flex: 1 },
  naturalWidth: { flexGrow: 1, maxWidth: "100%" },
});
