import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import type { TintName } from "@/theme/palettes";
import { radius, spacing } from "@/theme/tokens";

/** Meters are decorative: nearby text gives their figures. */
export function Meter({ fraction, tint }: { fraction: number; tint: TintName }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.border }]}>
      <View
        style={[
          styles.bar,
          { width: `${fraction * 100}%`, backgroundColor: colors.tints[tint].foreground },
        ]}
      />
    </View>
  );
}

/** One segment for each step. Steps past the end of `tints` are empty. */
export function StepMeter({
  stepCount,
  tints,
}: {
  stepCount: number;
  tints: readonly TintName[];
}): ReactNode {
  const colors = useColors();
  const steps = Array.from({ length: stepCount }, (_, index) => ({
    stepNumber: index + 1,
    tint: tints[index],
  }));
  return (
    <View style={styles.steps}>
      {steps.map(({ stepNumber, tint }) => (
        <View
          key={stepNumber}
          style={[
            styles.bar,
            styles.step,
            { backgroundColor: tint ? colors.tints[tint].foreground : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, borderRadius: radius.round },
  steps: { flexDirection: "row", gap: spacing.xs },
  step: { flex: 1 },
});
