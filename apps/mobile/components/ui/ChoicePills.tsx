import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import { layout, radius, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface ChoicePillsProps<Value extends string> {
  readonly groupLabel: string;
  readonly labels: Readonly<Record<Value, string>>;
  readonly selectedValue: Value;
  readonly onSelect: (value: Value) => void;
}

/** A single choice among a few values, in a row that scrolls when it does not fit. */
export function ChoicePills<Value extends string>({
  groupLabel,
  labels,
  selectedValue,
  onSelect,
}: ChoicePillsProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={groupLabel}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {(Object.keys(labels) as Value[]).map((value) => {
          const isSelected = value === selectedValue;
          const pillColors = isSelected
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { backgroundColor: colors.page, borderColor: colors.border };
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              label={labels[value]}
              onPress={() => onSelect(value)}
              style={styles.target}
            >
              <View style={[styles.pill, pillColors]}>
                <AppText
                  variant={isSelected ? "detailBold" : "detail"}
                  color={isSelected ? colors.onPrimary : colors.secondaryText}
                  isCentered
                >
                  {labels[value]}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: layout.pageMargin },
  target: { flexGrow: 1, justifyContent: "center" },
  pill: {
    paddingHorizontal: spacing.md / 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
