import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { usePalette } from "../hooks/usePalette.js";

/** Stands in for content that is loading. `style` gives it that content's size and radius. */
export default function PulseBlock({ style }) {
  const { outline } = usePalette();
  const opacity = useSharedValue(0.3);
  const pulsing = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.7, { duration: 1000 }), -1, true)),
    [opacity],
  );
  return <Animated.View style={[{ backgroundColor: outline }, style, pulsing]} />;
}
