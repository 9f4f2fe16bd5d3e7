import { type Card, getCardPoints } from "@tenace/bridge-engine";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useColors } from "@/theme/AppThemeProvider";
import { motion, radius, textVariants } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { CardRows } from "./CardRows";
import { type CardSize, PlayingCard } from "./PlayingCard";
import type { CardOutlines } from "./TrickView";
import type { CardScale } from "./tableMetrics";

interface HandViewProps {
  readonly cards: readonly Card[];
  readonly spokenLabel: string;
  readonly scale: CardScale;
  /** Adds a badge with its points to each honor. */
  readonly showsPoints?: boolean;
  readonly cardOutlines?: CardOutlines;
  /** A shortcut for touch. Screen readers use the equivalent answer buttons. */
  readonly onPressCard?: (card: Card) => void;
}

const BADGE_SIZE = 18;

/** Face-up cards that cannot be played. */
export function HandView({
  cards,
  spokenLabel,
  scale,
  showsPoints = false,
  cardOutlines,
  onPressCard,
}: HandViewProps): ReactNode {
  const colors = useColors();
  const { pictureScale } = useViewport();
  const badgeSize = BADGE_SIZE * pictureScale;

  function renderCard(card: Card, size: CardSize): ReactNode {
    const points = getCardPoints(card);
    const face = <PlayingCard card={card} {...size} outlineColor={cardOutlines?.[card]} />;
    return (
      <>
        {onPressCard ? (
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={() => onPressCard(card)}
            style={({ pressed }) => pressed && styles.pressed}
          >
            {face}
          </Pressable>
        ) : (
          face
        )}
        {showsPoints && points > 0 && (
          <View
            style={[
              styles.badge,
              { width: badgeSize, height: badgeSize, backgroundColor: colors.pointBadge },
            ]}
          >
            <AppText
              variant="detailBold"
              color={colors.cardInk.black}
              fixedSize={textVariants.label.fontSize * pictureScale}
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
  pressed: { transform: [{ scale: motion.pressScale }] },
  badge: {
    position: "absolute",
    top: -8,
    right: -1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
});
