import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import type { Entitlement } from "@/billing/billing";
import { useEntitlement, useHasPlus } from "@/billing/useEntitlement";
import { useStoreActions } from "@/billing/useStoreActions";
import { Notice } from "@/components/ui/Notice";
import { Row, RowChevron, TouchableRow } from "@/components/ui/Row";
import { RowSection } from "@/components/ui/Section";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { formatFullDate } from "@/text/format";
import { useColors } from "@/theme/AppThemeProvider";
import { PLAN_NAMES } from "../paywall/planText";
import { STORE_NOTICES } from "../paywall/storeNotices";

function describePlanStatus(
  { active, product, inTrial, expiresAt }: Entitlement,
  hasPlus: boolean,
): string {
  if (!active) return "The four rooms are yours to keep";
  if (!hasPlus) return "Go online so that the store can confirm your plan";
  if (product === "lifetime") return "Yours for good";
  if (!expiresAt) return "Active";
  return `${inTrial ? "Free trial" : "Current period"} ends ${formatFullDate(expiresAt)}`;
}

export function PlusSection(): ReactNode {
  const colors = useColors();
  const { openPath } = useAppNavigation();
  const entitlement = useEntitlement();
  const hasPlus = useHasPlus();
  const { runAction, pendingKind, outcome } = useStoreActions();
  const ownedProductId = entitlement.active ? entitlement.product : null;

  function renderStoreRow(title: string, kind: "restore" | "manage"): ReactNode {
    const spinner = pendingKind === kind && (
      <ActivityIndicator aria-label="Please wait" color={colors.text} />
    );
    return (
      <TouchableRow
        title={title}
        trailing={spinner || <RowChevron />}
        disabled={pendingKind !== null}
        onPress={() => runAction({ kind })}
      />
    );
  }

  return (
    <>
      <RowSection title="Tenace Plus">
        <Row
          title={`${ownedProductId ? PLAN_NAMES[ownedProductId] : "Free"} plan`}
          detail={describePlanStatus(entitlement, hasPlus)}
          leading={<TintedIcon icon="ribbon-outline" tint={hasPlus ? "gold" : "neutral"} />}
        />
        {ownedProductId !== "lifetime" && (
          <TouchableRow
            title={hasPlus ? "Change plan" : "See Tenace Plus"}
            onPress={() => openPath("/paywall")}
          />
        )}
        {renderStoreRow("Manage subscription", "manage")}
        {renderStoreRow("Restore purchases", "restore")}
      </RowSection>
      {outcome && <Notice {...STORE_NOTICES[outcome]} />}
    </>
  );
}
