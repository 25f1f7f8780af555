import { createContext, use } from "react";
import { Platform, StyleSheet, Text } from "react-native";
import { useIsRtl } from "../hooks/useLocale.js";
import { usePalette } from "../hooks/usePalette.js";
import { signals } from "../theme/palettes.js";
import { typeScale } from "../theme/scales.js";

/** Tones: text, supporting, hint, brand, danger, success, warning, and white for fills and pictures. */
export const toneColor = (palette, tone) =>
  tone === "white" ? signals.white : (palette[`${tone}Text`] ?? palette.text);

/** A phone scales text by itself. A browser follows its text-size setting only for sizes in rem. */
function scaledInBrowser({ fontSize, lineHeight }, most) {
  const size = (points) => points && `min(${points / 16}rem, ${points * most}px)`;
  return { fontSize: size(fontSize), lineHeight: size(lineHeight) };
}

/** How many times text may grow with the user's setting. A view that cannot scroll lowers it. */
export const TextLimit = createContext(2);

/** All the app's text. `variant` is a key of `typeScale`. */
export default function AppText({
  variant = "body",
  tone = "text",
  center,
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const color = toneColor(usePalette(), tone);
  const most = maxFontSizeMultiplier ?? use(TextLimit);
  const isRtl = useIsRtl();
  return (
    <Text
      maxFontSizeMultiplier={most}
      {...props}
      style={[
        typeScale[variant],
        Platform.OS === "web" && scaledInBrowser(typeScale[variant], most),
        center ? styles.center : styles.start,
        isRtl && styles.joined,
        { color },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  center: { textAlign: "center" },
  // On a phone "left" means the start of the layout's direction.
  start: { textAlign: Platform.OS === "web" ? "start" : "left" },
  // Tracking would break the joins of Arabic script.
  joined: { letterSpacing: 0 },
});
