import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useEntitlement, useHasPlus } from "@/billing/useEntitlement";
import { useStoreActions } from "@/billing/useStoreActions";
import { MessageScreen } from "@/components/layout/Message";
import { Screen } from "@/components/layout/Screen";
import { AppButton } from "@/components/ui/AppButton";
import { Glow } from "@/components/ui/Glow";
import { IconButton } from "@/components/ui/IconButton";
import { TextButton } from "@/components/ui/TextButton";
import { useToast } from "@/components/ui/Toast";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { useColors } from "@/theme/AppThemeProvider";
import { spacing } from "@/theme/tokens";
import { PlanPicker } from "./PlanPicker";
import { StoreFailureSheet } from "./StoreFailureSheet";
import { STORE_NOTICES } from "./storeNotices";

/**
 * Leaves as soon as Plus is unlocked, by a purchase, a restore or a late approval: to `nextPath`,
 * or back. A subscriber who opens it without `nextPath` is here to change plans.
 */
export function PaywallScreen({ nextPath }: { nextPath: string | undefined }): ReactNode {
  const colors = useColors();
  const { goBack, replacePath } = useAppNavigation();
  const setToast = useToast();
  const isFocused = useIsFocused();
  const hasPlus = useHasPlus();
  const { product } = useEntitlement();
  const [currentProductId] = useState(
    hasPlus && !nextPath && product !== "lifetime" ? product : null,
  );
  const storeActions = useStoreActions();
  const { runAction, pendingKind, latestKind, outcome, clearOutcome } = storeActions;

  const hasRedundantSubscription = currentProductId !== null && product === "lifetime";
  const isFinished = currentProductId
    ? outcome === "Purchased" && !hasRedundantSubscription
    : hasPlus;
  const leavePaywall = useEffectEvent(() => {
    if (latestKind) setToast(STORE_NOTICES[latestKind === "restore" ? "Restored" : "Purchased"]);
    if (nextPath) replacePath(nextPath);
    else goBack();
  });
  useEffect(() => {
    if (isFinished && isFocused) leavePaywall();
  }, [isFinished, isFocused]);

  const failureSheet = <StoreFailureSheet outcome={outcome} onClose={clearOutcome} />;
  if (hasRedundantSubscription) {
    return (
      <MessageScreen
        icon="ribbon-outline"
        tint="gold"
        title="Plus is yours for life"
        detail="Your subscription renews until you cancel it. You no longer need it, so cancel it in your store account."
      >
        {failureSheet}
        <AppButton
          label="Manage subscription"
          isBusy={pendingKind === "manage"}
          onPress={() => runAction({ kind: "manage" })}
        />
        <AppButton label="Done" emphasis="secondary" onPress={goBack} />
      </MessageScreen>
    );
  }

  if (outcome === "Pending") {
    return (
      <MessageScreen
        icon="hourglass-outline"
        tint="gold"
        title="Almost there"
        detail={STORE_NOTICES.Pending.message}
      >
        <AppButton label="Keep learning" onPress={goBack} />
      </MessageScreen>
    );
  }

  const backdrop = (
    <View style={styles.backdrop}>
      <Glow center={colors.felt.center} edge={colors.page} originX="85%" />
    </View>
  );
  return (
    <Screen backdrop={backdrop}>
      <View style={styles.header}>
        <IconButton icon="close" label="Close" onPress={goBack} />
        <TextButton
          label="Restore"
          isDisabled={pendingKind !== null}
          isBusy={pendingKind === "restore"}
          onPress={() => runAction({ kind: "restore" })}
        />
      </View>

      <PlanPicker {...storeActions} currentProductId={currentProductId} />
      {failureSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", top: 0, left: 0, right: 0, height: 380 },
  header: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
});
