import type { BoardScores } from "@tenace/content";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { formatSignedNumber } from "@/text/format";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, spacing } from "@/theme/tokens";

/** The scores of the pairs that held the same cards on one board. */
export function BoardScoresView({ boardScores }: { boardScores: BoardScores }): ReactNode {
  const colors = useColors();
  const rows = [
    { name: "You", score: boardScores.ownScore, color: colors.tints.blue.foreground },
    ...boardScores.otherScores.map((score, index) => ({
      name: `Pair ${index + 2}`,
      score,
      color: colors.text,
    })),
  ];
  return (
    <Panel style={[styles.panel, { backgroundColor: colors.tablePanel }]}>
      <AppText maxFontSizeMultiplier={maxFontScale.grid} variant="label" isSecondary>
        Scores on this board
      </AppText>
      {rows.map(({ name, score, color }) => (
        <View key={name} accessible style={styles.row}>
          <AppText maxFontSizeMultiplier={maxFontScale.grid} variant="row" color={color}>
            {name}
          </AppText>
          <AppText maxFontSizeMultiplier={maxFontScale.grid} variant="rowTitle" color={color}>
            {formatSignedNumber(score)}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { minWidth: 260, gap: spacing.xs / 2, paddingVertical: spacing.md },
  row: { flexDirection: "row", justifyContent: "space-between" },
});
