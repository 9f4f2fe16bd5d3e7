import { type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import { layout, maxFontScale, radius, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface ChoicePillsProps<Value extends string> {
  readonly groupLabel: string;
  readonly labels: Readonly<Record<Value, string>>;
  readonly selectedValue: Value;
  readonly onSelect: (value: Value) => void;
}

/** A narrower row has no room for gaps, so its pills share one outline. */
const MIN_OUTLINED_WIDTH = 385;

/** A single choice among a few values, in a row that scrolls when it does not fit. */
export function ChoicePills<Value extends string>({
  groupLabel,
  labels,
  selectedValue,
  onSelect,
}: ChoicePillsProps<Value>): ReactNode {
  const colors = useColors();
  const { columnWidth, isNarrow, hasLargeText } = useViewport();
  const overflows = isNarrow || hasLargeText;
  const isTight = !overflows && columnWidth < MIN_OUTLINED_WIDTH;
  const scrollRef = useRef<ScrollView>(null);
  const offsetsByValue = useRef(new Map<Value, number>()).current;

  function revealPill(value: Value): void {
    const x = (offsetsByValue.get(value) ?? 0) - 2 * layout.minTouchSize;
    scrollRef.current?.scrollTo({ x: Math.max(x, 0), animated: false });
  }

  return (
    <View role="radiogroup" aria-label={groupLabel}>
      {isTight && (
        <View
          style={[
            styles.track,
            { backgroundColor: colors.surface, borderColor: colors.strongBorder },
          ]}
        />
      )}
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.row, !isTight && styles.spaced]}
        onLayout={() => revealPill(selectedValue)}
        onContentSizeChange={() => revealPill(selectedValue)}
      >
        {(Object.keys(labels) as Value[]).map((value) => {
          const isSelected = value === selectedValue;
          const pillColors = isSelected
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { borderColor: isTight ? colors.transparent : colors.border };
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              label={labels[value]}
              onLayout={({ nativeEvent }) => {
                offsetsByValue.set(value, nativeEvent.layout.x);
                if (isSelected) revealPill(value);
              }}
              onPress={() => {
                onSelect(value);
                revealPill(value);
              }}
              style={styles.target}
            >
              <View style={[styles.pill, overflows && styles.widePill, pillColors]}>
                <AppText
                  variant={isSelected ? "detailBold" : "detail"}
                  color={isSelected ? colors.onPrimary : colors.secondaryText}
                  maxFontSizeMultiplier={maxFontScale.grid}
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
  track: {
    position: "absolute",
    top: spacing.xs / 2,
    bottom: spacing.xs / 2,
    left: layout.pageMargin - spacing.xs / 2,
    right: layout.pageMargin - spacing.xs / 2,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  spaced: { gap: spacing.xs },
  widePill: { paddingHorizontal: spacing.md },
  row: { flexGrow: 1, paddingHorizontal: layout.pageMargin },
  target: { flexGrow: 1, paddingVertical: spacing.xs, justifyContent: "center" },
  pill: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
