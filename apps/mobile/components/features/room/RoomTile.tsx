import type { Room } from "@tenace/content";
import { getRoomProgress, type Progress } from "@tenace/learning-engine";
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
  readonly progress: Progress;
  readonly style?: StyleProp<ViewStyle>;
}

export function RoomTile({ room, progress, style }: RoomTileProps): ReactNode {
  const { openPath } = useAppNavigation();
  const { isNarrow, isWide } = useViewport();
  const { percent, nextLesson } = getRoomProgress(progress, room.id);
  const appearance = ROOM_APPEARANCES[room.id];
  return (
    <TouchablePanel
      label={`${room.title}, ${percent}% complete`}
      accessibilityHint={room.subtitle}
      onPress={() => openPath(getRoomPath(room.id))}
      style={[styles.tile, isWide && styles.wideTile, style]}
    >
      <View style={styles.topRow}>
        <TintedIcon {...appearance} />
        <AppText variant="row" isSecondary>{`${percent}%`}</AppText>
      </View>
      <View style={styles.text}>
        <AppText variant={isNarrow ? "rowTitle" : "subheading"}>{room.title}</AppText>
        <AppText variant="detail" isSecondary>
          {room.subtitle}
        </AppText>
      </View>
      {isWide && (
        <AppText variant="detail">
          {nextLesson ? `Up next: ${nextLesson.loadPack().title}` : "Every lesson is done"}
        </AppText>
      )}
      <Meter fraction={percent / 100} tint={appearance.tint} />
    </TouchablePanel>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm, padding: spacing.md },
  wideTile: { padding: spacing.lg },
  text: { flexGrow: 1 },
  topRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
