import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { emulateDisabledScreenReader } from "./browserAccessibility";
import { emulateSystemFontScale } from "./browserFontScale";
import { DevApp } from "./DevApp";

if (Platform.OS === "web") {
  emulateSystemFontScale();
  emulateDisabledScreenReader();
}
registerRootComponent(DevApp);
