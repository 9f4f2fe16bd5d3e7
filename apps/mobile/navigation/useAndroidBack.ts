import { NavigationContext } from "expo-router/react-navigation";
import { use, useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isActive` and not covered by another screen, Android's back button calls `onBack`. */
export function useAndroidBack(isActive: boolean, onBack: () => void): void {
  const navigation = use(NavigationContext);
  const handleBack = useEffectEvent((): boolean => {
    if (navigation?.isFocused() === false) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isActive || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", handleBack);
    return () => subscription.remove();
  }, [isActive]);
}
