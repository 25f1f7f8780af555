import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { usePalette } from "../hooks/usePalette.js";
import { withOpacity } from "../theme/palettes.js";

/** The brand colour fading away behind a header. */
export default function Wash() {
  const { accent } = usePalette();
  return (
    <LinearGradient
      colors={[withOpacity(accent, 0.22), withOpacity(accent, 0)]}
      locations={[0, 0.7]}
      start={{ x: 0.46, y: 0 }}
      end={{ x: 0.54, y: 1 }}
      style={styles.wash}
    />
  );
}

const styles = StyleSheet.create({
  wash: { position: "absolute", top: 0, start: 0, end: 0, height: 220, pointerEvents: "none" },
});
