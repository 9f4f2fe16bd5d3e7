import { type Card, describeCard, getSuit, type Hand, SUIT_NAMES } from "@tenace/bridge-engine";
import { type ReactNode, useEffect, useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Shake } from "@/components/ui/Shake";
import { useToast } from "@/components/ui/Toast";
import { useHaptics } from "@/settings/useHaptics";
import { useColors } from "@/theme/AppThemeProvider";
import { motion } from "@/theme/tokens";
import { CARD_GAP, CardRows } from "./CardRows";
import { type CardSize, PlayingCard } from "./PlayingCard";

export interface CardChoice {
  readonly legalCards: readonly Card[];
  readonly onPlayCard: (card: Card) => void;
}

/** The hand to play from. An illegal card shakes and says why, and is not reported as played. */
export function PlayableHand({
  hand,
  legalCards,
  onPlayCard,
}: CardChoice & { hand: Hand }): ReactNode {
  const colors = useColors();
  const playHaptic = useHaptics();
  const setToast = useToast();
  const [rejection, setRejection] = useState<{ card: Card; tapCount: number } | null>(null);
  const [requiredSuit] = legalCards.map(getSuit);
  const rejectionReason =
    requiredSuit && `You have a ${SUIT_NAMES[requiredSuit]}, so you must play one.`;

  useEffect(() => {
    if (!rejection || !rejectionReason) return;
    setToast({ icon: "hand-left-outline", tint: "gold", message: rejectionReason });
    return () => setToast(null);
  }, [rejection, rejectionReason, setToast]);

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
        onPress={() => (isLegal ? onPlayCard(card) : rejectCard(card))}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        {rejection?.card === card ? <Shake key={rejection.tapCount}>{face}</Shake> : face}
      </Pressable>
    );
  }

  return <CardRows cards={hand} scale="medium" isTappable renderCard={renderCard} />;
}

const styles = StyleSheet.create({
  target: { paddingHorizontal: CARD_GAP / 2 },
  pressed: { transform: [{ scale: motion.pressScale }, { translateY: -3 }] },
});
