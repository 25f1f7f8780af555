import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePageWidth } from "../hooks/usePageWidth.js";
import { usePalette } from "../hooks/usePalette.js";
import { withOpacity } from "../theme/palettes.js";
import { TARGET } from "../theme/scales.js";
import AppText from "./AppText.js";
import Frost from "./Frost.js";
import Icon from "./Icon.js";
import Touch from "./Touch.js";

/** Scroll room that a list leaves under its end, beside the home bar's. */
export const BAR_ROOM = 96;
/** The width, in points, of a page on which the labels just fit at their default size. */
const LABELS_FIT = 320;

/** The frosted menu. Each action is `{ icon, label, onPress }`; the first is the main one. */
export default function FloatingBar({ actions }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const mostScale = Math.max(1, usePageWidth() / LABELS_FIT);
  const main = { backgroundColor: palette.page, borderColor: palette.brandText };
  return (
    <View
      style={[styles.bar, { bottom: Math.max(insets.bottom, 14), borderColor: palette.outline }]}
    >
      <Frost color={withOpacity(palette.panel, palette.isDark ? 0.85 : 1)} />
      {actions.map(({ icon, label, onPress }, index) => (
        <Touch
          key={icon}
          label={label}
          onPress={onPress}
          style={[styles.action, index === 0 && main]}
        >
          <Icon name={icon} size={22} tone={index === 0 ? "brand" : "supporting"} />
          <AppText
            variant="badge"
            center
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={mostScale}
            style={styles.label}
          >
            {label}
          </AppText>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    start: "3%",
    width: "94%",
    flexDirection: "row",
    padding: 6,
    borderRadius: 40,
    borderWidth: 1,
    overflow: "hidden",
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TARGET,
    minHeight: 52,
    paddingHorizontal: 3,
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
    borderRadius: 26,
    borderBottomWidth: 2,
    borderColor: "transparent",
  },
  label: { alignSelf: "stretch" },
});
