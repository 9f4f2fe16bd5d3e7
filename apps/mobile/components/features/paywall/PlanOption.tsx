import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Product } from "@/billing/billing";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { TouchablePanel } from "@/components/ui/Panel";
import { Row } from "@/components/ui/Row";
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
  const { isTall } = useViewport();
  const name = PLAN_NAMES[product.id];
  const price = formatPlanPrice(product);
  const detail = isCurrent ? "Current plan" : describePlanOffer(product);
  return (
    <TouchablePanel
      role="radio"
      aria-checked={isSelected}
      label={`${name}, ${price}, ${detail}`}
      disabled={isDisabled || isCurrent}
      onPress={onSelect}
      style={[
        styles.option,
        isSelected && { backgroundColor: gold.background, borderColor: gold.foreground },
      ]}
    >
      <Row
        isDense={!isTall}
        isLeadingRequired
        title={name}
        detail={detail}
        leading={
          isSelected ? (
            <Icon name="checkmark-circle" color={gold.foreground} />
          ) : (
            <Icon name={isCurrent ? "ribbon-outline" : "ellipse-outline"} />
          )
        }
        status={
          <AppText variant="button" maxFontSizeMultiplier={maxFontScale.button}>
            {price}
          </AppText>
        }
      />
    </TouchablePanel>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: 0, paddingHorizontal: spacing.md, borderWidth: 2 },
});
