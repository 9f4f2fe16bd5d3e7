import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import { spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Panel } from "./Panel";

interface SectionProps {
  readonly title: string;
  readonly children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" isSecondary>
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** A titled panel with a separator between its rows. */
export function RowSection({ title, children }: SectionProps): ReactNode {
  const separatorStyle = { borderTopWidth: 1, borderColor: useColors().border };
  return (
    <Section title={title}>
      <Panel style={styles.rows}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && separatorStyle}>{row}</View>
        ))}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  rows: { paddingVertical: 0, gap: 0 },
});
