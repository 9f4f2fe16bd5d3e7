import type { Room } from "@tenace/content";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Meter } from "@/components/ui/Meter";
import { TouchablePanel } from "@/components/ui/Panel";
import { TintedIcon } from "@/components/ui/TintedIcon";
import { getRoomPath } from "@/navigation/paths";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { spacing } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { ROOM_APPEARANCES } from "./roomAppearance";

interface RoomTileProps {
  readonly room: Room;
  readonly percent: number;
  readonly style?: StyleProp<ViewStyle>;
}

export function RoomTile({ room, percent, style }: RoomTileProps): ReactNode {
  const { openPath } = useAppNavigation();
  const { isNarrow, isWide } = useViewport();
  const appearance = ROOM_APPEARANCES[room.id];
  return (
    <TouchablePanel
      label={`${room.title}, ${percent}% complete`}
      accessibilityHint={room.subtitle}
      onPress={() => openPath(getRoomPath(room.id))}
      style={[styles.tile, style]}
    >
      <View style={styles.topRow}>
        <TintedIcon {...appearance} />
        <AppText variant="row" isSecondary>{`${percent}%`}</AppText>
      </View>
      <View style={isWide ? styles.lowText : styles.text}>
        <AppText variant={isNarrow ? "rowTitle" : "subheading"}>{room.title}</AppText>
        <AppText variant="detail" isSecondary>
          {room.subtitle}
        </AppText>
      </View>
      <Meter fraction={percent / 100} tint={appearance.tint} />
    </TouchablePanel>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm, paddingHorizontal: spacing.md },
  text: { flexGrow: 1 },
  lowText: { flexGrow: 1, justifyContent: "flex-end" },
  topRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
