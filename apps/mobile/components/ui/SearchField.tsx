import type { ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useAppTheme } from "@/theme/AppThemeProvider";
import { layout, maxFontScale, radius, spacing, textVariants } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchFieldProps {
  readonly label: string;
  readonly query: string;
  readonly onChangeQuery: (query: string) => void;
}

const FIELD_HEIGHT = layout.minTouchSize + spacing.xs;

export function SearchField({ label, query, onChangeQuery }: SearchFieldProps): ReactNode {
  const { colors, isDark } = useAppTheme();
  const { hasLargeText, pictureScale } = useViewport();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Icon name="search" size={20} />
      <TextInput
        aria-label={label}
        placeholder={hasLargeText ? "Search" : label}
        placeholderTextColor={colors.secondaryText}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? "dark" : "light"}
        maxFontSizeMultiplier={maxFontScale.text}
        style={[
          styles.input,
          {
            color: colors.text,
            fontSize: textVariants.body.fontSize * pictureScale,
            minHeight: FIELD_HEIGHT * pictureScale,
          },
        ]}
      />
      {query !== "" && (
        <IconButton icon="close" label="Clear search" onPress={() => onChangeQuery("")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: 0,
    fontFamily: textVariants.body.fontFamily,
  },
});
