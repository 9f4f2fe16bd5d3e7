import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CardFan } from "@/components/features/table/CardFan";
import { ScreenFooter } from "@/components/layout/Screen";
import { AppText } from "@/components/ui/AppText";
import { HintedScrollView } from "@/components/ui/HintedScrollView";
import { TextButton } from "@/components/ui/TextButton";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { useColors } from "@/theme/AppThemeProvider";
import { layout, maxFontScale, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { FeatureList } from "./FeatureList";
import { useOpenTerms } from "./useOpenTerms";

interface PaywallLayoutProps {
  readonly isSubscriber: boolean;
  readonly plans: ReactNode;
  /** The purchase button and its terms. Where they would hide a plan, they scroll with the plans. */
  readonly children: ReactNode;
}

export function PaywallLayout({ isSubscriber, plans, children }: PaywallLayoutProps): ReactNode {
  const colors = useColors();
  const { openPath } = useAppNavigation();
  const { isShort, isVeryShort, isWide, hasLargeText } = useViewport();
  const openTerms = useOpenTerms();

  // A subscriber's footer can hold a notice too.
  const isHeadingMinimal = isSubscriber && isVeryShort;
  const isFooterPinned = !hasLargeText && !isHeadingMinimal;
  const phoneCardWidth = isShort ? 37 : 52;
  const footer = (
    <>
      {children}
      <View style={styles.links}>
        <TextButton label="Terms" onPress={openTerms} />
        <TextButton label="Privacy" onPress={() => openPath("/privacy")} />
      </View>
    </>
  );
  return (
    <>
      <HintedScrollView
        fadeColor={colors.page}
        style={styles.fill}
        contentStyle={[styles.body, isWide && styles.wideBody]}
      >
        <View style={styles.heading}>
          <View style={styles.fill}>
            <AppText role="heading" variant="title">
              Tenace Plus
            </AppText>
            {!isHeadingMinimal && (
              <AppText variant="row" isSecondary maxFontSizeMultiplier={maxFontScale.button}>
                {isSubscriber ? "Change your plan." : "The four rooms stay free."}
              </AppText>
            )}
          </View>
          {!hasLargeText && !isHeadingMinimal && (
            <CardFan cards={["SA", "SQ"]} cardWidth={isWide ? 120 : phoneCardWidth} />
          )}
        </View>
        {!isSubscriber && <FeatureList />}
        {plans}
        {!isFooterPinned && <View style={styles.scrollingFooter}>{footer}</View>}
      </HintedScrollView>
      <ScreenFooter hasFade={false}>{isFooterPinned && footer}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: layout.pageMargin,
    paddingBottom: spacing.sm,
  },
  wideBody: { gap: spacing.lg, paddingBottom: spacing.xl },
  heading: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  scrollingFooter: { gap: spacing.sm, marginTop: spacing.sm },
  links: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.lg,
    marginVertical: -spacing.sm,
  },
});
