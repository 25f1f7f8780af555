import { StyleSheet, View } from "react-native";
import { usePalette } from "../hooks/usePalette.js";
import { withOpacity } from "../theme/palettes.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";

/** A figure or a word on a tinted pill. */
export default function CountBadge({ text, icon, tone = "brand" }) {
  const { accent } = usePalette();
  const tint = {
    backgroundColor: withOpacity(accent, 0.13),
    borderColor: withOpacity(accent, 0.33),
  };
  return (
    <View style={[styles.badge, tint]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="chip">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    minHeight: 26,
    minWidth: 26,
    paddingHorizontal: 9,
    borderRadius: 13,
    borderWidth: 1,
  },
});
