import { StyleSheet, View } from "react-native";
import { usePalette } from "../hooks/usePalette.js";
import { radii, TARGET } from "../theme/scales.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Touch from "./Touch.js";

/** `options` are `{ value, label, icon, spoken }`; `spoken` replaces the label for a screen reader. */
export default function Segmented({ label, options, value, onChange, style }) {
  const { well, outline, brand } = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.well, { backgroundColor: well, borderColor: outline }, style]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? "white" : "text";
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={selected}
            label={option.spoken ?? option.label}
            onPress={() => onChange(option.value)}
            style={[styles.option, selected && { backgroundColor: brand }]}
          >
            {option.icon && <Icon name={option.icon} size={14} tone={tone} />}
            <AppText variant="chip" tone={tone} center>
              {option.label}
            </AppText>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    gap: 2,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  option: {
    flexGrow: 1,
    minHeight: TARGET,
    minWidth: TARGET,
    paddingHorizontal: 8,
    borderRadius: radii.field,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
  },
});
