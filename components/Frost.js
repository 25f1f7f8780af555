import { BlurView } from "expo-blur";
import { StyleSheet, View } from "react-native";
import { signals, withOpacity } from "../theme/palettes.js";

/**
 * Frosted glass behind its parent's content; the parent clips it. `color` lies over the blur, so
 * that labels read over any picture, and on Android, which does not blur.
 */
export default function Frost({ intensity = 50, color = withOpacity(signals.black, 0.4) }) {
  return (
    <View style={styles.layer}>
      <BlurView tint="dark" intensity={intensity} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
