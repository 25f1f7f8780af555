import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import AppText from "./AppText.js";
import { useIsRtl } from "../hooks/useLocale.js";
import { usePalette } from "../hooks/usePalette.js";
import { signals, withOpacity } from "../theme/palettes.js";
import { radii } from "../theme/scales.js";

const SPRING = { mass: 1, damping: 14, stiffness: 70 };

/** One drawn day, which springs out to its `place` in the fan: 0 is the middle. */
export default function DayFanCard({ scene, label, place, width }) {
  const { page } = usePalette();
  const spread = useSharedValue(0);
  const target = useIsRtl() ? -place : place;
  useEffect(() => spread.set(withSpring(target, SPRING)), [target, spread]);

  const fanned = useAnimatedStyle(() => {
    const away = spread.get();
    return {
      transform: [
        { translateX: away * width * 0.5 },
        { translateY: away * away * width * 0.05 },
        { rotate: `${away * 8}deg` },
        { scale: 1 - Math.abs(away) * 0.11 },
      ],
    };
  });
  const shape = { width, height: width * 1.5, borderColor: page, zIndex: 2 - Math.abs(place) };

  return (
    <Animated.View style={[styles.card, shape, fanned]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 150" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={scene.name} x1="0" y1="0" x2="0" y2="0.75">
            <Stop offset="0" stopColor={scene.sky[0]} />
            <Stop offset="1" stopColor={scene.sky[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="150" fill={`url(#${scene.name})`} />
        {scene.shapes.map(([fill, outline]) => (
          <Path key={outline} d={outline} fill={fill} />
        ))}
      </Svg>
      <View style={[styles.day, place > 0 ? styles.atEnd : styles.atStart]}>
        <AppText variant="badge" tone="white" maxFontSizeMultiplier={1}>
          {label}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: "absolute", borderRadius: radii.tile, borderWidth: 2, overflow: "hidden" },
  day: {
    position: "absolute",
    top: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 8,
    backgroundColor: withOpacity(signals.black, 0.6),
  },
  atStart: { start: 6 },
  atEnd: { end: 6 },
});
