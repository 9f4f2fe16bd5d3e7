import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Panel } from "@/components/ui/Panel";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { STORE_NOTICES } from "./storeNotices";

/** The height of three plans, so that nothing moves when they arrive. */
const PLAN_LIST_HEIGHTS = { regular: 223, dense: 196 };

/** Stands in for the plans while their prices load, or after they fail to. */
export function PriceStatus({ isLoading }: { isLoading: boolean }): ReactNode {
  const colors = useColors();
  const { isTall, pictureScale } = useViewport();
  const minHeight = PLAN_LIST_HEIGHTS[isTall ? "regular" : "dense"] * pictureScale;
  return (
    <Panel style={[styles.panel, { minHeight }]}>
      {isLoading ? (
        <ActivityIndicator aria-label="Please wait" size="large" color={colors.secondaryText} />
      ) : (
        <Icon name="cloud-offline-outline" size={36} />
      )}
      <AppText variant="subheading" isCentered maxFontSizeMultiplier={maxFontScale.button}>
        {isLoading ? "Loading prices…" : "Prices are unavailable"}
      </AppText>
      <AppText variant="row" isSecondary isCentered maxFontSizeMultiplier={maxFontScale.button}>
        {isLoading ? "They come straight from the store." : STORE_NOTICES.StoreUnreachable.message}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", justifyContent: "center", gap: spacing.sm },
});
