import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RowSection } from "@/components/ui/Section";
import { Touchable } from "@/components/ui/Touchable";
import { useSetting, useSettingsStore } from "@/settings/useSettings";
import { toSpokenText } from "@/text/spokenText";
import { useColors } from "@/theme/AppThemeProvider";

const APPEARANCE_OPTIONS = [
  { appearance: "dark", title: "Dark", icon: "moon-outline" },
  { appearance: "light", title: "Light", icon: "sunny-outline" },
  { appearance: "system", title: "System", icon: "phone-portrait-outline" },
] as const;

interface SwitchRowProps {
  readonly name: "hasFourColorSuits" | "hasHaptics";
  readonly title: string;
  readonly detail: string;
}

/** The whole row is the control; the platform switch only shows its state. */
function SwitchRow({ name, title, detail }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const settingsStore = useSettingsStore();
  const isOn = useSetting(name);
  const thumbColors = { thumbColor: colors.onActive, activeThumbColor: colors.onActive };
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={isOn}
        {...thumbColors}
        trackColor={{ false: colors.strongBorder, true: colors.active }}
        ios_backgroundColor={colors.strongBorder}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={title}
      accessibilityHint={toSpokenText(detail)}
      onPress={() => settingsStore.setState({ [name]: !isOn })}
    >
      <Row title={title} detail={detail} trailing={indicator} />
    </Touchable>
  );
}

export function DisplaySections(): ReactNode {
  const colors = useColors();
  const settingsStore = useSettingsStore();
  const selectedAppearance = useSetting("appearance");
  return (
    <>
      <RowSection title="Appearance">
        {APPEARANCE_OPTIONS.map(({ appearance, title, icon }) => {
          const isSelected = appearance === selectedAppearance;
          return (
            <Touchable
              key={appearance}
              role="radio"
              aria-checked={isSelected}
              label={title}
              onPress={() => settingsStore.setState({ appearance })}
            >
              <Row
                title={title}
                leading={<Icon name={icon} />}
                trailing={
                  isSelected && <Icon name="checkmark" color={colors.tints.blue.foreground} />
                }
              />
            </Touchable>
          );
        })}
      </RowSection>
      <RowSection title="At the table">
        <SwitchRow
          name="hasFourColorSuits"
          title="Four-color suits"
          detail="Blue diamonds and green clubs"
        />
        <SwitchRow name="hasHaptics" title="Haptics" detail="A gentle buzz when you answer" />
      </RowSection>
    </>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: "none" } });
