import { searchGlossary } from "@tenace/content";
import { type ReactNode, useRef, useState } from "react";
import { FlatList, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Message } from "@/components/layout/Message";
import { SearchField } from "@/components/ui/SearchField";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { useColors } from "@/theme/AppThemeProvider";
import { layout, spacing } from "@/theme/tokens";
import { Definition } from "./Definition";

function Separator(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}

function NoMatches(): ReactNode {
  return (
    <View style={styles.noMatches}>
      <Message
        picture={<TintedIcon icon="search" tint="neutral" size={56} />}
        title="No matching term"
        detail="Check the spelling, or try a shorter word."
      />
    </View>
  );
}

export function GlossaryList(): ReactNode {
  const [query, setQuery] = useState("");
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList>(null);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top}
      style={styles.page}
    >
      <View style={styles.search}>
        <SearchField label="Search the glossary" query={query} onChangeQuery={changeQuery} />
      </View>
      <Separator />
      <FlatList
        ref={listRef}
        data={searchGlossary(query)}
        renderItem={({ item: entry }) => <Definition term={entry.term} text={entry.definition} />}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={NoMatches}
        windowSize={5}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  search: {
    paddingHorizontal: layout.pageMargin,
    paddingVertical: spacing.sm,
  },
  noMatches: { paddingTop: spacing.lg },
  list: { flexGrow: 1, paddingHorizontal: layout.pageMargin },
});
