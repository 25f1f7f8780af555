import { StyleSheet, View } from "react-native";
import { useIsCramped } from "../hooks/useIsCramped.js";
import { usePanelStyle } from "../hooks/usePalette.js";
import { radii } from "../theme/scales.js";
import AppText from "./AppText.js";
import IconSquare from "./IconSquare.js";

/** A few figures side by side. Each is `{ icon, value, label }`, the last two as text. */
export default function FigureStrip({ figures }) {
  const panel = usePanelStyle();
  const isCramped = useIsCramped();
  const divider = !isCramped && { borderStartWidth: 1, borderColor: panel.borderColor };
  return (
    <View style={[styles.strip, panel]}>
      {figures.map(({ icon, value, label }, index) => (
        <View
          key={label}
          accessible
          style={[styles.figure, isCramped && styles.wide, index > 0 && divider]}
        >
          {icon && <IconSquare name={icon} />}
          <AppText variant="strong" center style={styles.text}>
            {value}
          </AppText>
          <AppText variant="caption" tone="hint" center style={styles.text}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: 14,
    borderRadius: radii.card,
    paddingVertical: 14,
  },
  figure: { flex: 1, alignItems: "center", gap: 4, paddingHorizontal: 6 },
  wide: { minWidth: "45%" },
  text: { alignSelf: "stretch" },
});
