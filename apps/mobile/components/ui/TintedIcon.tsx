import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/AppThemeProvider";
import type { TintName } from "@/theme/palettes";
import { useViewport } from "@/theme/useViewport";
import { Icon, type IconName } from "./Icon";

export interface IconAppearance {
  readonly icon: IconName;
  readonly tint: TintName;
}

interface TintedIconProps extends IconAppearance {
  readonly size?: number;
  readonly isRound?: boolean;
}

export function TintedIcon({
  icon,
  tint,
  size: phoneSize = 40,
  isRound = false,
}: TintedIconProps): ReactNode {
  const { foreground, background } = useColors().tints[tint];
  const size = Math.round(phoneSize * useViewport().pictureScale);
  const borderRadius = size / (isRound ? 2 : 4);
  return (
    <View
      style={[
        styles.frame,
        { width: size, height: size, borderRadius, backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={Math.round(phoneSize * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: "center", justifyContent: "center" } });
