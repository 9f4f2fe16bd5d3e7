import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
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

/** The icon and the word. With `children` under the word, a correct answer is also celebrated. */
export function VerdictTitle({
  isCorrect,
  children,
}: {
  isCorrect: boolean;
  children?: ReactNode;
}): ReactNode {
  const { title, icon, tint } = isCorrect ? CORRECT : INCORRECT;
  const color = useColors().tints[tint].foreground;
  const paddingLeft = ICON_SIZE * useViewport().pictureScale + spacing.sm;
  return (
    <View style={[styles.title, { paddingLeft }]}>
      <View style={styles.icon}>
        {isCorrect && children && <Celebration size="small" />}
        <Icon name={icon} size={ICON_SIZE} color={color} />
      </View>
      <AppText role="heading" variant="heading" color={color}>
        {title}
      </AppText>
      {children}
    </View>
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
  const { title } = isCorrect ? CORRECT : INCORRECT;
  return (
    <View
      ref={useScreenReaderFocus(takesFocus)}
      accessible
      role="group"
      aria-label={toSpokenText(`${title}. ${detail}`)}
      style={styles.verdict}
    >
      <VerdictTitle isCorrect={isCorrect}>
        <AppText
          variant={isDetailBold ? "rowTitle" : "detail"}
          isSecondary={!isDetailBold}
          maxFontSizeMultiplier={isDetailBold ? maxFontScale.grid : maxFontScale.button}
        >
          {detail}
        </AppText>
      </VerdictTitle>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { flexGrow: 1, flexShrink: 1, justifyContent: "center" },
  title: { minHeight: ICON_SIZE, justifyContent: "center" },
  icon: { position: "absolute", left: 0 },
});
