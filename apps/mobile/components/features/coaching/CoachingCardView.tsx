import type { CoachingCard } from "@tenace/content";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { hasIllustration } from "@/components/features/table/illustrationShape";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Glow } from "@/components/ui/Glow";
import { HintedScrollView, type HintedScrollViewProps } from "@/components/ui/HintedScrollView";
import { Panel } from "@/components/ui/Panel";
import { useColors } from "@/theme/AppThemeProvider";
import type { TintName } from "@/theme/palettes";
import { layout, maxFontScale, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { LessonText } from "../glossary/LessonText";
import { CardFan } from "../table/CardFan";
import { IllustrationView } from "../table/IllustrationView";
import { TableInsetContext } from "../table/tableMetrics";

const CAPTION_TINTS: readonly TintName[] = ["gold", "blue", "purple"];
const TABLE_INSET = 2 * layout.pageMargin + spacing.sm;

export function CoachingCardView({
  card,
  onMeasure,
}: { card: CoachingCard } & Pick<HintedScrollViewProps, "onMeasure">): ReactNode {
  const { isWide } = useViewport();
  const { felt, surface } = useColors();
  return (
    <Panel style={styles.card}>
      <HintedScrollView
        fadeColor={surface}
        onMeasure={onMeasure}
        style={styles.content}
        contentStyle={styles.content}
      >
        <View style={styles.picture}>
          <Glow center={felt.highlight} edge={felt.shade} originX="60%" />
          <TableInsetContext value={TABLE_INSET}>
            {hasIllustration(card) ? (
              <IllustrationView illustration={card} isCompact={!isWide} />
            ) : (
              <View style={styles.ornament}>
                <CardFan cards={["SA", "HQ"]} cardWidth={64} />
              </View>
            )}
          </TableInsetContext>
          {card.captions && (
            <ChipGroup isCentered>
              {card.captions.map((caption, index) => (
                <Chip
                  maxFontSizeMultiplier={maxFontScale.button}
                  key={caption}
                  label={caption}
                  tint={CAPTION_TINTS[index] ?? "neutral"}
                />
              ))}
            </ChipGroup>
          )}
        </View>
        <View style={[styles.text, isWide && { padding: spacing.xxl }]}>
          <LessonText markdown={card.markdown} />
        </View>
      </HintedScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: "hidden" },
  content: { flexGrow: 1 },
  ornament: { alignItems: "center" },
  picture: { flexGrow: 3, justifyContent: "center", gap: spacing.md, paddingVertical: spacing.md },
  text: { flexGrow: 1, justifyContent: "center", padding: spacing.lg },
});
