import { listRooms } from "@tenace/content";
import { getRoomProgress } from "@tenace/learning-engine";
import type { ReactNode } from "react";
import { Screen, ScreenBody } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppText } from "@/components/ui/AppText";
import { useAppNavigation } from "@/navigation/useAppNavigation";
import { useProgress } from "@/progress/useProgress";
import { ConventionsAdvice } from "../reference/ConventionsAdvice";
import { RoomTile } from "./RoomTile";

export function AdvancedTablesScreen(): ReactNode {
  const { goBack } = useAppNavigation();
  const progress = useProgress();
  return (
    <Screen>
      <ScreenHeader title="Advanced Tables" onBack={goBack} />
      <ScreenBody reachesBottomEdge>
        <AppText isSecondary>
          Three tables take you from the beginner rooms to your first club game.
        </AppText>
        {listRooms("plus").map((room) => (
          <RoomTile
            key={room.id}
            room={room}
            percent={getRoomProgress(progress, room.id).percent}
          />
        ))}
        <ConventionsAdvice />
      </ScreenBody>
    </Screen>
  );
}
