import { type Card, getCardPoints } from "@tenace/bridge-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useColors } from "@/theme/AppThemeProvider";
import { radius, textVariants } from "@/theme/tokens";
import { CardRows } from "./CardRows";
import { type CardSize, PlayingCard } from "./PlayingCard";
import type { CardScale } from "./tableMetrics";

interface HandViewProps {
  readonly cards: readonly Card[];
  readonly spokenLabel: string;
  readonly scale: CardScale;
  /** Adds a badge with its points to each honor. */
  readonly showsPoints?: boolean;
}

/** Face-up cards that cannot be played. */
export function HandView({
  cards,
  spokenLabel,
  scale,
  showsPoints = false,
}: HandViewProps): ReactNode {
  const colors = useColors();

  function renderCard(card: Card, size: CardSize): ReactNode {
    const points = getCardPoints(card);
    return (
      <>
        <PlayingCard card={card} {...size} />
        {showsPoints && points > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.pointBadge }]}>
            <AppText
              variant="detailBold"
              color={colors.cardInk.black}
              fixedSize={textVariants.label.fontSize}
            >
              {points}
            </AppText>
          </View>
        )}
      </>
    );
  }

  return (
    <View accessible role="group" aria-label={spokenLabel}>
      <CardRows cards={cards} scale={scale} renderCard={renderCard} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: -8,
    right: -1,
    width: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
});
