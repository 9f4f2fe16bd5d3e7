import { listRooms } from "@tenace/content";
import type { ReactNode } from "react";
import { PLUS_FEATURES } from "@/components/features/paywall/plusFeatures";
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
      <ScreenHeader title={PLUS_FEATURES.advanced.title} onBack={goBack} />
      <ScreenBody reachesBottomEdge>
        <AppText isSecondary>
          Three tables take you from the beginner rooms to your first club game.
        </AppText>
        {listRooms("plus").map((room) => (
          <RoomTile key={room.id} room={room} progress={progress} />
        ))}
        <ConventionsAdvice />
      </ScreenBody>
    </Screen>
  );
}
