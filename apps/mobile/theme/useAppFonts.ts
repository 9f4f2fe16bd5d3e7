import Ionicons from "@expo/vector-icons/Ionicons";
import { LeagueSpartan_400Regular } from "@expo-google-fonts/league-spartan/400Regular";
import { LeagueSpartan_700Bold } from "@expo-google-fonts/league-spartan/700Bold";
import { useFonts } from "expo-font";
import { fonts } from "./tokens";

/** Returns true once loading has settled. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    ...Ionicons.font,
    [fonts.regular]: LeagueSpartan_400Regular,
    [fonts.bold]: LeagueSpartan_700Bold,
    [fonts.suits]: require("../assets/fonts/TenaceSuits.ttf"),
  });
  return isLoaded || error !== null;
}
