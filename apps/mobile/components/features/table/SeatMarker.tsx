import { SEAT_NAMES, type Seat } from "@tenace/bridge-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useColors, useTextScale } from "@/theme/AppThemeProvider";
import { maxFontScale, radius, spacing, textVariants } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { isSideEdge, type TableEdge } from "./Compass";

export const SEAT_MARKER_SIZE = 40;

const CARD_BACK_STEPS = [-1, 1, 0];

interface SeatMarkerProps {
  readonly seat: Seat;
  readonly edge: TableEdge;
  readonly caption?: string;
  readonly isActive?: boolean;
  /** Draws face-down cards behind the marker. */
  readonly hasCardBacks?: boolean;
}

export function SeatMarker({
  seat,
  edge,
  caption,
  isActive = false,
  hasCardBacks = false,
}: SeatMarkerProps): ReactNode {
  const colors = useColors();
  const { pictureScale } = useViewport();
  const size = SEAT_MARKER_SIZE * pictureScale;
  // A side caption takes no height, which keeps its marker level with the opposite one.
  const captionHeight =
    textVariants.detail.lineHeight * useTextScale(maxFontScale.grid) + spacing.xs / 2;
  const circleColors = isActive
    ? { backgroundColor: colors.active, borderColor: colors.tints.blue.foreground }
    : { backgroundColor: colors.surface, borderColor: colors.strongBorder };
  const spokenLabel = [SEAT_NAMES[seat], caption, hasCardBacks && "cards face down"]
    .filter(Boolean)
    .join(", ");
  return (
    <View accessible role="group" aria-label={spokenLabel} style={styles.marker}>
      {hasCardBacks &&
        CARD_BACK_STEPS.map((step) => (
          <View
            key={step}
            style={[
              styles.cardBack,
              {
                width: size * 0.75,
                height: size,
                backgroundColor: colors.cardBack,
                borderColor: colors.cardFace,
                transform: [{ translateX: (step * size) / 3 }, { rotate: `${step * 14}deg` }],
              },
            ]}
          />
        ))}
      <View
        style={[
          styles.circle,
          { width: size, height: size },
          hasCardBacks ? { borderColor: colors.transparent } : circleColors,
        ]}
      >
        <AppText
          variant="button"
          color={isActive || hasCardBacks ? colors.onActive : colors.text}
          fixedSize={textVariants.button.fontSize * pictureScale}
        >
          {seat}
        </AppText>
      </View>
      {caption !== undefined && (
        <AppText
          variant="detail"
          isSecondary
          maxFontSizeMultiplier={maxFontScale.grid}
          style={isSideEdge(edge) && { marginBottom: -captionHeight }}
        >
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: "center", gap: spacing.xs / 2 },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 2,
  },
  cardBack: {
    position: "absolute",
    top: 0,
    borderRadius: radius.card,
    borderWidth: 2,
  },
});
