import { type Card, formatRank, getRank, getSuit, SUIT_SYMBOLS } from "@tenace/bridge-engine";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useAppTheme } from "@/theme/AppThemeProvider";
import { getSuitInkName } from "@/theme/suitColors";
import { radius, spacing } from "@/theme/tokens";

export interface CardSize {
  readonly width: number;
  readonly height: number;
}

interface PlayingCardProps extends CardSize {
  readonly card: Card;
  readonly isDimmed?: boolean;
  readonly outlineColor?: string;
  /** Puts the rank and suit in the corner, where they stay visible in a fan. */
  readonly hasCornerIndex?: boolean;
}

/** Hidden from screen readers: the hand, trick or button around it names the card. */
export const PlayingCard = memo(function PlayingCard({
  card,
  width,
  height,
  isDimmed = false,
  outlineColor,
  hasCornerIndex = false,
}: PlayingCardProps): ReactNode {
  const theme = useAppTheme();
  const { colors } = theme;
  const suit = getSuit(card);
  const ink = (isDimmed ? colors.dimmedCardInk : colors.cardInk)[getSuitInkName(suit, theme)];
  const indexSize = Math.round(
    hasCornerIndex ? height * 0.25 : Math.min(height * 0.4, width * 0.8),
  );
  return (
    <View
      aria-hidden
      style={[
        styles.card,
        hasCornerIndex && [styles.cornerIndex, { paddingRight: width / 2 }],
        {
          width,
          height,
          backgroundColor: isDimmed ? colors.dimmedCardFace : colors.cardFace,
          borderColor: outlineColor ?? colors.cardEdge,
          borderWidth: outlineColor ? 3 : 1,
        },
      ]}
    >
      <AppText variant="display" color={ink} fixedSize={indexSize}>
        {formatRank(getRank(card))}
      </AppText>
      <AppText variant="display" color={ink} fixedSize={indexSize}>
        {SUIT_SYMBOLS[suit]}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { alignItems: "center", justifyContent: "center", borderRadius: radius.card },
  cornerIndex: { justifyContent: "flex-start", paddingTop: spacing.xs },
});
