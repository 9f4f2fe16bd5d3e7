import type { Item } from "@tenace/content";
import { applyAnswer, gradeAnswer, startDrill } from "@tenace/learning-engine";
import { type ReactNode, useState } from "react";
import { DrillPlayer } from "@/components/features/drill/DrillPlayer";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { StepMeter } from "@/components/ui/Meter";

/** One item in the real player. It records nothing. */
export function ItemPreview({ item, onClose }: { item: Item; onClose: () => void }): ReactNode {
  const [drill, setDrill] = useState(startDrill(item));
  if (drill.phase === "finished") return null;
  return (
    <Screen>
      <ScreenHeader title="Item preview" onClose={onClose}>
        <StepMeter stepCount={1} tints={["neutral"]} />
      </ScreenHeader>
      <DrillPlayer
        drill={drill}
        onAnswer={(chosen) =>
          setDrill(
            applyAnswer(drill, {
              item,
              grade: gradeAnswer(item, chosen),
              reviewChange: { kind: "unchanged" },
            }),
          )
        }
        onNext={() => setDrill(startDrill(item))}
        nextLabel="Try again"
      />
    </Screen>
  );
}
