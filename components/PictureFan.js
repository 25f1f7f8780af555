import { StyleSheet, View } from "react-native";
import { usePalette } from "../hooks/usePalette.js";
import { signals, withOpacity } from "../theme/palettes.js";
import { radii } from "../theme/scales.js";

/** Which picture goes where, from the back of the fan to its front. */
const FAN = [
  { index: 1, side: -1 },
  { index: 2, side: 1 },
  { index: 0, side: 0 },
];

/** Up to three `pictures` (views that fill their parent). A card with none is a tint of `color`. */
export default function PictureFan({ pictures = [], width, color }) {
  const { well, brandText } = usePalette();
  const card = { width: width * 0.42, height: width * 0.56, backgroundColor: well };
  const tint = { backgroundColor: withOpacity(color ?? brandText, 0.2) };
  return (
    <View style={[styles.fan, { height: width * 0.72 }]}>
      {FAN.map(({ index, side }) => (
        <View
          key={index}
          style={[
            styles.card,
            card,
            { transform: [{ translateX: side * width * 0.18 }, { rotate: `${side * 7}deg` }] },
          ]}
        >
          <View style={[StyleSheet.absoluteFill, tint]} />
          {pictures[index]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
  card: {
    position: "absolute",
    borderRadius: radii.field,
    overflow: "hidden",
    boxShadow: `0 3px 8px ${withOpacity(signals.black, 0.3)}`,
  },
});
