import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Screen, ScreenBody } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ChoicePills } from "@/components/ui/ChoicePills";
import { Panel, PanelHeading } from "@/components/ui/Panel";
import { RowSection } from "@/components/ui/Section";
import { spacing } from "@/theme/tokens";
import { OpeningChartView } from "../table/OpeningChartView";
import { ConventionsAdvice } from "./ConventionsAdvice";
import { Definition } from "./Definition";
import { GlossaryList } from "./GlossaryList";
import { SummaryTable } from "./SummaryTable";
import { SUMMARIES, type SummaryId } from "./summaries";

type PageId = SummaryId | "glossary";

const PAGE_LABELS: Record<PageId, string> = {
  glossary: "Glossary",
  openings: "Openings",
  responses: "Responses",
  leads: "Leads",
  scoring: "Scoring",
};

function SummaryPage({ summaryId }: { summaryId: SummaryId }): ReactNode {
  return (
    <ScreenBody>
      {summaryId === "openings" && (
        <Panel>
          <PanelHeading title="Opening chart" />
          <OpeningChartView />
        </Panel>
      )}
      {SUMMARIES[summaryId].map((section) =>
        "columns" in section ? (
          <SummaryTable key={section.title} {...section} />
        ) : (
          <RowSection key={section.title} title={section.title}>
            {section.rows.map(([term, text]) => (
              <Definition key={term} term={term} text={text} />
            ))}
          </RowSection>
        ),
      )}
      {summaryId !== "scoring" && <ConventionsAdvice />}
    </ScreenBody>
  );
}

export function ReferenceScreen(): ReactNode {
  const [pageId, setPageId] = useState<PageId>("glossary");
  return (
    <Screen>
      <ScreenHeader title="Reference" />
      <View style={{ paddingBottom: spacing.xs }}>
        <ChoicePills
          groupLabel="Reference pages"
          labels={PAGE_LABELS}
          selectedValue={pageId}
          onSelect={setPageId}
        />
      </View>
      {pageId === "glossary" ? <GlossaryList /> : <SummaryPage key={pageId} summaryId={pageId} />}
    </Screen>
  );
}
