import { StyleSheet, View } from "react-native";
import { usePalette } from "../hooks/usePalette.js";
import { signals, withOpacity } from "../theme/palettes.js";
import { toneColor } from "./AppText.js";
import Icon from "./Icon.js";

/** An icon on a tint of its own colour, or black on a light `color`: a rounded square, or a disc. */
export default function IconSquare({ name, size = 34, tone = "brand", color, round }) {
  const palette = usePalette();
  const ink = color ? signals.black : toneColor(palette, tone);
  const shape = { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.3) };
  return (
    <View style={[styles.square, shape, { backgroundColor: color ?? withOpacity(ink, 0.14) }]}>
      <Icon name={name} size={Math.round(size * 0.5)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: "center", justifyContent: "center" } });
