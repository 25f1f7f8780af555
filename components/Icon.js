import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet } from "react-native";
import { useIsRtl } from "../hooks/useLocale.js";
import { usePalette } from "../hooks/usePalette.js";
import { toneColor } from "./AppText.js";

const POINTS_ALONG_TEXT = /^(chevron|arrow)-(back|forward|undo|redo)/;

/** An Ionicon, hidden from screen readers. Back and forward arrows mirror with the language. */
export default function Icon({ name, size = 20, tone = "text", color, style }) {
  const palette = usePalette();
  const isMirrored = useIsRtl() && POINTS_ALONG_TEXT.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? toneColor(palette, tone)}
      style={[isMirrored && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
