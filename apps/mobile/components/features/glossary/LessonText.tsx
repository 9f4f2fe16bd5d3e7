import { findGlossaryEntry } from "@tenace/content";
import { type ReactNode, useState } from "react";
import Markdown, { AstRenderer, MarkdownIt } from "react-native-markdown-display";
import { AppButton } from "@/components/ui/AppButton";
import { AppText } from "@/components/ui/AppText";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { joinNumberGroups } from "@/text/lineBreaks";
import { MARKDOWN_RULES, OpenTermContext } from "./markdownRules";

// The library otherwise builds a parser and a style sheet for every text.
const parser = MarkdownIt();
const renderer = new AstRenderer(MARKDOWN_RULES, {});

/** Renders bundled Markdown. A glossary link opens its definition over the current screen. */
export function LessonText({ markdown }: { markdown: string }): ReactNode {
  const [termId, setTermId] = useState<string | null>(null);
  const entry = termId === null ? undefined : findGlossaryEntry(termId);
  const closeDefinition = (): void => setTermId(null);
  return (
    <OpenTermContext value={setTermId}>
      <Markdown markdownit={parser} renderer={renderer}>
        {markdown}
      </Markdown>
      {entry && (
        <ModalSheet
          title={entry.term}
          footer={<AppButton label="Got it" onPress={closeDefinition} />}
          onClose={closeDefinition}
        >
          <AppText>{joinNumberGroups(entry.definition)}</AppText>
        </ModalSheet>
      )}
    </OpenTermContext>
  );
}
