import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import type { ProductId } from "@/billing/billing";
import type { StoreActions } from "@/billing/useStoreActions";
import { AppButton } from "@/components/ui/AppButton";
import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import { TextButton } from "@/components/ui/TextButton";
import { useServices } from "@/services/services";
import { maxFontScale, spacing, textVariants } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { PaywallLayout } from "./PaywallLayout";
import { PlanOption } from "./PlanOption";
import { PriceStatus } from "./PriceStatus";
import { describePlanTerms } from "./planText";

interface PlanPickerProps extends StoreActions {
  /** The subscription that the learner already has. */
  readonly currentProductId: ProductId | null;
}

function Terms({ children }: { children: string }): ReactNode {
  // The longest terms set the height, so that choosing a plan moves nothing.
  const minHeight = (useViewport().isNarrow ? 3 : 2) * textVariants.detail.lineHeight;
  return (
    <AppText
      style={{ minHeight }}
      variant="detail"
      isSecondary
      isCentered
      maxFontSizeMultiplier={maxFontScale.button}
    >
      {children}
    </AppText>
  );
}

/** The plans at the store's prices, and the button that buys the selected one. */
export function PlanPicker({
  currentProductId,
  runAction,
  pendingKind,
}: PlanPickerProps): ReactNode {
  const { isVeryShort } = useViewport();
  const { billing } = useServices();
  const {
    data: products,
    isFetching,
    refetch,
  } = useQuery({ queryKey: ["products"], queryFn: () => billing.getProducts() });
  const [preferredProductId, setPreferredProductId] = useState<ProductId>("yearly");

  const isSubscriber = currentProductId !== null;

  if (!products) {
    return (
      <PaywallLayout isSubscriber={isSubscriber} plans={<PriceStatus isLoading={isFetching} />}>
        <AppButton
          label={isFetching ? "Subscribe" : "Try again"}
          isDisabled={isFetching}
          onPress={() => void refetch()}
        />
        <Terms>
          Subscriptions renew automatically until you cancel them in your store account.
        </Terms>
      </PaywallLayout>
    );
  }

  const offeredProducts = products.filter(({ id }) => id !== currentProductId);
  const selectedProduct =
    offeredProducts.find(({ id }) => id === preferredProductId) ?? offeredProducts.at(-1);
  const isLifetimeSelected = selectedProduct?.id === "lifetime";
  const isBusy = pendingKind !== null;
  const plans = products.map((product) => (
    <PlanOption
      key={product.id}
      product={product}
      isSelected={product === selectedProduct}
      isCurrent={product.id === currentProductId}
      isDisabled={isBusy}
      onSelect={() => setPreferredProductId(product.id)}
    />
  ));
  const leavesSubscription = isLifetimeSelected && isSubscriber;
  return (
    <PaywallLayout isSubscriber={isSubscriber} plans={plans}>
      {leavesSubscription && (
        <View style={isVeryShort && { marginBottom: -spacing.sm }}>
          <Notice
            icon="information-circle"
            tint="blue"
            message="Your current plan still renews until you cancel it."
          />
          <TextButton
            label="Manage subscription"
            isDisabled={isBusy}
            onPress={() => runAction({ kind: "manage" })}
          />
        </View>
      )}

      {selectedProduct && (
        <>
          <AppButton
            label={isLifetimeSelected ? "Buy" : "Subscribe"}
            isDisabled={isBusy}
            isBusy={pendingKind === "purchase"}
            onPress={() => runAction({ kind: "purchase", productId: selectedProduct.id })}
          />
          <Terms>{describePlanTerms(selectedProduct)}</Terms>
        </>
      )}
    </PaywallLayout>
  );
}
