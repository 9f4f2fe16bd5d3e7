import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { useColors } from "@/theme/AppThemeProvider";
import { useViewport } from "@/theme/useViewport";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: string;
}

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 22, color }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size * useViewport().pictureScale}
      color={color ?? colors.secondaryText}
    />
  );
}
