import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import RoundButton from "../../../components/RoundButton.js";
import Segmented from "../../../components/Segmented.js";

export default function FramingTools({ guide, zoom, onGuide, onTurn, onZoom }) {
  const { t } = useTranslation();
  const guides = [
    { value: "portrait", label: t("editor.guideRatio", { width: 9, height: 16 }) },
    { value: "landscape", label: t("editor.guideRatio", { width: 16, height: 9 }) },
  ];
  return (
    <View style={styles.tools}>
      <RoundButton icon="refresh" label={t("editor.rotate")} onPress={onTurn} />
      <Segmented
        label={t("editor.guide")}
        options={guides}
        value={guide}
        onChange={onGuide}
        style={styles.guides}
      />
      <RoundButton
        icon="remove"
        label={t("editor.zoomOut")}
        disabled={zoom.now < 1.001}
        onPress={() => onZoom(-1)}
      />
      <RoundButton
        icon="add"
        label={t("editor.zoomIn")}
        disabled={zoom.now > zoom.most - 0.001}
        onPress={() => onZoom(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingTop: 4,
    paddingBottom: 10,
  },
  guides: { flexGrow: 1, flexShrink: 1, maxWidth: 180 },
});
