import type { ReactNode } from "react";
import { useTextScale } from "@/theme/AppThemeProvider";
import type { Palette } from "@/theme/palettes";
import { maxFontScale, textVariants } from "@/theme/tokens";
import { useViewport } from "@/theme/useViewport";
import { AppText } from "./AppText";
import { Ring } from "./Ring";

interface FigureRingProps {
  readonly label: string;
  readonly tint: keyof Palette["ring"];
  readonly fraction: number;
  readonly value: number;
  readonly caption: string;
}

/** A screen's main figure, in a ring that fills on mount. */
export function FigureRing({ value, caption, ...ringProps }: FigureRingProps): ReactNode {
  const { pictureScale, isVeryShort } = useViewport();
  const captionScale = useTextScale(maxFontScale.grid);
  return (
    <Ring
      {...ringProps}
      size={isVeryShort ? 124 : 156 * pictureScale}
      initialFraction={0}
      durationMs={500}
    >
      <AppText variant="display" fixedSize={textVariants.display.fontSize * pictureScale}>
        {value}
      </AppText>
      <AppText isSecondary fixedSize={textVariants.row.fontSize * captionScale}>
        {caption}
      </AppText>
    </Ring>
  );
}
