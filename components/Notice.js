import { StyleSheet, View } from "react-native";
import { usePalette } from "../hooks/usePalette.js";
import { useTextScale } from "../hooks/useTextScale";
import { radii } from "../theme/scales.js";
import ActionButton from "./ActionButton.js";
import AppText, { toneColor } from "./AppText.js";
import Icon from "./Icon.js";

/** Something to know, in place. `action` is an ActionButton's props: `{ label, onPress, busy }`. */
export default function Notice({
  icon = "information-circle",
  tone = "brand",
  text,
  action,
  style,
}) {
  const palette = usePalette();
  const edge = { backgroundColor: toneColor(palette, tone) };
  return (
    <View style={[styles.notice, { backgroundColor: palette.panel }, style]}>
      <View style={[styles.edge, edge]} />
      <View style={[styles.message, { flexBasis: 200 * useTextScale() }]}>
        <Icon name={icon} size={18} tone={tone} />
        <AppText variant="row" tone="supporting" style={styles.text}>
          {text}
        </AppText>
      </View>
      {action && <ActionButton kind="quiet" compact {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    borderRadius: radii.tile,
    overflow: "hidden",
  },
  edge: { position: "absolute", top: 0, bottom: 0, start: 0, width: 3 },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 12,
  },
  text: { flex: 1 },
  action: { flexShrink: 1 },
});
