import { findRoom } from "@tenace/content";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFoundScreen } from "@/components/features/errors/NotFoundScreen";
import { RoomScreen } from "@/components/features/room/RoomScreen";
import { PlusGate } from "@/navigation/PlusGate";
import { getRoomPath } from "@/navigation/paths";

export default function RoomRoute(): ReactNode {
  const room = findRoom(useLocalSearchParams<{ roomId: string }>().roomId);
  if (!room) return <NotFoundScreen />;
  return (
    <PlusGate path={getRoomPath(room.id)}>
      <RoomScreen room={room} />
    </PlusGate>
  );
}
