import { StyleSheet, View } from "react-native";
import { usePalette, usePanelStyle } from "../hooks/usePalette.js";
import { radii, TARGET } from "../theme/scales.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Touch from "./Touch.js";

/** One of a set of choices, or without `selected` a small action. `dot` is a colour. */
export default function Chip({ label, icon, dot, selected, ...props }) {
  const { brand } = usePalette();
  const panel = usePanelStyle();
  const tone = selected ? "white" : "supporting";
  const choice = selected !== undefined && { role: "radio", "aria-checked": selected };
  return (
    <Touch label={label} {...choice} {...props} style={styles.target}>
      <View
        style={[styles.chip, panel, selected && { backgroundColor: brand, borderColor: brand }]}
      >
        {dot && <View style={[styles.dot, { backgroundColor: dot }]} />}
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <AppText variant="chip" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, paddingVertical: 3, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    borderRadius: radii.card,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
  label: { flexShrink: 1 },
});
