import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { layout } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";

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
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ prompt: { paddingHorizontal: layout.pageMargin } });
