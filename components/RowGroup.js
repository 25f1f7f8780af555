import { StyleSheet, View } from "react-native";
import { usePanelStyle } from "../hooks/usePalette.js";
import { radii } from "../theme/scales.js";
import GroupLabel from "./GroupLabel.js";

/** Rows in one outlined panel, under an optional `title`. */
export default function RowGroup({ title, children }) {
  const panel = usePanelStyle();
  return (
    <View style={styles.group}>
      {title && <GroupLabel title={title} />}
      <View style={[styles.panel, panel]}>
        <View style={styles.rows}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 12 },
  panel: { borderRadius: radii.group, overflow: "hidden" },
  // Each row draws a divider above itself; this tucks the first one out of sight.
  rows: { marginTop: -1 },
});
