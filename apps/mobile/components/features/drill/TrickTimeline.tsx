import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { useColors } from "@/theme/AppThemeProvider";
import { layout, radius, spacing, textVariants } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";

interface TrickTimelineProps {
  readonly trickNumbers: readonly number[];
  readonly currentTrickNumber: number;
  readonly onSeek: (trickNumber: number) => void;
  /** What the arrows step through. */
  readonly stepUnit: "trick" | "card";
  readonly canStepBack: boolean;
  readonly canStepForward: boolean;
  readonly onStep: (offset: -1 | 1) => void;
}

/** A dot for each trick between two arrows. When they do not all fit, those nearest are shown. */
export function TrickTimeline({
  trickNumbers,
  currentTrickNumber,
  onSeek,
  stepUnit,
  canStepBack,
  canStepForward,
  onStep,
}: TrickTimelineProps): ReactNode {
  const { tints } = useColors();
  const dotCount = Math.floor((useViewport().columnWidth - spacing.sm) / layout.minTouchSize) - 2;
  const centeredIndex = trickNumbers.indexOf(currentTrickNumber) - Math.floor(dotCount / 2);
  const startIndex = Math.max(0, Math.min(centeredIndex, trickNumbers.length - dotCount));

  function renderDot(trickNumber: number): ReactNode {
    const isCurrent = trickNumber === currentTrickNumber;
    const otherTint = trickNumber < currentTrickNumber ? tints.green : tints.neutral;
    const { foreground, background } = isCurrent ? tints.blue : otherTint;
    return (
      <Touchable
        key={trickNumber}
        role="radio"
        aria-checked={isCurrent}
        label={`Trick ${trickNumber}`}
        onPress={() => onSeek(trickNumber)}
        style={styles.centered}
      >
        <View
          style={[
            styles.centered,
            styles.dot,
            { backgroundColor: background, borderColor: isCurrent ? foreground : background },
          ]}
        >
          <AppText variant="detailBold" color={foreground} fixedSize={textVariants.detail.fontSize}>
            {trickNumber}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.timeline}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${stepUnit}`}
        isDisabled={!canStepBack}
        onPress={() => onStep(-1)}
      />
      <View role="radiogroup" aria-label="Tricks" style={styles.dots}>
        {trickNumbers.slice(startIndex, startIndex + dotCount).map(renderDot)}
      </View>
      <IconButton
        icon="chevron-forward"
        label={`Next ${stepUnit}`}
        isDisabled={!canStepForward}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
  dots: { flexDirection: "row" },
  centered: { alignItems: "center", justifyContent: "center" },
  dot: { width: 34, height: 34, borderRadius: radius.round, borderWidth: 2 },
});
