import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { joinNumberGroups } from "@/text/lineBreaks";
import { spacing } from "@/theme/tokens";

export const Definition = memo(function Definition({
  term,
  text,
}: {
  term: string;
  text: string;
}): ReactNode {
  return (
    <View style={styles.definition}>
      <AppText variant="button">{term}</AppText>
      <AppText variant="row" isSecondary>
        {joinNumberGroups(text)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({ definition: { paddingVertical: spacing.md } });
