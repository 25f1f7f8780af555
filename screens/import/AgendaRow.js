import { StyleSheet, View } from "react-native";
import AppText, { toneColor } from "../../components/AppText.js";
import Touch from "../../components/Touch.js";
import { usePalette } from "../../hooks/usePalette.js";
import { radii } from "../../theme/scales.js";

/** A row's small picture. Its child fills it. */
export function AgendaPicture({ children }) {
  const { well } = usePalette();
  return <View style={[styles.picture, { backgroundColor: well }]}>{children}</View>;
}

/** A panel with a coloured edge: `leading`, a title over its `hints`, `trailing`, then its children. */
export default function AgendaRow({
  tone = "brand",
  leading,
  title,
  hints = [],
  trailing,
  children,
  ...touch
}) {
  const palette = usePalette();
  const Frame = touch.onPress ? Touch : View;
  return (
    <Frame {...touch} style={[styles.row, { backgroundColor: palette.panel }]}>
      <View style={[styles.edge, { backgroundColor: toneColor(palette, tone) }]} />
      <View style={styles.line}>
        {leading}
        <View style={styles.texts}>
          <AppText variant="strong">{title}</AppText>
          {hints.map((hint, index) => (
            <AppText key={index} variant="caption" tone={index === 0 ? "supporting" : "hint"}>
              {hint}
            </AppText>
          ))}
        </View>
        {trailing}
      </View>
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 10,
    marginBottom: 8,
    padding: 12,
    paddingStart: 15,
    borderRadius: radii.tile,
    overflow: "hidden",
  },
  edge: { position: "absolute", top: 0, bottom: 0, start: 0, width: 3 },
  line: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 24 },
  texts: { flex: 1, gap: 2 },
  picture: { width: 44, height: 62, borderRadius: 8, overflow: "hidden" },
});
