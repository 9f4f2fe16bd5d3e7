import { useNavigation } from "expo-router";
import { useEffect } from "react";

/** Allows the iOS back swipe on a drill's route, for as long as the caller is mounted. */
export function useBackSwipe(): void {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: true });
    return () => navigation.setOptions({ gestureEnabled: false });
  }, [navigation]);
}
