import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { AppText } from "./AppText";
import { Panel } from "./Panel";

interface Figure {
  readonly label: string;
  readonly value: string;
}

export function FigureTiles({ figures }: { figures: readonly Figure[] }): ReactNode {
  const { hasLargeText } = useViewport();
  return (
    <View style={styles.tiles}>
      {figures.map(({ label, value }) => (
        <Panel
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { flexBasis: hasLargeText ? "45%" : 0 }]}
        >
          <AppText variant="heading">{value}</AppText>
          <AppText variant="detail" isSecondary isCentered>
            {label}
          </AppText>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
