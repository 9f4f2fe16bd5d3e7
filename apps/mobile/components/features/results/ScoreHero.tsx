import { getAccuracy, type Tally } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Celebration } from "@/components/ui/Celebration";
import { Chip } from "@/components/ui/Chip";
import { Ring } from "@/components/ui/Ring";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { spacing, textVariants } from "@/theme/tokens";

export interface ScoreHeroProps {
  readonly tally: Tally;
  /** Defaults to a remark on the score. */
  readonly headline?: string;
  /** A record to celebrate, such as "New best". */
  readonly achievement?: string;
}

function getRemark(accuracy: number): string {
  if (accuracy === 1) return "A grand slam";
  if (accuracy >= 0.7) return "Well played";
  return accuracy >= 0.4 ? "Getting there" : "Keep at it";
}

export function ScoreHero({
  tally,
  headline = getRemark(getAccuracy(tally)),
  achievement,
}: ScoreHeroProps): ReactNode {
  const spokenScore = `${tally.correctCount} of ${tally.answerCount} correct`;
  useAnnouncement([headline, spokenScore, achievement].filter(Boolean).join(". "));
  return (
    <View style={styles.hero}>
      <View>
        {achievement !== undefined && <Celebration size="large" />}
        <Ring
          label={spokenScore}
          size={156}
          tint="green"
          fraction={getAccuracy(tally)}
          initialFraction={0}
          durationMs={500}
        >
          <AppText variant="display" fixedSize={textVariants.display.fontSize}>
            {tally.correctCount}
          </AppText>
          <AppText
            isSecondary
            fixedSize={textVariants.row.fontSize}
          >{`of ${tally.answerCount}`}</AppText>
        </Ring>
      </View>
      <AppText role="heading" variant="title" isCentered style={styles.headline}>
        {headline}
      </AppText>
      {achievement !== undefined && <Chip tint="gold" icon="star" label={achievement} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.xs },
  headline: { marginTop: spacing.md },
});
