import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { useToast } from "@/components/ui/Toast";

const STORE_TERMS_URL = Platform.select({
  android: "https://play.google.com/about/play-terms/",
  default: "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/",
});

/** Returns a function that opens the store's standard terms in the in-app browser. */
export function useOpenTerms(): () => void {
  const setToast = useToast();
  return () => {
    openBrowserAsync(STORE_TERMS_URL).catch(() =>
      setToast({ icon: "alert-circle", tint: "red", message: "No browser opened" }),
    );
  };
}
