import { Platform, StyleSheet, TextInput, View } from "react-native";
import { useIsCramped } from "../hooks/useIsCramped.js";
import { useIsRtl } from "../hooks/useLocale.js";
import { usePalette, usePanelStyle } from "../hooks/usePalette.js";
import { radii } from "../theme/scales.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";

/** A text field under its `label`, with its `error` below and a `trailing` button beside it. */
export default function Field({ label, icon, error, trailing, style, ...input }) {
  const palette = usePalette();
  const panel = usePanelStyle();
  const isCramped = useIsCramped();
  const textAlign = useIsRtl() ? "right" : "left";
  return (
    <View style={[styles.field, style]}>
      <AppText variant="chip" tone="supporting">
        {label}
      </AppText>
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          textAlign={textAlign}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.hintText}
          keyboardAppearance={palette.isDark ? "dark" : "light"}
          {...input}
          style={[
            styles.input,
            icon && styles.afterIcon,
            panel,
            { color: palette.text },
            error && { borderColor: palette.dangerText },
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={22} tone="hint" />
          </View>
        )}
        {!isCramped && trailing}
      </View>
      {Boolean(error) && (
        <AppText role="alert" variant="chip" tone="danger">
          {error}
        </AppText>
      )}
      {isCramped && trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  line: { flexDirection: "row", alignItems: "center", gap: 10 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingStart: 14,
    paddingEnd: 14,
    borderRadius: radii.field,
    fontSize: Platform.OS === "web" ? "1rem" : 16,
  },
  afterIcon: { paddingStart: 46 },
  icon: { position: "absolute", start: 14, pointerEvents: "none" },
});
