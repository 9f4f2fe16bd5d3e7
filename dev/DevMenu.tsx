import { findItem, type Item } from "@tenace/content";
import { getLocalDay } from "@tenace/learning-engine";
import { type ReactNode, useState } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { AppButton } from "@/components/ui/AppButton";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { ChoicePills } from "@/components/ui/ChoicePills";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { TouchableRow } from "@/components/ui/Row";
import { SearchField } from "@/components/ui/SearchField";
import { RowSection, Section } from "@/components/ui/Section";
import type { DevServices } from "./devServices";
import type { FakeStoreBehavior } from "./fakeBilling";
import { SCENARIOS } from "./scenarios";

interface DevMenuProps {
  readonly services: DevServices;
  readonly onLoadScenario: (name: string) => void;
  readonly onOpenItem: (item: Item) => void;
  readonly onClose: () => void;
}

const BEHAVIOR_LABELS: Record<FakeStoreBehavior, string> = {
  succeed: "Succeeds",
  cancel: "Cancelled",
  slow: "Slow",
  unreachable: "Unreachable",
  decline: "Declines",
  pending: "Pending",
};

/** The menu is outside the app's SafeAreaProvider. */
const MENU_INSETS = { top: 0, right: 0, bottom: 34, left: 0 };

export function DevMenu({
  services: { billing, clock },
  onLoadScenario,
  onOpenItem,
  onClose,
}: DevMenuProps): ReactNode {
  const [behavior, setBehavior] = useState(billing.getBehavior);
  const [today, setToday] = useState(getLocalDay(clock.getNow()));
  const [itemId, setItemId] = useState("");
  const item = findItem(itemId.trim());

  function selectBehavior(nextBehavior: FakeStoreBehavior): void {
    billing.setBehavior(nextBehavior);
    setBehavior(nextBehavior);
  }

  function shiftDate(dayCount: number): void {
    clock.shiftDays(dayCount);
    setToday(getLocalDay(clock.getNow()));
  }

  function endPlan(): void {
    billing.setOwnedProduct(null);
    billing.notifyListeners();
  }

  return (
    <SafeAreaInsetsContext value={MENU_INSETS}>
      <ModalSheet
        title="Dev menu"
        footer={<AppButton label="Close" onPress={onClose} />}
        onClose={onClose}
      >
        <Section title="Open an item">
          <SearchField
            label="Item id, such as card-trump-03"
            query={itemId}
            onChangeQuery={setItemId}
          />
          {itemId !== "" && (
            <AppButton
              label={item ? "Open" : "No item has this id"}
              isDisabled={!item}
              onPress={() => item && onOpenItem(item)}
            />
          )}
        </Section>
        <Section title="Store">
          <ChoicePills
            groupLabel="Store behavior"
            labels={BEHAVIOR_LABELS}
            selectedValue={behavior}
            onSelect={selectBehavior}
          />
          <ButtonPair
            secondary={{ label: "End the plan", onPress: endPlan }}
            primary={{
              label: "Approve pending",
              emphasis: "secondary",
              onPress: billing.approvePendingPurchase,
            }}
          />
        </Section>
        <Section title={`Date: ${today}`}>
          <ButtonPair
            secondary={{ label: "Previous day", onPress: () => shiftDate(-1) }}
            primary={{ label: "Next day", emphasis: "secondary", onPress: () => shiftDate(1) }}
          />
        </Section>
        <RowSection title="Load a scenario">
          {Object.keys(SCENARIOS).map((name) => (
            <TouchableRow key={name} title={name} onPress={() => onLoadScenario(name)} />
          ))}
        </RowSection>
      </ModalSheet>
    </SafeAreaInsetsContext>
  );
}
