import { useEffect, useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

/** True where nothing should play unasked: with reduced motion, or under a screen reader. */
export function usePrefersStillness() {
  const reducedMotion = useReducedMotion();
  const [screenReader, setScreenReader] = useState(false);
  useEffect(() => {
    // A browser cannot tell, and react-native-web always answers yes.
    if (Platform.OS === "web") return undefined;
    AccessibilityInfo.isScreenReaderEnabled().then((isOn) => isOn && setScreenReader(true));
    const listener = AccessibilityInfo.addEventListener("screenReaderChanged", setScreenReader);
    return () => listener.remove();
  }, []);
  return reducedMotion || screenReader;
}
