import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { layout } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";

/** A closing question that fits on a line of its own. */
const SHORT_FINAL_SENTENCE_PATTERN = /\. ([^.]{1,28})$/;

/** The question, which screen readers announce. It is large where the screen has room. */
export function Prompt({ text, isLarge }: { text: string; isLarge: boolean }): ReactNode {
  const { isShort } = useViewport();
  useAnnouncement(text);
  const largeVariant = isShort ? "subheading" : "heading";
  const smallVariant = isShort ? "rowTitle" : "subheading";
  return (
    <AppText
      role="heading"
      variant={isLarge ? largeVariant : smallVariant}
      isCentered
      style={styles.prompt}
    >
      {isLarge ? text.replace(SHORT_FINAL_SENTENCE_PATTERN, ".\n$1") : text}
    </AppText>
  );
}

const styles = StyleSheet.create({ prompt: { paddingHorizontal: layout.pageMargin } });
