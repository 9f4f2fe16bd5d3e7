import type { ReactNode } from "react";
import { StyleSheet, type TextStyle, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Celebration } from "@/components/ui/Celebration";
import { Icon } from "@/components/ui/Icon";
import { useScreenReaderFocus } from "@/components/ui/useScreenReaderFocus";
import { toSpokenText } from "@/text/spokenText";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";

const CORRECT = { title: "Correct", icon: "checkmark-circle", tint: "green" } as const;
const INCORRECT = { title: "Incorrect", icon: "close-circle", tint: "red" } as const;
const ICON_SIZE = 42;

function useIconIndent(): TextStyle {
  return { marginLeft: ICON_SIZE * useViewport().pictureScale + spacing.sm };
}

export function VerdictTitle({ isCorrect }: { isCorrect: boolean }): ReactNode {
  const { title, tint } = isCorrect ? CORRECT : INCORRECT;
  const color = useColors().tints[tint].foreground;
  return (
    <AppText role="heading" variant="heading" color={color} style={useIconIndent()}>
      {title}
    </AppText>
  );
}

interface VerdictProps {
  readonly isCorrect: boolean;
  readonly detail: string;
  readonly isDetailBold?: boolean;
  /** Moves the screen reader's focus here. */
  readonly takesFocus?: boolean;
}

/** "Correct" or "Incorrect" with a line of detail. */
export function Verdict({
  isCorrect,
  detail,
  isDetailBold = false,
  takesFocus = true,
}: VerdictProps): ReactNode {
  const { title, icon, tint } = isCorrect ? CORRECT : INCORRECT;
  const color = useColors().tints[tint].foreground;
  return (
    <View
      ref={useScreenReaderFocus(takesFocus)}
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
        variant={isDetailBold ? "rowTitle" : "detail"}
        isSecondary={!isDetailBold}
        maxFontSizeMultiplier={maxFontScale.button}
        style={useIconIndent()}
      >
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { flexGrow: 1, flexShrink: 1, justifyContent: "center" },
  icon: { position: "absolute", left: 0 },
});
