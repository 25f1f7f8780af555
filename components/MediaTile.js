import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../hooks/usePalette.js";
import { signals, withOpacity } from "../theme/palettes.js";
import { radii } from "../theme/scales.js";
import AppText from "./AppText.js";
import MediaBadge from "./MediaBadge.js";
import SpringTouch from "./SpringTouch.js";

const SCRIM = [0, 0.65, 0.92].map((opacity) => withOpacity(signals.black, opacity));

/**
 * A tile of a media grid, as wide as its parent. Its children are the picture; `badge` is a
 * MediaBadge's props. Other props are Touch's: `label`, `onPress`.
 */
export default function MediaTile({ badge, caption, hint, children, ...touch }) {
  const { panel } = usePalette();
  return (
    <SpringTouch {...touch} style={[styles.tile, { backgroundColor: panel }]}>
      {children}
      {Boolean(caption) && (
        <View style={styles.captions}>
          <LinearGradient colors={SCRIM} style={StyleSheet.absoluteFill} />
          <AppText variant="badge" tone="white" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {caption}
          </AppText>
          {Boolean(hint) && (
            <AppText variant="caption" tone="white" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {hint}
            </AppText>
          )}
        </View>
      )}
      {badge && <MediaBadge {...badge} style={styles.badge} />}
    </SpringTouch>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1 / 1.52,
    borderRadius: radii.tile,
    justifyContent: "flex-end",
    overflow: "hidden",
  },
  badge: { position: "absolute", top: 8, start: 8 },
  captions: { padding: 8, paddingTop: 28 },
});
