import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ScreenBody, ScreenFooter } from "@/components/layout/Screen";
import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/TextButton";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { CardFan } from "../table/CardFan";
import { PLUS_FEATURES } from "./plusFeatures";
import { useOpenTerms } from "./useOpenTerms";

interface PaywallLayoutProps {
  readonly isSubscriber: boolean;
  /** Shortens the heading, so that a notice does not push a plan out of view. */
  readonly hasNotice: boolean;
  readonly plans: ReactNode;
  /** The purchase button and its terms. They are pinned, unless they would cover the plans. */
  readonly children: ReactNode;
}

function FeatureList(): ReactNode {
  return (
    <View style={styles.features}>
      {Object.values(PLUS_FEATURES).map(({ icon, tint, benefit }) => (
        <View key={benefit} style={styles.row}>
          <TintedIcon icon={icon} tint={tint} size={34} />
          <AppText style={styles.text}>{benefit}</AppText>
        </View>
      ))}
    </View>
  );
}

export function PaywallLayout({
  isSubscriber,
  hasNotice,
  plans,
  children,
}: PaywallLayoutProps): ReactNode {
  const { openPath } = useAppNavigation();
  const { isShort, hasLargeText } = useViewport();
  const openTerms = useOpenTerms();
  const isFooterPinned = !hasLargeText && !(isShort && isSubscriber);
  const arePlansFirst = isShort || isSubscriber;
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
      <ScreenBody reachesBottomEdge={!isFooterPinned} gap={spacing.sm}>
        <View style={styles.row}>
          <View style={styles.text}>
            <AppText role="heading" variant="title">
              Tenace Plus
            </AppText>
            {!hasNotice && (
              <AppText variant="row" isSecondary>
                The four rooms stay free.
              </AppText>
            )}
          </View>
          {!hasLargeText && !hasNotice && (
            <CardFan cards={["SA", "SQ"]} cardWidth={isShort ? 40 : 56} />
          )}
        </View>
        {!arePlansFirst && <FeatureList />}
        {plans}
        {arePlansFirst && <FeatureList />}
        {!isFooterPinned && footer}
      </ScreenBody>
      {isFooterPinned && <ScreenFooter>{footer}</ScreenFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  features: {
    flexGrow: 1,
    justifyContent: "space-evenly",
    gap: spacing.xs,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
  links: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.lg,
    marginVertical: -spacing.sm,
  },
});
