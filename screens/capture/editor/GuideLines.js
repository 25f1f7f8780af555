import { StyleSheet, View } from "react-native";
import { signals, withOpacity } from "../../../theme/palettes.js";

/** Outlines its parent, and dims what lies within `reach` points around it. */
export default function GuideLines({ reach, withThirds }) {
  const width = Math.ceil(reach);
  return (
    <>
      <View style={[styles.line, styles.surround, { inset: -width, borderWidth: width }]} />
      <View style={[styles.line, styles.outline]} />
      {withThirds && <View style={[styles.line, styles.rows]} />}
      {withThirds && <View style={[styles.line, styles.columns]} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: "absolute",
    borderColor: withOpacity(signals.white, 0.5),
    pointerEvents: "none",
  },
  surround: { borderColor: withOpacity(signals.black, 0.65) },
  outline: { inset: -2, borderWidth: 2, borderRadius: 3, borderColor: signals.white },
  rows: { top: "33.3%", bottom: "33.3%", width: "100%", borderTopWidth: 1, borderBottomWidth: 1 },
  columns: { start: "33.3%", end: "33.3%", height: "100%", borderStartWidth: 1, borderEndWidth: 1 },
});
