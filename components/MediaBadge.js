import { StyleSheet, View } from "react-native";
import { signals, withOpacity } from "../theme/palettes.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";

/** A word over a picture. */
export default function MediaBadge({ text, icon, style }) {
  return (
    <View style={[styles.badge, style]}>
      {icon && <Icon name={icon} size={12} tone="white" />}
      {text && (
        <AppText variant="badge" tone="white" maxFontSizeMultiplier={1.4}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 8,
    backgroundColor: withOpacity(signals.black, 0.6),
  },
});
