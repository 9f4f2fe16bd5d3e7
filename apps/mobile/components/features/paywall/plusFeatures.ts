import type { IconAppearance } from "@/components/ui/TintedIcon";

interface PlusFeature extends IconAppearance {
  readonly title: string;
  readonly benefit: string;
}

export const PLUS_FEATURES = {
  endless: {
    title: "Endless practice",
    icon: "infinite-outline",
    tint: "blue",
    benefit: "Endless fresh hands to bid",
  },
  review: {
    title: "Mistake review",
    icon: "refresh-outline",
    tint: "pink",
    benefit: "Every mistake, back on schedule",
  },
  timed: {
    title: "Timed challenge",
    icon: "timer-outline",
    tint: "orange",
    benefit: "The 90-second challenge",
  },
  extraSets: {
    title: "Extra sets",
    icon: "albums-outline",
    tint: "purple",
    benefit: "Extra sets in every room",
  },
  advanced: {
    title: "Advanced Tables",
    icon: "ribbon-outline",
    tint: "gold",
    benefit: "Three Advanced Tables",
  },
} as const satisfies Record<string, PlusFeature>;
