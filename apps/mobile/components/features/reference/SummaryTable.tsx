import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { RowSection } from "@/components/ui/Section";
import { toSpokenText } from "@/text/spokenText";
import { maxFontScale, spacing } from "@/theme/tokens";
import type { TableSection } from "./summaries";

export function SummaryTable({ title, note, columns, rows }: TableSection): ReactNode {
  const cellProps = { maxFontSizeMultiplier: maxFontScale.grid, style: styles.cell };
  return (
    <RowSection title={title}>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        {columns.map((column) => (
          <AppText key={column} variant="detail" isSecondary {...cellProps}>
            {column}
          </AppText>
        ))}
      </View>
      {rows.map(([label, ...values]) => {
        const spokenCells = columns.map(
          (column, index) => `${column.replace(/\bvul\./i, "vulnerable")}: ${values[index]}`,
        );
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={toSpokenText([label, ...spokenCells].join(". "))}
            style={styles.row}
          >
            <AppText variant="row" maxFontSizeMultiplier={maxFontScale.grid} style={styles.label}>
              {label}
            </AppText>
            {columns.map((column, index) => (
              <AppText key={column} variant="rowTitle" {...cellProps}>
                {values[index]}
              </AppText>
            ))}
          </View>
        );
      })}
      {note !== undefined && (
        <AppText variant="detail" isSecondary style={styles.note}>
          {note}
        </AppText>
      )}
    </RowSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.sm },
  label: { flex: 1 },
  note: { paddingVertical: spacing.sm },
  cell: { width: "26%", textAlign: "right" },
});
