import { Dimensions } from "react-native";
import { maxFontScale, textVariants } from "@/theme/tokens";

const DEFAULT_ROOT_FONT_SIZE = 16;

/**
 * Makes the browser preview report the root font size as `fontScale`, which React Native for Web
 * fixes at 1. The size is read at launch and on each resize. Call this before any component
 * subscribes to `Dimensions`.
 */
export function emulateSystemFontScale(): void {
  const textInputStyle = document.head.appendChild(document.createElement("style"));

  function applyRootFontSize(): void {
    const rootFontSize = Number.parseFloat(getComputedStyle(document.documentElement).fontSize);
    const fontScale = rootFontSize / DEFAULT_ROOT_FONT_SIZE;
    Dimensions.get("window").fontScale = fontScale;
    // AppText scales itself, whereas a TextInput is scaled by the platform.
    const inputFontSize = textVariants.body.fontSize * Math.min(fontScale, maxFontScale.text);
    textInputStyle.textContent =
      fontScale === 1 ? "" : `input { font-size: ${inputFontSize}px !important; }`;
  }

  applyRootFontSize();
  Dimensions.addEventListener("change", applyRootFontSize);
}
