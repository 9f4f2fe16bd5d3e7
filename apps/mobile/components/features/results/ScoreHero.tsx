import { getAccuracy, type Tally } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Celebration } from "@/components/ui/Celebration";
import { Chip } from "@/components/ui/Chip";
import { FigureRing } from "@/components/ui/FigureRing";
import { useScreenReaderFocus } from "@/components/ui/useScreenReaderFocus";
import { spacing } from "@/theme/tokens";

export interface ScoreHeroProps {
  readonly tally: Tally;
  /** Defaults to a remark on the score. */
  readonly headline?: string;
  /** A record to celebrate, such as "New best". */
  readonly achievement?: string;
}

export function isGoodScore(tally: Tally): boolean {
  return getAccuracy(tally) >= 0.7;
}

function getRemark(tally: Tally): string {
  const accuracy = getAccuracy(tally);
  if (accuracy === 1 && tally.answerCount >= 5) return "A grand slam";
  if (isGoodScore(tally)) return "Well played";
  return accuracy >= 0.4 ? "Getting there" : "Keep at it";
}

export function ScoreHero({
  tally,
  headline = getRemark(tally),
  achievement,
}: ScoreHeroProps): ReactNode {
  const spokenScore = `${tally.correctCount} of ${tally.answerCount} correct`;

  return (
    <View style={styles.hero}>
      <View>
        {achievement !== undefined && <Celebration size="large" />}
        <FigureRing
          label={spokenScore}
          tint="green"
          fraction={getAccuracy(tally)}
          value={tally.correctCount}
          caption={tally.answerCount > 0 ? `of ${tally.answerCount}` : "answers"}
        />
      </View>
      <View
        ref={useScreenReaderFocus()}
        accessible
        role="heading"
        aria-label={[headline, spokenScore, achievement].filter(Boolean).join(". ")}
        style={styles.headline}
      >
        <AppText variant="title" isCentered>
          {headline}
        </AppText>
        {achievement !== undefined && <Chip tint="gold" icon="star" label={achievement} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: spacing.lg, paddingBottom: spacing.xs },
  headline: { alignItems: "center", gap: spacing.sm },
});
