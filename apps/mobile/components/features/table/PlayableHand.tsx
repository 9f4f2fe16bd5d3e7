import { type Card, describeCard, getSuit, type Hand, SUIT_NAMES } from "@tenace/bridge-engine";
import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Shake } from "@/components/ui/Shake";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useHaptics } from "@/settings/useHaptics";
import { useColors } from "@/theme/AppThemeProvider";
import { motion } from "@/theme/tokens";
import { CARD_GAP, CardRows } from "./CardRows";
import { Nameplate } from "./Nameplate";
import { type CardSize, PlayingCard } from "./PlayingCard";
import type { CardScale } from "./tableMetrics";

export interface CardChoice {
  readonly legalCards: readonly Card[];
  readonly onPlayCard: (card: Card) => void;
}

interface PlayableHandProps extends CardChoice {
  readonly label: string;
  readonly hand: Hand;
  readonly scale: CardScale;
  readonly isDummy: boolean;
}

function RejectionReason({ text }: { text: string }): ReactNode {
  const { cardInk, pointBadge } = useColors();
  useAnnouncement(text);
  return <Nameplate text={text} tint={{ foreground: cardInk.black, background: pointBadge }} />;
}

/** The hand to play from. An illegal card shakes and says why, and is not reported as played. */
export function PlayableHand({
  label,
  hand,
  scale,
  isDummy,
  legalCards,
  onPlayCard,
}: PlayableHandProps): ReactNode {
  const colors = useColors();
  const playHaptic = useHaptics();

  const [rejection, setRejection] = useState<{ card: Card; tapCount: number } | null>(null);
  const [requiredSuit] = legalCards.map(getSuit);
  const rejectionReason =
    requiredSuit &&
    `${isDummy ? "Dummy has" : "You have"} a ${SUIT_NAMES[requiredSuit]}, so you must play one.`;

  function playCard(card: Card): void {
    setRejection(null);
    onPlayCard(card);
  }

  function rejectCard(card: Card): void {
    playHaptic("illegal");
    setRejection({ card, tapCount: (rejection?.tapCount ?? 0) + 1 });
  }

  function renderCard(card: Card, size: CardSize): ReactNode {
    const isLegal = legalCards.includes(card);
    const face = (
      <PlayingCard
        card={card}
        {...size}
        isDimmed={!isLegal}
        outlineColor={isLegal ? colors.cardOutline.legal : undefined}
      />
    );
    return (
      <Pressable
        role="button"
        aria-label={describeCard(card)}
        accessibilityHint={isLegal ? undefined : rejectionReason}
        onPress={() => (isLegal ? playCard(card) : rejectCard(card))}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        {rejection?.card === card ? <Shake key={rejection.tapCount}>{face}</Shake> : face}
      </Pressable>
    );
  }

  return (
    <View>
      {rejection && rejectionReason ? (
        <RejectionReason key={rejection.tapCount} text={rejectionReason} />
      ) : (
        <Nameplate
          text={`${label} · to play`}
          tint={{ foreground: colors.onActive, background: colors.active }}
        />
      )}
      <CardRows cards={hand} scale={scale} isTappable renderCard={renderCard} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { paddingHorizontal: CARD_GAP / 2 },
  pressed: { transform: [{ scale: motion.pressScale }, { translateY: -3 }] },
});
