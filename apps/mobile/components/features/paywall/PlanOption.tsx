import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Product } from "@/billing/billing";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { TouchablePanel } from "@/components/ui/Panel";
import { useColors } from "@/theme/AppThemeProvider";
import { maxFontScale, spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { describePlanOffer, formatPlanPrice, PLAN_NAMES } from "./planText";

interface PlanOptionProps {
  readonly product: Product;
  readonly isSelected: boolean;
  readonly isCurrent: boolean;
  readonly isDisabled: boolean;
  readonly onSelect: () => void;
}

export function PlanOption({
  product,
  isSelected,
  isCurrent,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactNode {
  const { gold } = useColors().tints;
  const { isTall, hasLargeText, pictureScale } = useViewport();
  const name = PLAN_NAMES[product.id];
  const price = formatPlanPrice(product);
  const detail = isCurrent ? "Current plan" : describePlanOffer(product);
  const textProps = { maxFontSizeMultiplier: maxFontScale.button };
  const priceText = (
    <AppText variant="button" {...textProps}>
      {price}
    </AppText>
  );
  return (
    <TouchablePanel
      role="radio"
      aria-checked={isSelected}
      label={`${name}, ${price}, ${detail}`}
      disabled={isDisabled || isCurrent}
      onPress={onSelect}
      style={[
        styles.option,
        { paddingVertical: isTall ? spacing.md * pictureScale : spacing.xs },
        isSelected && { backgroundColor: gold.background, borderColor: gold.foreground },
      ]}
    >
      {isSelected ? (
        <Icon name="checkmark-circle" color={gold.foreground} />
      ) : (
        <Icon name={isCurrent ? "ribbon-outline" : "ellipse-outline"} />
      )}
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="rowTitle" {...textProps}>
            {name}
          </AppText>
          {hasLargeText && priceText}
        </View>
        <AppText
          variant={isCurrent ? "detailBold" : "detail"}
          isSecondary={!isCurrent}
          {...textProps}
        >
          {detail}
        </AppText>
      </View>
      {!hasLargeText && priceText}
    </TouchablePanel>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.md,
    borderWidth: 2,
  },
  text: { flex: 1 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
