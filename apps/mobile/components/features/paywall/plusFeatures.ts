import type { IconAppearance } from "@/components/ui/TintedIcon";

interface PlusFeature extends IconAppearance {
  readonly benefit: string;
}

export const PLUS_FEATURES = {
  endless: { icon: "infinite-outline", tint: "blue", benefit: "Endless fresh hands to bid" },
  review: { icon: "refresh-outline", tint: "pink", benefit: "Every mistake, back on schedule" },
  timed: { icon: "timer-outline", tint: "orange", benefit: "The 90-second challenge" },
  extraSets: { icon: "albums-outline", tint: "purple", benefit: "Extra sets in every room" },
  advanced: { icon: "ribbon-outline", tint: "gold", benefit: "Three Advanced Tables" },
} as const satisfies Record<string, PlusFeature>;
