import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useIsCramped } from "../hooks/useIsCramped.js";
import { usePalette } from "../hooks/usePalette.js";
import { GUTTER } from "../theme/scales.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import IconSquare from "./IconSquare.js";
import Touch from "./Touch.js";

/** A row of a RowGroup. With `onPress` it ends in a chevron, unless it is given a `trailing` view. */
export default function Row({
  icon,
  tone = "brand",
  title,
  hint,
  value,
  trailing,
  busy,
  ...touch
}) {
  const palette = usePalette();
  const isCramped = useIsCramped();
  const Frame = touch.onPress ? Touch : View;
  const chevron = touch.onPress && <Icon name="chevron-forward" size={16} tone="hint" />;
  return (
    <Frame
      {...(touch.onPress && { ...touch, disabled: touch.disabled || busy })}
      style={[styles.row, { borderColor: palette.outline }]}
    >
      {icon && !isCramped && <IconSquare name={icon} tone={tone} />}
      <View style={styles.middle}>
        <View style={styles.texts}>
          <AppText variant="row" tone={tone === "danger" ? "danger" : "text"}>
            {title}
          </AppText>
          {hint && (
            <AppText variant="caption" tone="hint">
              {hint}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="chip" tone="supporting" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {busy ? <ActivityIndicator aria-hidden color={palette.brandText} /> : (trailing ?? chevron)}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 56,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
  },
  middle: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
  texts: { flexShrink: 1, gap: 2 },
  value: { flexShrink: 1 },
});
