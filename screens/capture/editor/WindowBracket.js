import { StyleSheet, View } from "react-native";
import { usePalette } from "../../../hooks/usePalette.js";
import { signals, withOpacity } from "../../../theme/palettes.js";
import { radii } from "../../../theme/scales.js";
import { usePlayhead } from "./usePlayhead.js";

export const HANDLE = 14;

function Playhead({ preview, scale }) {
  const timeMs = usePlayhead(preview.player, preview.isPlaying);
  if (timeMs === null) return null;
  return <View style={[styles.playhead, { transform: [{ translateX: timeMs * scale }] }]} />;
}

/** The highlight's window on the film, with a Live Photo's key moment and the playhead. */
export default function WindowBracket({ startX, endX, scale, keyPhotoMs, preview }) {
  const { page, brandText } = usePalette();
  const veil = { backgroundColor: withOpacity(page, 0.55) };
  const grip = (
    <View style={[styles.handle, { backgroundColor: brandText }]}>
      <View style={[styles.grip, { backgroundColor: page }]} />
    </View>
  );
  const place = { start: startX - HANDLE, width: endX - startX + 2 * HANDLE };
  return (
    <>
      <View style={[styles.layer, veil, { start: 0, width: startX }]} />
      <View style={[styles.layer, veil, { start: endX, end: 0 }]} />
      <View testID="window" style={[styles.layer, styles.bracket, place]}>
        {grip}
        <View style={[styles.opening, { borderColor: brandText }]} />
        {grip}
      </View>
      {keyPhotoMs !== null && <View style={[styles.keyPhoto, { start: keyPhotoMs * scale - 5 }]} />}
      <Playhead preview={preview} scale={scale} />
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", height: "100%" },
  bracket: { flexDirection: "row", borderRadius: radii.field, overflow: "hidden" },
  opening: { flex: 1, borderTopWidth: 3, borderBottomWidth: 3 },
  handle: { width: HANDLE, alignItems: "center", justifyContent: "center" },
  grip: { width: 3, height: 18, borderRadius: 2 },
  keyPhoto: {
    position: "absolute",
    top: 6,
    width: 10,
    height: 10,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: signals.black,
    backgroundColor: signals.white,
  },
  playhead: { position: "absolute", top: 3, bottom: 3, width: 2, backgroundColor: signals.white },
});
