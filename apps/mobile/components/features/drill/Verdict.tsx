import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Celebration } from "@/components/ui/Celebration";
import { Icon } from "@/components/ui/Icon";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, spacing } from "@/theme/tokens";

/** "Correct" or "Incorrect" with a line of detail, which screen readers announce. */
export function Verdict({ isCorrect, detail }: { isCorrect: boolean; detail: string }): ReactNode {
  const color = useColors().tints[isCorrect ? "green" : "red"].foreground;
  const title = isCorrect ? "Correct" : "Incorrect";
  useAnnouncement(`${title}. ${detail}`);
  return (
    <View style={styles.verdict}>
      <View>
        {isCorrect && <Celebration size="small" />}
        <Icon name={isCorrect ? "checkmark-circle" : "close-circle"} size={42} color={color} />
      </View>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="heading"
          color={color}
          maxFontSizeMultiplier={maxFontScale.grid}
        >
          {title}
        </AppText>
        <AppText variant="detail" isSecondary maxFontSizeMultiplier={maxFontScale.grid}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
