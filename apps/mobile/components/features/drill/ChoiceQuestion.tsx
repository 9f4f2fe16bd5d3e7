import type { ChoiceItem } from "@tenace/content";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { Felt } from "../table/Felt";
import { hasIllustration, IllustrationView } from "../table/IllustrationView";
import { Prompt } from "./Prompt";

const MAX_LARGE_PROMPT_LENGTH = 90;

export function ChoiceQuestion({ item }: { item: ChoiceItem }): ReactNode {
  const { isShort, columnWidth } = useViewport();
  const tableStyle = [styles.table, { minHeight: columnWidth * (isShort ? 0.5 : 0.85) }];

  if (!hasIllustration(item)) {
    return (
      <View style={styles.area}>
        <View style={[tableStyle, styles.promptTable]}>
          <Felt />
          <Prompt text={item.prompt} isLarge />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.area}>
      <View style={styles.promptArea}>
        <Prompt text={item.prompt} isLarge={item.prompt.length <= MAX_LARGE_PROMPT_LENGTH} />
      </View>
      <View style={[tableStyle, item.trick && styles.seatedTable]}>
        <Felt />
        <IllustrationView illustration={item} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: "space-evenly", gap: spacing.sm },
  promptArea: { flexGrow: 1, justifyContent: "center" },
  table: { flexGrow: 1, justifyContent: "center", paddingTop: spacing.xxl },
  // North's marker sits on the rim.
  seatedTable: { justifyContent: "flex-start", paddingTop: 0 },
  promptTable: {
    flexGrow: 0,
    paddingHorizontal: spacing.lg,
    paddingTop: 2 * spacing.xxl,
    paddingBottom: spacing.lg,
  },
});
