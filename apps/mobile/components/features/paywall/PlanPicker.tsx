import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { ProductId } from "@/billing/billing";
import type { StoreActions } from "@/billing/useStoreActions";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Panel } from "@/components/ui/Panel";
import { TextButton } from "@/components/ui/TextButton";
import { useServices } from "@/services/services";
import { useColors } from "@/theme/AppThemeProvider";
import { spacing } from "@/theme/tokens";
import { PlanOption } from "./PlanOption";
import { describePlanTerms } from "./planText";

interface PlanPickerProps extends StoreActions {
  /** The subscription that the learner already has. */
  readonly currentProductId: ProductId | null;
  /** Shown just above the purchase button. */
  readonly notice: ReactNode;
}

/** The plans at the store's prices, and the button that buys the selected one. */
export function PlanPicker({
  currentProductId,
  notice,
  runAction,
  pendingKind,
}: PlanPickerProps): ReactNode {
  const colors = useColors();
  const { billing } = useServices();
  const {
    data: products,
    isFetching,
    refetch,
  } = useQuery({ queryKey: ["products"], queryFn: () => billing.getProducts() });
  const [preferredProductId, setPreferredProductId] = useState<ProductId>("yearly");

  if (!products) {
    return (
      <>
        <Panel style={styles.placeholder}>
          {isFetching ? (
            <ActivityIndicator aria-label="Please wait" size="large" color={colors.secondaryText} />
          ) : (
            <Icon name="cloud-offline-outline" size={36} />
          )}
          <AppText variant="subheading" isCentered>
            {isFetching ? "Loading prices…" : "Prices are unavailable"}
          </AppText>
          <AppText variant="row" isSecondary isCentered>
            {isFetching ? "They come straight from the store." : "Store unreachable, try again"}
          </AppText>
        </Panel>
        <ActionButton
          label={isFetching ? "Subscribe" : "Try again"}
          isDisabled={isFetching}
          onPress={() => void refetch()}
        />
      </>
    );
  }

  const offeredProducts = products.filter(({ id }) => id !== currentProductId);
  const selectedProduct =
    offeredProducts.find(({ id }) => id === preferredProductId) ?? offeredProducts.at(-1);
  const isLifetimeSelected = selectedProduct?.id === "lifetime";
  const isBusy = pendingKind !== null;
  return (
    <>
      {products.map((product) => (
        <PlanOption
          key={product.id}
          product={product}
          isSelected={product === selectedProduct}
          isCurrent={product.id === currentProductId}
          isDisabled={isBusy}
          onSelect={() => setPreferredProductId(product.id)}
        />
      ))}
      {isLifetimeSelected && currentProductId && (
        <>
          <Notice
            icon="information-circle"
            tint="blue"
            message="Lifetime does not end your subscription. It renews until you cancel it."
          />
          <TextButton
            label="Manage subscription"
            isDisabled={isBusy}
            onPress={() => runAction({ kind: "manage" })}
          />
        </>
      )}
      {notice}
      {selectedProduct && (
        <>
          <ActionButton
            label={isLifetimeSelected ? "Buy" : "Subscribe"}
            isDisabled={isBusy}
            isBusy={pendingKind === "purchase"}
            onPress={() => runAction({ kind: "purchase", productId: selectedProduct.id })}
            style={styles.button}
          />
          <AppText variant="detail" isSecondary isCentered>
            {describePlanTerms(selectedProduct)}
          </AppText>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: 220, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  button: { marginTop: spacing.sm },
});
