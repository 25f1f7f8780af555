import { ActivityIndicator, StyleSheet } from "react-native";
import { useIsCramped } from "../hooks/useIsCramped.js";
import { usePalette, usePanelStyle } from "../hooks/usePalette.js";
import { signals } from "../theme/palettes.js";
import { radii, TARGET } from "../theme/scales.js";
import AppText, { toneColor } from "./AppText.js";
import Frost from "./Frost.js";
import Icon from "./Icon.js";
import Touch from "./Touch.js";

/**
 * `kind` is primary, secondary, danger, quiet (a link) or frosted (over a picture). `shrinksTo` is
 * an icon that stands alone where large text leaves the label no room.
 */
export default function ActionButton({
  label,
  icon,
  shrinksTo,
  kind = "primary",
  busy,
  disabled,
  compact,
  style,
  ...props
}) {
  const palette = usePalette();
  const loneIcon = useIsCramped() && shrinksTo;
  const [tone, fill] = {
    primary: ["white", { backgroundColor: palette.brand }],
    secondary: ["text", usePanelStyle()],
    danger: ["white", { backgroundColor: signals.dangerFill }],
    quiet: ["brand"],
    frosted: ["white"],
  }[kind];
  return (
    <Touch
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[styles.button, compact && styles.compact, fill, style]}
    >
      {kind === "frosted" && <Frost />}
      {busy && <ActivityIndicator aria-hidden color={toneColor(palette, tone)} />}
      {(loneIcon || icon) && !busy && (
        <Icon name={loneIcon || icon} size={compact && !loneIcon ? 16 : 20} tone={tone} />
      )}
      {!loneIcon && (
        <AppText variant={compact ? "chip" : "button"} tone={tone} center style={styles.label}>
          {label}
        </AppText>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    borderRadius: radii.tile,
    paddingHorizontal: 12,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    overflow: "hidden",
  },
  compact: { minHeight: TARGET, minWidth: TARGET, gap: 6 },
  label: { flexShrink: 1 },
});
