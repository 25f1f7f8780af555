import { StyleSheet, View } from "react-native";
import { useIsCramped } from "../hooks/useIsCramped.js";
import { usePageWidth } from "../hooks/usePageWidth.js";
import { usePalette, usePanelStyle } from "../hooks/usePalette.js";
import { withOpacity } from "../theme/palettes.js";
import { GUTTER, radii } from "../theme/scales.js";
import AppText from "./AppText.js";
import IconSquare from "./IconSquare.js";
import PictureFan from "./PictureFan.js";
import SpringTouch from "./SpringTouch.js";

/**
 * An album or a journal: up to three `pictures` (views that fill their parent) fanned over its
 * `title` and `hint`. Two fit a row, a gutter apart.
 */
export default function CollectionCard({ title, hint, icon, color, pictures, ...touch }) {
  const palette = usePalette();
  const panel = usePanelStyle();
  const width = Math.floor((usePageWidth() - 3 * GUTTER) / 2);
  const ink = color ?? palette.brandText;
  const isCramped = useIsCramped();
  return (
    <SpringTouch {...touch} style={[styles.stack, { width }]}>
      <View style={[styles.plate, { backgroundColor: withOpacity(ink, 0.3) }]} />
      <View style={[styles.card, panel]}>
        <PictureFan pictures={pictures} width={width} color={ink} />
        <View
          style={[styles.caption, isCramped && styles.stacked, { borderColor: palette.outline }]}
        >
          <IconSquare name={icon} size={26} color={color} round />
          <View style={styles.texts}>
            <AppText variant="chip" maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
            <AppText variant="caption" tone="hint" maxFontSizeMultiplier={1.5}>
              {hint}
            </AppText>
          </View>
        </View>
      </View>
    </SpringTouch>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, paddingBottom: 4 },
  plate: { position: "absolute", top: 20, bottom: 0, start: 0, end: 0, borderRadius: radii.card },
  card: { flexGrow: 1, borderRadius: radii.card },
  caption: { flexDirection: "row", alignItems: "center", gap: 8, padding: 10, borderTopWidth: 1 },
  stacked: { flexDirection: "column", alignItems: "stretch" },
  texts: { flexShrink: 1 },
});
