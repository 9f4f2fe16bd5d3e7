import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Celebration } from "@/components/ui/Celebration";
import { Icon } from "@/components/ui/Icon";
import { useScreenReaderFocus } from "@/components/ui/useScreenReaderFocus";
import { toSpokenText } from "@/text/spokenText";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, spacing } from "@/theme/tokens";

const CORRECT = { title: "Correct", icon: "checkmark-circle", tint: "green" } as const;
const INCORRECT = { title: "Incorrect", icon: "close-circle", tint: "red" } as const;
const ICON_SIZE = 42;

export function VerdictTitle({ isCorrect }: { isCorrect: boolean }): ReactNode {
  const { title, tint } = isCorrect ? CORRECT : INCORRECT;
  const color = useColors().tints[tint].foreground;
  return (
    <AppText role="heading" variant="heading" color={color} style={styles.text}>
      {title}
    </AppText>
  );
}

/** "Correct" or "Incorrect" with a line of detail. It takes the screen reader's focus. */
export function Verdict({ isCorrect, detail }: { isCorrect: boolean; detail: string }): ReactNode {
  const { title, icon, tint } = isCorrect ? CORRECT : INCORRECT;
  const color = useColors().tints[tint].foreground;
  return (
    <View
      ref={useScreenReaderFocus()}
      accessible
      role="group"
      aria-label={toSpokenText(`${title}. ${detail}`)}
      style={styles.verdict}
    >
      <View style={styles.icon}>
        {isCorrect && <Celebration size="small" />}
        <Icon name={icon} size={ICON_SIZE} color={color} />
      </View>
      <VerdictTitle isCorrect={isCorrect} />
      <AppText
        variant="detail"
        isSecondary
        maxFontSizeMultiplier={maxFontScale.button}
        style={styles.text}
      >
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { flexGrow: 1, flexShrink: 1, justifyContent: "center" },
  icon: { position: "absolute", left: 0 },
  text: { marginLeft: ICON_SIZE + spacing.sm },
});
