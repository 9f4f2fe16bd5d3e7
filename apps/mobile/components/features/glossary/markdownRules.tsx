import { createContext, type ReactNode, use } from "react";
import { StyleSheet, Text, View } from "react-native";
import type { ASTNode, RenderRules } from "react-native-markdown-display";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { renderSymbols } from "@/components/ui/renderSymbols";
import { joinNumberGroups } from "@/text/lineBreaks";
import { toSpokenText } from "@/text/spokenText";
import { useAppTheme, useColors } from "@/theme/AppThemeProvider";
import { fonts, spacing, type TextVariant } from "@/theme/tokens";

export const OpenTermContext = createContext<((termId: string) => void) | null>(null);

function GlossaryLink({ termId, children }: { termId: string; children: ReactNode }): ReactNode {
  const openTerm = use(OpenTermContext);
  const color = useColors().tints.blue.foreground;
  return (
    <Text
      role="link"
      accessibilityHint="Opens the definition"
      onPress={() => openTerm?.(termId)}
      style={[styles.link, { color }]}
    >
      {children}
    </Text>
  );
}

function SymbolText({ text }: { text: string }): ReactNode {
  return renderSymbols(joinNumberGroups(text), useAppTheme());
}

function getPlainText(node: ASTNode): string {
  return node.children.length === 0
    ? node.content || " "
    : node.children.map(getPlainText).join("");
}

function getTextVariant(ancestors: readonly ASTNode[]): TextVariant {
  if (ancestors.some(({ type }) => type === "heading1")) return "heading";
  return ancestors.some(({ type }) => type === "blockquote") ? "row" : "body";
}

/** Covers the Markdown that the content checks allow. */
export const MARKDOWN_RULES: RenderRules = {
  body: ({ key }, children) => (
    <View key={key} style={styles.body}>
      {children}
    </View>
  ),
  heading1: (_, children) => children,
  paragraph: (_, children) => children,
  blockquote: ({ key }, children) => (
    <Callout key={key} icon="bulb-outline" tint="gold">
      {children}
    </Callout>
  ),
  bullet_list: ({ key }, children) => (
    <View key={key} style={styles.list}>
      {children}
    </View>
  ),
  list_item: ({ key }, children) => (
    <View key={key} style={styles.listItem}>
      <AppText aria-hidden isSecondary>
        •
      </AppText>
      <View style={styles.listItemContent}>{children}</View>
    </View>
  ),
  textgroup: (node, children, ancestors) => {
    const variant = getTextVariant(ancestors);
    return (
      <AppText
        key={node.key}
        variant={variant}
        role={variant === "heading" ? "heading" : undefined}
        aria-label={toSpokenText(getPlainText(node))}
      >
        {children}
      </AppText>
    );
  },
  text: ({ key, content }) => <SymbolText key={key} text={content} />,
  softbreak: () => " ",
  strong: ({ key }, children) => (
    <Text key={key} style={styles.strong}>
      {children}
    </Text>
  ),
  link: ({ key, attributes }, children) => (
    <GlossaryLink key={key} termId={attributes.href.replace("glossary:", "")}>
      {children}
    </GlossaryLink>
  ),
};

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  list: { gap: spacing.xs },
  listItem: { flexDirection: "row", gap: spacing.sm },
  listItemContent: { flex: 1 },
  strong: { fontFamily: fonts.bold },
  link: { textDecorationLine: "underline", textDecorationStyle: "dotted" },
});
