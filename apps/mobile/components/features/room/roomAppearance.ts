import type { RoomId } from "@tenace/content";
import type { IconAppearance } from "@/components/ui/TintedIcon";

export const ROOM_APPEARANCES: Record<RoomId, IconAppearance> = {
  card: { icon: "albums-outline", tint: "purple" },
  auction: { icon: "chatbubbles-outline", tint: "blue" },
  declarer: { icon: "trophy-outline", tint: "green" },
  defense: { icon: "shield-half-outline", tint: "orange" },
  conventions: { icon: "people-outline", tint: "blue" },
  "advanced-play": { icon: "bulb-outline", tint: "green" },
  duplicate: { icon: "podium-outline", tint: "gold" },
};
