import { findItemQuiz } from "@tenace/content";
import { findItemByKey, type ReviewEntry } from "@tenace/learning-engine";
import { type ReactNode, useState } from "react";
import { PLUS_FEATURES } from "@/components/features/paywall/plusFeatures";
import { Row } from "@/components/ui/Row";
import { RowSection } from "@/components/ui/Section";
import { TextButton } from "@/components/ui/TextButton";
import { describeItem } from "../drill/answerText";
import { describeStage } from "../drill/ReviewNote";

const PAGE_SIZE = 10;

function DueItemRow({ entry }: { entry: ReviewEntry }): ReactNode {
  const item = findItemByKey(entry.itemKey);
  const source = findItemQuiz(entry.itemKey)?.loadPack().title ?? PLUS_FEATURES.endless.title;
  const stage = entry.stage === 0 ? "Missed last time" : describeStage(entry.stage);
  return item && <Row title={describeItem(item)} detail={`${source} · ${stage}`} />;
}

export function DueItemList({ entries }: { entries: readonly ReviewEntry[] }): ReactNode {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <RowSection title="Due now">
      {entries.slice(0, rowCount).map((entry) => (
        <DueItemRow key={entry.itemKey} entry={entry} />
      ))}
      {entries.length > rowCount && (
        <TextButton label="Show more" onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </RowSection>
  );
}
