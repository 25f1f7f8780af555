import { StyleSheet } from "react-native";
import { usePalette, usePanelStyle } from "../hooks/usePalette.js";
import { radii } from "../theme/scales.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Touch from "./Touch.js";

/** One of a sheet's choices. */
export default function ChoiceRow({ label, selected, onPress }) {
  const { brandText } = usePalette();
  const panel = usePanelStyle();
  return (
    <Touch
      role="radio"
      aria-checked={selected}
      label={label}
      onPress={onPress}
      style={[panel, styles.row, selected && { borderColor: brandText }]}
    >
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
      {selected && <Icon name="checkmark-circle" tone="brand" />}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 50,
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.tile,
    borderWidth: 1.5,
  },
  label: { flex: 1 },
});
