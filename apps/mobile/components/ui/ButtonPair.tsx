import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { AppButton, type AppButtonProps } from "./AppButton";

interface ButtonPairProps {
  readonly secondary: AppButtonProps;
  readonly primary: AppButtonProps;
}

/** Two equally wide buttons. At large text sizes they take their natural widths, and wrap. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactNode {
  const buttonStyle = useViewport().hasLargeText ? styles.naturalWidth : styles.equalWidth;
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
