import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { emulateSystemFontScale } from "./browserFontScale";
import { DevApp } from "./DevApp";

if (Platform.OS === "web") emulateSystemFontScale();
registerRootComponent(DevApp);
