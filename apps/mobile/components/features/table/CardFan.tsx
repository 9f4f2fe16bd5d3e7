import type { Card } from "@tenace/bridge-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import { radius } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { PlayingCard } from "./PlayingCard";

const STEP_DEGREES = 15;
/** As fractions of the card width. */
const STEP_X = 0.46;
const ARC_DROP = 0.07;

/** A decorative fan of cards. */
export function CardFan({
  cards,
  cardWidth: phoneCardWidth,
}: {
  cards: readonly Card[];
  cardWidth: number;
}): ReactNode {
  const cardWidth = phoneCardWidth * useViewport().pictureScale;
  const boxShadow = `-1px 2px 6px ${useColors().cardShadow}`;
  const cardHeight = cardWidth * 1.4;
  const size = {
    width: cardWidth * (1.3 + STEP_X * (cards.length - 1)),
    height: cardHeight * (1 + 0.1 * cards.length),
  };
  return (
    <View aria-hidden style={[styles.fan, size]}>
      {cards.map((card, index) => {
        const step = index - (cards.length - 1) / 2;
        const transform = [
          { translateX: step * STEP_X * cardWidth },
          { translateY: step ** 2 * ARC_DROP * cardWidth },
          { rotate: `${step * STEP_DEGREES}deg` },
        ];
        return (
          <View key={card} style={[styles.card, { boxShadow, transform }]}>
            <PlayingCard card={card} width={cardWidth} height={cardHeight} hasCornerIndex />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignItems: "center", justifyContent: "center" },
  card: { position: "absolute", borderRadius: radius.card },
});
