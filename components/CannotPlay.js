import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useBoxSize } from "../hooks/useBoxSize.js";
import { signals, withOpacity } from "../theme/palettes.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";

/** In points. A narrower view, such as a grid's tile, has room only for the icon. */
const ROOM_FOR_TEXT = 200;

/** Covers a video whose picture this device cannot decode. */
export default function CannotPlay({ hint }) {
  const { t } = useTranslation();
  const [box, onLayout] = useBoxSize();
  return (
    <View onLayout={onLayout} style={styles.cover}>
      <Icon name="eye-off-outline" size={28} tone="white" />
      {box?.width >= ROOM_FOR_TEXT && (
        <AppText variant="strong" tone="white" center>
          {t("player.cannotPlay")}
        </AppText>
      )}
      {hint && (
        <AppText variant="caption" tone="white" center>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: 24,
    backgroundColor: withOpacity(signals.black, 0.7),
    pointerEvents: "none",
  },
});
