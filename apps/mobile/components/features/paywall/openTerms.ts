import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

const STORE_TERMS_URL = Platform.select({
  android: "https://play.google.com/about/play-terms/",
  default: "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/",
});

/** Opens the store's standard terms in the in-app browser. */
export function openTerms(): void {
  void openBrowserAsync(STORE_TERMS_URL);
}
