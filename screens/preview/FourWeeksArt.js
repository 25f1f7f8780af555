import { LinearGradient } from "expo-linear-gradient";
import { useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import Icon from "../../components/Icon.js";
import { usePageWidth } from "../../hooks/usePageWidth.js";
import { usePalette, usePanelStyle } from "../../hooks/usePalette.js";
import { radii } from "../../theme/scales.js";
import { scenes } from "../../theme/scenes.js";

/** Four weeks: a digit is the scene that colours a day, and a dot is an empty day. */
const DAYS = ["03.1420", "421.30.", "14302.4", ".1023.3"].flatMap((week) => [...week]);
const GAP = 4;
const FILL_MS = 1800;

function FillingDay({ scene, index, filled }) {
  const arriving = useAnimatedStyle(() => ({
    opacity: Math.min(Math.max(filled.get() - index, 0), 1),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, arriving]}>
      <LinearGradient colors={scene.sky} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

/** A small calendar that fills in under a play button or, `locked`, stays empty under a lock. */
export default function FourWeeksArt({ locked }) {
  const palette = usePalette();
  const panel = usePanelStyle();
  const side = Math.round(Math.min(usePageWidth() * 0.1, useWindowDimensions().height * 0.052));
  const filled = useSharedValue(0);
  useEffect(
    () => filled.set(withTiming(locked ? 0 : DAYS.length, { duration: FILL_MS })),
    [filled, locked],
  );

  const cell = {
    width: side,
    height: side,
    borderRadius: side / 4,
    backgroundColor: palette.outline,
  };
  const disc = {
    width: side * 2,
    height: side * 2,
    borderRadius: side,
    borderColor: palette.panel,
  };
  return (
    <View aria-hidden style={[styles.card, panel]}>
      <View style={[styles.weeks, { width: 7 * side + 6 * GAP + 1 }]}>
        {DAYS.map((mark, index) => (
          <View key={index} style={[styles.day, cell]}>
            {scenes[mark] && <FillingDay scene={scenes[mark]} index={index} filled={filled} />}
          </View>
        ))}
      </View>
      <View style={[styles.disc, disc, { backgroundColor: palette.brand }]}>
        <Icon name={locked ? "lock-closed" : "play"} size={side * 0.8} tone="white" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    padding: 12,
    borderRadius: radii.card,
  },
  weeks: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  day: { overflow: "hidden" },
  disc: { position: "absolute", alignItems: "center", justifyContent: "center", borderWidth: 4 },
});
