import { StyleSheet, View } from "react-native";
import { usePalette } from "../hooks/usePalette.js";
import { clamp } from "../utils/numbers.js";

/** `progress` runs from 0 to 1. */
export default function ProgressBar({ label, progress }) {
  const { outline, brandText } = usePalette();
  const percent = Math.round(clamp(progress || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: outline }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: brandText }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: 2 } });
