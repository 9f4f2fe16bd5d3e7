import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { Felt } from "./Felt";

interface FeltAreaProps {
  /** Set when the content starts with a seat, which then lies on the rim. */
  readonly hasTopSeat?: boolean;
  readonly children: ReactNode;
}

/** Content on felt. It takes most of its parent's spare height. */
export function FeltArea({ hasTopSeat = false, children }: FeltAreaProps): ReactNode {
  return (
    <View style={styles.area}>
      <Felt />
      {!hasTopSeat && <View style={styles.topSpacer} />}
      {children}
      {!hasTopSeat && <View style={styles.bottomSpacer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 3 },
  // The arch narrows toward its top, so content sits below the center.
  topSpacer: { flexGrow: 3 },
  bottomSpacer: { flexGrow: 2, minHeight: spacing.xs },
});
