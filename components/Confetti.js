import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { endCelebration, useCelebration } from "../stores/celebration.js";
import { signals } from "../theme/palettes.js";

const FLIGHT_MS = 1500;
/** How far a scrap falls during its flight, in points. */
const FALL = 260;
const INKS = [signals.gold, signals.info, signals.success, signals.warning, signals.danger];

/** Steps of the golden angle scatter evenly without looking regular. */
const SCRAPS = Array.from({ length: 32 }, (_, index) => {
  const angle = index * 2.4;
  const reach = 34 * Math.sqrt(index + 1);
  return {
    x: Math.cos(angle) * reach,
    y: Math.sin(angle) * reach - 60,
    spin: index % 2 ? 540 + index * 12 : -420 - index * 12,
    ink: INKS[index % INKS.length],
  };
});

function Scrap({ x, y, spin, ink, progress }) {
  const flying = useAnimatedStyle(() => {
    const time = progress.get();
    const thrown = 1 - (1 - time) ** 4;
    return {
      opacity: Math.min(1, (1 - time) * 4),
      transform: [
        { translateX: x * thrown },
        { translateY: y * thrown + FALL * time * time },
        { rotate: `${spin * time}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.scrap, { backgroundColor: ink }, flying]} />;
}

function Burst() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: FLIGHT_MS, easing: Easing.linear }));
    const timer = setTimeout(endCelebration, FLIGHT_MS);
    return () => {
      clearTimeout(timer);
      endCelebration();
    };
  }, [progress]);
  return (
    <View aria-hidden testID="confetti" style={styles.sky}>
      {SCRAPS.map((scrap, index) => (
        <Scrap key={index} {...scrap} progress={progress} />
      ))}
    </View>
  );
}

/** Bursts once over the screen that a capture returns to. */
export default function Confetti() {
  const isDue = useCelebration((state) => state.isDue);
  return useIsFocused() && isDue ? <Burst /> : null;
}

const styles = StyleSheet.create({
  sky: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  scrap: { position: "absolute", top: "36%", start: "50%", width: 7, height: 12, borderRadius: 2 },
});
