import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useScreenReaderFocus } from "@/components/ui/useScreenReaderFocus";
import { joinFinalWords } from "@/text/lineBreaks";
import { toSpokenText } from "@/text/spokenText";
import { useTextScale } from "@/theme/AppThemeProvider";
import { layout, maxFontScale, type TextVariant, textVariants } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";

/** A generous width for one character of bold text, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.54;

interface PromptTextProps {
  readonly text: string;
  readonly variant: TextVariant;
  readonly maxScale: number;
}

/** On the smallest phones a question stops growing sooner, to keep its cards on the screen. */
export function useMaxQuestionScale(): number {
  return useViewport().isVeryShort ? maxFontScale.button : maxFontScale.text;
}

function PromptText({ text, variant, maxScale }: PromptTextProps): ReactNode {
  const { columnWidth, hasLargeText } = useViewport();
  const lineWidth = columnWidth - 4 * layout.pageMargin;
  const fontSize = textVariants[variant].fontSize * useTextScale(maxScale);
  return (
    <AppText variant={variant} isCentered maxFontSizeMultiplier={maxScale} style={styles.prompt}>
      {hasLargeText ? text : joinFinalWords(text, lineWidth / (fontSize * CHARACTER_WIDTH_EM))}
    </AppText>
  );
}

/** The question, which takes the screen reader's focus. It is large where the screen has room. */
export function Prompt({ text, isLarge }: { text: string; isLarge: boolean }): ReactNode {
  const { isShort, hasLimitedHeight } = useViewport();
  const largeVariant = isShort ? "subheading" : "heading";
  const smallVariant = hasLimitedHeight ? "rowTitle" : "subheading";
  return (
    <View ref={useScreenReaderFocus()} accessible role="heading" aria-label={toSpokenText(text)}>
      <PromptText
        text={text}
        variant={isLarge ? largeVariant : smallVariant}
        maxScale={useMaxQuestionScale()}
      />
    </View>
  );
}

/** The question as a reminder above its feedback. */
export function AnsweredPrompt({ text }: { text: string }): ReactNode {
  const variant = useViewport().isShort ? "rowTitle" : "subheading";
  return <PromptText text={text} variant={variant} maxScale={maxFontScale.grid} />;
}

const styles = StyleSheet.create({ prompt: { paddingHorizontal: layout.pageMargin } });
