import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import { radius } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly isDisabled?: boolean;
  readonly isPrimary?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled = false,
  isPrimary = false,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const color = isPrimary ? colors.onPrimary : colors.text;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isPrimary && { backgroundColor: colors.primary }]}
    >
      <Icon name={icon} size={26} color={isDisabled ? colors.strongBorder : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radius.button },
});
