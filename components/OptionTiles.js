import { StyleSheet, View } from "react-native";
import { usePalette, usePanelStyle } from "../hooks/usePalette.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import IconSquare from "./IconSquare.js";
import Touch from "./Touch.js";

/** A choice among a few large tiles. `options` are `{ value, label, icon, hint }`. */
export default function OptionTiles({ label, options, value, onChange }) {
  const { brandText } = usePalette();
  const panel = usePanelStyle();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[panel, styles.tile, selected && { borderColor: brandText }]}
          >
            {selected && <Icon name="checkmark-circle" tone="brand" style={styles.tick} />}
            <IconSquare name={option.icon} size={46} tone={selected ? "brand" : "hint"} />
            <AppText variant="chip" tone={selected ? "brand" : "text"} center>
              {option.label}
            </AppText>
            {option.hint && (
              <AppText variant="caption" tone="hint" center>
                {option.hint}
              </AppText>
            )}
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10 },
  tick: { position: "absolute", top: 8, end: 8 },
  tile: { flex: 1, alignItems: "center", gap: 6, padding: 12, borderRadius: 16, borderWidth: 1.5 },
});
