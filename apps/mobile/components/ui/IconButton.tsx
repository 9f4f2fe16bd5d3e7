import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Icon name={icon} size={26} color={isDisabled ? colors.strongBorder : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center", justifyContent: "center" } });
